const lastOperations = new Map<string, Promise<unknown>>();

/** Starts `operation` once every earlier operation with `clientKey` in this process has resolved or rejected. */
export async function runInClientQueue<Result>(clientKey: string, operation: () => Promise<Result>): Promise<Result> {
    const result = Promise.allSettled([lastOperations.get(clientKey) ?? Promise.resolve()]).then(operation);
    lastOperations.set(clientKey, result);

    try {
        return await result;
    } finally {
        if (lastOperations.get(clientKey) === result) {
            lastOperations.delete(clientKey);
        }
    }
}
