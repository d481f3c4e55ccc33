import createDebug, { type Debugger } from 'debug';

/** Returns the `debug` logger `ambocard:<name>`. Never pass it a field value, a token or a code. */
export function createLogger(name: string): Debugger {
    return createDebug(`ambocard:${name}`);
}
