export interface IdentitySettings {
    /** The HMAC key of subject hashes. It stays outside the database, because national numbers can be enumerated. */
    subjectHashKey: string;
}
