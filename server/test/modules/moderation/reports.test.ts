import { LIMITS } from '@ambocard/core';
import { expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

function reportRequester({ recipient, relationId }, reason = 'Sends spam') {
    return recipient.call('reportCounterpart', { params: { id: relationId }, body: { reason } });
}

async function createPairAtReportLimit() {
    const pair = await api.createActiveRelation();

    await api.queryAsOwner(
        `insert into report (reporter_id, reported_subject_id, reason)
        select $1, subject_id, 'Sends spam' from member, generate_series(1, $2) where id = $3`,
        [pair.recipient.id, LIMITS.reportsPerDay, pair.requester.id]
    );

    return pair;
}

test('a report stores its reason for the operator', async () => {
    const pair = await api.createActiveRelation();

    await reportRequester(pair, ' Sends spam\r\n');

    expect(await api.queryAsOwner('select reason from report where reporter_id = $1', [pair.recipient.id])).toEqual([
        { reason: 'Sends spam' },
    ]);
});

test('a report past the daily limit is refused', async () => {
    await expectProblem(reportRequester(await createPairAtReportLimit()), 'limit_exceeded');
});

test('the daily limit counts only the last 24 hours', async () => {
    const pair = await createPairAtReportLimit();

    await api.shiftTime({ hours: 24 });

    await expect(reportRequester(pair)).resolves.toBeUndefined();
});
