import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds `port` on loopback, releases it, and returns its number. Port 0 lets the operating system choose. */
async function probePort(port: number): Promise<number> {
    const server = createServer().listen(port, 'localhost');
    await once(server, 'listening');

    const address = server.address() as AddressInfo;
    await once(server.close(), 'close');

    return address.port;
}

export function findFreePort(): Promise<number> {
    return probePort(0);
}

/** Returns the port that the environment variable `settingName` names, and rejects unless it is free. */
export function readFreePort(settingName: string, defaultPort: number): Promise<number> {
    const port = process.env[settingName] || defaultPort;

    return probePort(Number(port)).catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is in use. Stop the program that uses it, or set ${settingName} to another port.`
                : `Cannot listen on ${settingName}=${port} (${error.code}). Set it to a port from 1024 to 65535.`
        );
    });
}
