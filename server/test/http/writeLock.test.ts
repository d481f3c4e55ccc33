import { expect, test } from 'vitest';
import { hashToken } from '../../src/http/tokens.ts';
import { acquireWriteLock } from '../../src/http/writeLock.ts';
import { POLL_OPTIONS } from '../support/eventStream.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

function listWaitingQueries() {
    return api.queryAsOwner(
        "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'"
    );
}

test('a write whose session is due for renewal does not deadlock with a sign-out', async () => {
    const member = await api.createMember();

    const { write } = await api.server.database.runSessionTransaction(hashToken(member.token), async (signOut) => {
        await acquireWriteLock(signOut);
        await api.queryAsOwner("update session set last_used_at = now() - interval '1 hour'");
        const write = member.send('startNearbyVisibility');
        await expect.poll(listWaitingQueries, POLL_OPTIONS).toHaveLength(1);
        await signOut.db.deleteFrom('session').where('id', '=', signOut.sessionId).execute();

        return { write };
    });

    expect((await write).statusCode).toBe(401);
});
