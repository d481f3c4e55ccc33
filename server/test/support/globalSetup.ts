import { assertPostgresReachable } from '@ambocard/dev/server/databases.ts';
import { runCommand } from '../../src/commands/runCommand.ts';

/** Without PostgreSQL, the run ends with one message instead of one failure per test file. */
export function setup() {
    return runCommand(assertPostgresReachable);
}
