import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportPKCS8, generateKeyPair } from 'jose';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that exists until the end of the test. */
export async function writeTemporaryFile(content) {
    const filePath = path.join(tmpdir(), `ambocard-${randomUUID()}`);
    await writeFile(filePath, content);
    onTestFinished(() => rm(filePath));

    return filePath;
}

/** Returns a new private key, in the form in which the providers file refers to one. */
export async function createKeyFile(alg, kid = randomUUID()) {
    const { privateKey } = await generateKeyPair(alg, { extractable: true });

    return { file: await writeTemporaryFile(await exportPKCS8(privateKey)), kid, alg };
}
