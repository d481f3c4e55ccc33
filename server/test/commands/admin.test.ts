import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseAdminAction } from '../../src/commands/adminActions.ts';
import { expectProblem } from '../support/apiClient.ts';
import { runEntryPoint } from '../support/productionProcess.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

function runAction(...commandArguments) {
    return api.server.database.runTransaction(parseAdminAction(commandArguments));
}

/** Maja Lind reports Jonas Nyberg. The subject ID is read from the list, as an operator would. */
async function createReport(reason = 'Spam') {
    const { requester, recipient, relationId } = await api.createActiveRelation();
    await recipient.call('reportCounterpart', { params: { id: relationId }, body: { reason } });

    return { reportedMember: requester, subjectId: /Subject: +(\S+)/.exec(await runAction('reports', '1'))[1] };
}

test('lists a report with both names and its reason', async () => {
    await createReport('First line\nSecond line');

    expect(await runAction('reports', '1')).toContain(
        'Name:     Jonas Nyberg\nReporter: Maja Lind\n  > First line\n  > Second line'
    );
});

test('lists a report about a deleted account', async () => {
    const { reportedMember } = await createReport();
    await reportedMember.call('deleteAccount');

    expect(await runAction('reports', '1')).toContain('Name:     (deleted account)');
});

test('escapes the characters of a reason that would control the terminal', async () => {
    await createReport();
    await api.queryAsOwner('update report set reason = $1', ['a\u001b[2Jb\rc\u009bd\u202ee']);

    expect(await runAction('reports', '1')).toContain(String.raw`> a\u{1b}[2Jb\u{d}c\u{9b}d\u{202e}e`);
});

test('suspends a reported member from the command line', async () => {
    const { reportedMember, subjectId } = await createReport();

    const result = await runEntryPoint('commands/admin.ts', { DATABASE_URL: api.databaseUrl }, ['suspend', subjectId]);

    expect(result).toEqual({ exitCode: 0, output: `Suspended subject ${subjectId}.\n` });
    await expectProblem(reportedMember.call('getProfile'), 'unauthenticated');
});

test('lists a reinstated subject as not suspended', async () => {
    const { subjectId } = await createReport();
    await runAction('suspend', subjectId);

    await runAction('reinstate', subjectId);

    expect(await runAction('reports', '1')).toContain('not suspended');
});

test('deletes the account of a suspended member, who stays suspended', async () => {
    const { subjectId } = await createReport();
    await runAction('suspend', subjectId);

    await runAction('delete', subjectId);

    expect(await runAction('reports', '1')).toMatch(/suspended since .*\nName: +\(deleted account\)/);
});

test('refuses to delete the account of an unknown subject', async () => {
    await expect(runAction('delete', randomUUID())).rejects.toThrow('No account has subjectId=');
});

test('refuses to suspend an unknown subject', async () => {
    await expect(runAction('suspend', randomUUID())).rejects.toThrow('No subject has subjectId=');
});

test.each(['', 'unknown', 'suspend', 'suspend Jonas', 'reports 0', 'reports 1 2'])(
    'answers the arguments "%s" with the usage',
    (commandLine) => {
        expect(() => parseAdminAction(commandLine.split(' '))).toThrow('Usage:');
    }
);
