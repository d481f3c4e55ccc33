import { sql } from 'kysely';
import { expect } from 'vitest';
import { hashToken } from '../../../src/http/tokens.ts';
import { countTimeSteps, describeFields, describeProfile, mapById } from './expectedViews.ts';
import { isOpen } from './relationState.ts';
import { findVisibilityPeriod, listIds } from './state.ts';

const TIME_PROPERTIES = ['lapsesAt', 'acceptedAt', 'expiresAt', 'requesterExpiresAt', 'recipientExpiresAt', 'endedAt'];

function describeOffer({ categories, ...terms }) {
    const fieldCategories = categories.flatMap(({ category, fieldCount }) => Array(fieldCount).fill(category));

    return { ...terms, categories: fieldCategories.sort() };
}

function describeCounterpart({ contactKey, ratingSummary: { ratingCount, average }, ...counterpart }) {
    return { ...counterpart, hasContactKey: contactKey !== null, ratingSummary: { ratingCount, average } };
}

/** Keeps unknown properties, so that anything new in the response fails until the model allows it. */
function describeRelation({ id, version, createdAt, ...relation }) {
    const times = TIME_PROPERTIES.map((name) => [name, countTimeSteps(Date.parse(relation[name]), Date.now())]);

    return {
        ...relation,
        ...Object.fromEntries(times),
        purpose: isOpen(relation) ? relation.purpose : null,
        counterpart: describeCounterpart(relation.counterpart),
        fields: describeFields(relation.fields),
        requestedCategories: relation.requestedCategories.toSorted(),
        counterpartOffer: relation.counterpartOffer && describeOffer(relation.counterpartOffer),
        ownAgreedCategories: relation.ownAgreedCategories.toSorted(),
    };
}

function hasWrongVersion({ version, ...view }, { version: previousVersion, ...previousView }) {
    return (version === previousVersion) !== (JSON.stringify(view) === JSON.stringify(previousView));
}

async function fetchJson(member, routeName, input) {
    const response = await member.client.send(routeName, input);

    return response.json();
}

/** Asks for every member's relations, of which only the viewer's may be returned. */
export async function fetchRelations(model, viewer) {
    const [{ relations }, { versions }] = await Promise.all([
        fetchJson(viewer, 'getRelationBatch', { body: { relationIds: listIds(model.relations) } }),
        fetchJson(viewer, 'getRelationVersions'),
    ]);
    const wronglyVersionedRelations = relations.filter((relation) =>
        hasWrongVersion(relation, viewer.cachedRelations[relation.id] ?? relation)
    );

    expect(versions).toEqual(mapById(relations, (relation) => relation.version));
    expect(wronglyVersionedRelations, 'A version must change exactly when its view does').toEqual([]);
    viewer.cachedRelations = mapById(relations, (relation) => relation);

    return mapById(relations, describeRelation);
}

export async function fetchProfile(_model, member) {
    return describeProfile(await fetchJson(member, 'getProfile'));
}

/** Has no WHERE clause, so row-level security alone decides the result. */
export async function selectReadableFieldIds(_model, viewer, api) {
    const { rows } = await api.server.database.runSessionTransaction(hashToken(viewer.client.token), ({ db }) =>
        sql`select id from profile_field`.execute(db)
    );

    return listIds(rows).sort();
}

/** Also stores the listed handles, which later requests use as targets. */
export async function fetchNearby(model, viewer) {
    const { members, code } = await fetchJson(viewer, 'listNearbyMembers');

    for (const member of model.members) {
        const period = findVisibilityPeriod(model, member);

        if (period) {
            period.handle ??= members?.find((row) => row.firstName === member.person.givenName)?.nearbyHandle;
        }
    }

    return code ?? members.map((row) => row.firstName).sort();
}
