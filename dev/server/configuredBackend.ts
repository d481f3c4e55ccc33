import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { getDatabaseUrl, prepareDatabase } from './databases.ts';
import { startDevBackend, type DevBackend } from './devBackend.ts';
import { readFreePort } from './ports.ts';

const DEFAULT_API_PORT = 3000;

/** Expo's own variable chooses between several network interfaces. */
function getLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    const address =
        process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
        addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;

    if (address === undefined) {
        throw new Error('--lan needs a network interface with an IPv4 address, and this computer has none');
    }

    return address;
}

/** Starts the seeded backend that DATABASE_URL, PORT and the --lan argument describe. */
export async function startConfiguredBackend(): Promise<DevBackend & { isOnLan: boolean }> {
    const isOnLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
    const lanAddress = isOnLan ? getLanAddress() : undefined;
    const port = await readFreePort('PORT', DEFAULT_API_PORT);
    const databaseUrl = getDatabaseUrl();

    await prepareDatabase(databaseUrl);

    const backend = await startDevBackend({ databaseUrl, port, lanAddress, isSeeded: true });
    console.log(`The dev API is at ${backend.url}`);

    return { ...backend, isOnLan };
}
