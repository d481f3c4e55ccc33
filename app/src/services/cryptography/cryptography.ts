/** Hermes has no Web Crypto API. */
export interface Cryptography {
    createUuid: () => string;
    createRandomBytes: (byteCount: number) => Uint8Array;
    /** Returns the digest of the UTF-8 encoding of `text`. */
    hashSha256: (text: string) => Promise<Uint8Array>;
}
