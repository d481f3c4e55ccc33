function describeError(error: unknown): string {
    if (!(error instanceof Error)) {
        return String(error);
    }

    return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}

/** Runs the body of an entry point. A failure prints one message, without a stack trace, and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
    try {
        await command();
    } catch (error) {
        console.error(describeError(error));
        process.exit(1);
    }
}
