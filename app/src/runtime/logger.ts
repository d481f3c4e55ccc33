import createDebug, { type Debugger } from 'debug';

/** Returns the `debug` logger `ambocard:<name>`. Never pass it a field value, a token or a code. */
export function createLogger(name: string): Debugger {
    return createDebug(`ambocard:${name}`);
}

/** Returns what may be logged of an error whose message can quote a token or a field value. */
export function getErrorName(error: unknown): string {
    return error instanceof Error ? error.name : typeof error;
}
