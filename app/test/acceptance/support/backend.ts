import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

let backendProcess: ChildProcess;
let backendExit: Promise<unknown>;
let apiUrl: string;

// Each test file gets the real server on a database of its own. Jest cannot load the server, so it runs in a child.
beforeAll(async () => {
    backendProcess = fork(require.resolve('@ambocard/dev/server/startTemporaryApi.ts'), { execArgv: [] });
    backendExit = once(backendProcess, 'exit');

    apiUrl = await new Promise((resolve, reject) => {
        backendProcess.once('message', resolve);
        backendProcess.once('exit', (exitCode) => reject(new Error(`The backend exited with exitCode=${exitCode}`)));
    });
});

afterAll(async () => {
    if (backendProcess.connected) {
        backendProcess.disconnect();
    }

    await backendExit;
});

export function getApiUrl() {
    return apiUrl;
}

/** Lets `hourCount` hours pass on the server, by moving its stored timestamps back. */
export async function advanceHours(hourCount: number) {
    const response = await fetch(`${apiUrl}/dev/time-shift`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ offsetSeconds: hourCount * 3600 }),
    });

    expect(response.status).toBe(204);
}

/** Returns the messages that the server has passed to the push service for `pushToken`. */
export async function listPushMessages(pushToken: string) {
    const { messages } = await (await fetch(`${apiUrl}/dev/pushes`)).json();

    return messages.filter((message) => message.to === pushToken);
}
