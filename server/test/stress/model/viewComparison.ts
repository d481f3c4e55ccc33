import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { fetchNearby, fetchProfile, fetchRelations, selectReadableFieldIds } from './actualViews.ts';
import { getExpectedFieldIds, getExpectedNearby, getExpectedProfile, getExpectedRelations } from './expectedViews.ts';

const VIEWS = [
    { name: 'relations', getExpected: getExpectedRelations, fetchActual: fetchRelations },
    { name: 'fields readable by SQL', getExpected: getExpectedFieldIds, fetchActual: selectReadableFieldIds },
    { name: 'profile', getExpected: getExpectedProfile, fetchActual: fetchProfile },
    { name: 'Nearby list', getExpected: getExpectedNearby, fetchActual: fetchNearby },
];

/** Compares each view that has changed in the model with the server's, and every view of `observers`. */
export async function compareViews(model, api, observers) {
    async function compareView(member, { name, getExpected, fetchActual }) {
        const expected = getExpected(model, member);

        if (observers.includes(member) || !isDeepStrictEqual(expected, member.verifiedViews[name])) {
            expect(await fetchActual(model, member, api), `${member.person.givenName}'s ${name}`).toEqual(expected);
            member.verifiedViews[name] = expected;
        }
    }

    for (const member of model.members) {
        await Promise.all(VIEWS.map((view) => compareView(member, view)));
    }
}
