import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { assertRowSecurityActive } from '../../src/database/database.ts';
import { hashToken } from '../../src/http/tokens.ts';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

function queryAsMember(member, query) {
    return api.server.database.runSessionTransaction(hashToken(member.token), ({ db }) => query.execute(db));
}

async function listReadableFieldIds(viewer, owner) {
    const { rows } = await queryAsMember(viewer, sql`select id from profile_field where member_id = ${owner.id}`);

    return rows.map((row) => row.id);
}

async function expectNoReadableFields({ requester, recipient }) {
    expect(await listReadableFieldIds(requester, recipient)).toEqual([]);
    expect(await listReadableFieldIds(recipient, requester)).toEqual([]);
}

describe("direct SQL under the server's role", () => {
    test("reads only the counterpart's carded fields in an active relation", async () => {
        const { requester, recipient, requesterCard } = await api.createActiveRelation();
        await requester.createField('address');

        expect(await listReadableFieldIds(recipient, requester)).toEqual(requesterCard.fieldIds);
    });

    test('reads no field as a stranger', async () => {
        const { requester } = await api.createActiveRelation();

        expect(await listReadableFieldIds(await api.createMember(), requester)).toEqual([]);
    });

    test('reads no field without a member', async () => {
        await api.createActiveRelation();

        const rows = await api.server.database.runTransaction(({ db }) =>
            db.selectFrom('profileField').select('id').execute()
        );

        expect(rows).toEqual([]);
    });

    test('reads no field in a pending relation', async () => {
        await expectNoReadableFields(await api.createPendingRelation());
    });

    test('reads no field in a pending relation that has both cards', async () => {
        const pair = await api.createPendingRelation();

        await pair.recipient.sendCounterOffer(pair.relation, pair.recipientCard);

        await expectNoReadableFields(pair);
    });

    test('reads no field in a declined relation', async () => {
        const pair = await api.createPendingRelation();

        await pair.recipient.declineRequest(pair.relationId);

        await expectNoReadableFields(pair);
    });

    test('reads no field in an ended relation', async () => {
        const pair = await api.createActiveRelation();

        await pair.recipient.endRelation(pair.relationId);

        await expectNoReadableFields(pair);
    });

    test('reads no field in an expired relation', async () => {
        const pair = await api.createActiveRelation({ requesterCard: { durationDays: 1 } });

        await api.shiftTime({ days: 1 });

        await expectNoReadableFields(pair);
    });

    test('reads no field in an active relation that lacks a card', async () => {
        const pair = await api.createActiveRelation();

        await api.queryAsOwner('update relation set recipient_card_id = null where id = $1', [pair.relationId]);

        await expectNoReadableFields(pair);
    });

    test('cannot update a granted field', async () => {
        const { requester, recipient } = await api.createActiveRelation();

        const result = await queryAsMember(
            recipient,
            sql`update profile_field set value = '' where member_id = ${requester.id}`
        );

        expect(result.numAffectedRows).toBe(0n);
    });

    test('cannot insert a field for another member', async () => {
        const { requester, recipient } = await api.createActiveRelation();
        const insertion = sql`
            insert into profile_field (id, member_id, category, label, value, updated_at)
            values (${randomUUID()}, ${requester.id}, 'custom', '', 'text', now())
        `;

        await expect(queryAsMember(recipient, insertion)).rejects.toThrow('row-level security');
    });

    test("cannot put a granted field on the viewer's own card", async () => {
        const { recipient, requesterCard, recipientCard } = await api.createActiveRelation();
        const insertion = sql`
            insert into card_field (card_id, field_id, member_id, category)
            values (${recipientCard.id}, ${requesterCard.fieldIds[0]}, ${recipient.id}, 'phone')
        `;

        await expect(queryAsMember(recipient, insertion)).rejects.toThrow('foreign key');
    });

    test("cannot read the counterpart's private note", async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();
        await requester.call('updateRelationSettings', { params: { id: relationId }, body: { note: 'Private' } });

        const { rows } = await queryAsMember(recipient, sql`select note from relation_setting`);

        expect(rows).toEqual([]);
    });
});

test('a read in one round trip is also under row-level security', async () => {
    const { token } = await api.createMember();

    const { text } = await api.server.database.readSessionText(
        hashToken(token),
        sql`row_security_active('profile_field')::text`
    );

    expect(text).toBe('true');
});

test('the startup check fails when row-level security is disabled', async ({ onTestFinished }) => {
    await api.queryAsOwner('alter table profile_field disable row level security');
    onTestFinished(() => api.queryAsOwner('alter table profile_field enable row level security'));

    await expect(api.server.database.runTransaction(assertRowSecurityActive)).rejects.toThrow('not active');
});
