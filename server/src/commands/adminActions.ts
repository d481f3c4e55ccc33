import { z } from 'zod';
import type { Transaction } from '../database/transaction.ts';
import { deleteAccountBySubject } from '../modules/account/service.ts';
import { listReports } from '../modules/suspension/queries.ts';
import { reinstateSubject, suspendSubject } from '../modules/suspension/service.ts';
import { formatReports } from './reportFormatting.ts';

const DEFAULT_REPORT_COUNT = 50;

const USAGE = `Usage:
  npm run admin -- reports [COUNT]         List the newest reports, ${DEFAULT_REPORT_COUNT} by default
  npm run admin -- suspend SUBJECT_ID      Suspend a person. "reports" shows their subject ID
  npm run admin -- reinstate SUBJECT_ID    Let a suspended person sign in again
  npm run admin -- delete SUBJECT_ID       Delete a person's account permanently. A suspension stays`;

const reportCountSchema = z.coerce.number().pipe(z.int32().positive()).default(DEFAULT_REPORT_COUNT);

/** Returns the text to print. */
type AdminAction = (transaction: Transaction) => Promise<string>;

function parseArgument<Value>(schema: z.ZodType<Value>, argument: string | undefined, requirement: string): Value {
    const result = schema.safeParse(argument);

    if (!result.success) {
        throw new Error(`${requirement}\n${USAGE}`);
    }

    return result.data;
}

function createReportsAction(argument: string | undefined): AdminAction {
    const reportCount = parseArgument(reportCountSchema, argument, 'COUNT must be a positive integer.');

    return async (transaction) => formatReports(await listReports(transaction, reportCount));
}

function createSubjectAction(
    argument: string | undefined,
    changeSubject: (transaction: Transaction, subjectId: string) => Promise<void>,
    resultPrefix: string
): AdminAction {
    const subjectId = parseArgument(z.guid(), argument, 'SUBJECT_ID must be a UUID.');

    return async (transaction) => {
        await changeSubject(transaction, subjectId);

        return `${resultPrefix} subject ${subjectId}.`;
    };
}

export function parseAdminAction([command, argument, ...extraArguments]: string[]): AdminAction {
    if (extraArguments.length > 0) {
        throw new Error(USAGE);
    }

    switch (command) {
        case 'reports':
            return createReportsAction(argument);
        case 'suspend':
            return createSubjectAction(argument, suspendSubject, 'Suspended');
        case 'reinstate':
            return createSubjectAction(argument, reinstateSubject, 'Reinstated');
        case 'delete':
            return createSubjectAction(argument, deleteAccountBySubject, 'Deleted the account of');
        default:
            throw new Error(USAGE);
    }
}
