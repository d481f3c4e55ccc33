const teardowns: (() => unknown)[] = [];

/** Runs `teardown` after the current test. The last one added runs first. */
export function addTeardown(teardown: () => unknown) {
    teardowns.push(teardown);
}

afterEach(async () => {
    for (const teardown of teardowns.splice(0).reverse()) {
        await teardown();
    }
});
