import { expect, test } from 'vitest';
import { reportInputSchema } from '../../src/index.ts';
import { getIssueMessages } from './getIssueMessages.ts';

test.each([
    ['a blank reason', ' \n ', 'reason_empty'],
    ['a reason of 2,001 characters', 'a'.repeat(2_001), 'reason_too_long'],
])('a report refuses %s', (_description, reason, expectedErrorCode) => {
    expect(getIssueMessages(reportInputSchema, { reason })).toEqual([expectedErrorCode]);
});
