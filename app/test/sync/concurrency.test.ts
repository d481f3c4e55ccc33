import { coalesceCalls, createTaskQueue } from '../../src/sync/concurrency.ts';

test('runs the next task of a queue after one has failed', async () => {
    const runInOrder = createTaskQueue();

    const results = await Promise.allSettled([
        runInOrder(() => Promise.reject(new Error('The task failed'))),
        runInOrder(async () => 'second'),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});

test('answers all calls that are made during a run with one further run', async () => {
    const firstStart = Promise.withResolvers();
    const firstEnd = Promise.withResolvers();
    const task = jest.fn(() => {
        firstStart.resolve();

        return firstEnd.promise;
    });
    const requestRun = coalesceCalls(task);
    const firstRun = requestRun();
    await firstStart.promise;

    const laterRuns = [requestRun(), requestRun(), requestRun()];
    firstEnd.resolve();
    await Promise.all([firstRun, ...laterRuns]);

    expect(task).toHaveBeenCalledTimes(2);
});
