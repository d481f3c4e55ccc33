export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A failed task does not affect later ones. */
export function createTaskQueue(): TaskQueue {
    let lastTask: Promise<unknown> = Promise.resolve();

    return (task) => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => undefined);

        return result;
    };
}

/**
 * Returns a function that runs `task` without overlap. Calls made during a run share one further run, so each caller
 * awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
    const runInOrder = createTaskQueue();
    let waitingRun: Promise<void> | null = null;

    return () => {
        waitingRun ??= runInOrder(() => {
            waitingRun = null;

            return task();
        });

        return waitingRun;
    };
}
