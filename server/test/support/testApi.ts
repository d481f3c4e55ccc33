import { buildDevApi } from '@ambocard/dev/server/buildDevApi.ts';
import { createTemporaryDatabase, runAsOwner } from '@ambocard/dev/server/databases.ts';
import { shiftTime } from '@ambocard/dev/server/timeShift.ts';
import { milliseconds } from 'date-fns/milliseconds';
import { afterAll, beforeAll } from 'vitest';
import { createTestMember } from './testMember.ts';

async function createPendingRelation(api, options = {}) {
    const requester = options.requester ?? (await api.createMember({ givenName: 'Jonas', familyName: 'Nyberg' }));
    const recipient = options.recipient ?? (await api.createMember());
    const requesterCard = await requester.createCard(options.requesterCard);
    const recipientCard = await recipient.createCard(options.recipientCard);
    const invite = await recipient.createInvite();
    const relation = await requester.sendRequest({ inviteCode: invite.code }, requesterCard, options.request);

    return { requester, recipient, requesterCard, recipientCard, relation, relationId: relation.id };
}

async function createActiveRelation(api, options) {
    const pair = await createPendingRelation(api, options);

    return { ...pair, relation: await pair.recipient.acceptRequest(pair.relation, pair.recipientCard) };
}

/** Runs the real server on a database of its own for the tests of one file. */
export function setUpTestApi(getDependencyOverrides = () => ({})) {
    let database;

    const api = {
        server: undefined,
        databaseUrl: undefined,
        createMember: (person) => createTestMember(api.server, person),
        createPendingRelation: (options) => createPendingRelation(api, options),
        createActiveRelation: (options) => createActiveRelation(api, options),
        shiftTime: (duration) => shiftTime(api.databaseUrl, milliseconds(duration) / 1000),
        queryAsOwner: (text, values) =>
            runAsOwner(api.databaseUrl, async (client) => (await client.query(text, values)).rows),
    };

    beforeAll(async () => {
        database = await createTemporaryDatabase();
        api.databaseUrl = database.databaseUrl;
        api.server = await buildDevApi(api.databaseUrl, await getDependencyOverrides());
    });

    afterAll(async () => {
        await api.server?.close();
        await database?.drop();
    });

    return api;
}
