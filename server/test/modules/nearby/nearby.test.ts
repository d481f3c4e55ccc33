import { beforeEach, describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { getBirthDateForAge } from '../../support/testMember.ts';

const api = setUpTestApi();
const ORIGIN = { lat: 59.33, lng: 18.06 };
const METERS_PER_DEGREE = 111_195;

beforeEach(async () => {
    await api.queryAsOwner('delete from nearby_ping');
});

async function becomeVisible(member, position = ORIGIN) {
    await member.call('startNearbyVisibility');
    await member.call('sendNearbyPing', { body: position });

    return member;
}

async function createVisibleMember(position, person) {
    return becomeVisible(await api.createMember(person), position);
}

async function listNearbyMembers(member) {
    return (await member.call('listNearbyMembers')).members;
}

async function expectListLengths(members, expectedLength) {
    for (const member of members) {
        expect(await listNearbyMembers(member)).toHaveLength(expectedLength);
    }
}

describe('distance', () => {
    test.each([
        ['99 m apart', ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 99 / METERS_PER_DEGREE }, 1],
        ['101 m apart', ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 101 / METERS_PER_DEGREE }, 0],
        ['96 m apart on one latitude', ORIGIN, { ...ORIGIN, lng: ORIGIN.lng + 0.0017 }, 1],
        ['102 m apart on one latitude', ORIGIN, { ...ORIGIN, lng: ORIGIN.lng + 0.0018 }, 0],
        ['97 m apart on a far northern latitude', { lat: 79.9, lng: 15 }, { lat: 79.9, lng: 15.005 }, 1],
        ['44 m apart across the antimeridian', { lat: 0, lng: 179.9998 }, { lat: 0, lng: -179.9998 }, 1],
        ['44 m apart across the pole', { lat: 89.9998, lng: 0 }, { lat: 89.9998, lng: 180 }, 1],
        ['a vanishingly small distance apart', { lat: 0, lng: 0 }, { lat: 1e-300, lng: 0 }, 1],
    ])('members %s', async (_description, firstPosition, secondPosition, expectedLength) => {
        const members = [await createVisibleMember(firstPosition), await createVisibleMember(secondPosition)];

        await expectListLengths(members, expectedLength);
    });
});

describe('visibility', () => {
    test('a ping needs visibility', async () => {
        await expectProblem((await api.createMember()).call('sendNearbyPing', { body: ORIGIN }), 'nearby_not_visible');
    });

    test('the list needs a stored position', async () => {
        const member = await api.createMember();
        await member.call('startNearbyVisibility');

        await expectProblem(listNearbyMembers(member), 'nearby_not_visible');
    });

    test('ends after 15 minutes', async () => {
        await createVisibleMember();

        await api.shiftTime({ minutes: 15 });

        expect(await listNearbyMembers(await createVisibleMember())).toEqual([]);
    });

    test('ends when the member signs out', async () => {
        const [viewer, member] = [await createVisibleMember(), await createVisibleMember()];
        const { sessions } = await member.call('listSessions');

        await member.call('deleteSession', { params: { id: sessions[0].id } });

        expect(await listNearbyMembers(viewer)).toEqual([]);
    });

    test('deletes the position when the member turns it off', async () => {
        const member = await createVisibleMember();

        await member.call('endNearbyVisibility');

        expect(await api.queryAsOwner('select lat, lng from nearby_ping')).toEqual([{ lat: null, lng: null }]);
    });

    test.each([
        [0, 429],
        [25, 204],
    ])('a ping %s seconds after the last gets status %s', async (seconds, expectedStatus) => {
        const member = await createVisibleMember();
        await api.shiftTime({ seconds });

        expect((await member.send('sendNearbyPing', { body: ORIGIN })).statusCode).toBe(expectedStatus);
    });

    test('turning it off and on does not shorten the ping interval', async () => {
        const member = await createVisibleMember();

        await member.call('endNearbyVisibility');

        await expectProblem(becomeVisible(member), 'rate_limited');
    });
});

describe('mutual hiding', () => {
    test.each([{ minAge: 31 }, { minRating: 1 }, { requiredCategories: ['phone'] }])(
        'applies to an unmet %o',
        async (criteria) => {
            const members = [await createVisibleMember(), await createVisibleMember()];

            await members[0].setCriteria(criteria);

            await expectListLengths(members, 0);
        }
    );

    test('does not apply when a card has the required category', async () => {
        const members = [await createVisibleMember(), await createVisibleMember()];
        await members[0].setCriteria({ requiredCategories: ['phone'] });

        await members[1].createCard({ categories: ['phone'] });

        await expectListLengths(members, 1);
    });

    test('does not reveal who has children', async () => {
        const members = [await createVisibleMember(), await createVisibleMember()];

        await members[0].setCriteria({ requiredCategories: ['children'] });

        await expectListLengths(members, 1);
    });

    test('separates minors and adults', async () => {
        const members = [
            await createVisibleMember(),
            await createVisibleMember(ORIGIN, { birthDate: getBirthDateForAge(17) }),
        ];

        await expectListLengths(members, 0);
    });

    test('applies after a block', async () => {
        const { requester, recipient, relationId } = await api.createActiveRelation();

        await recipient.blockCounterpart(relationId);

        await expectListLengths([await becomeVisible(requester), await becomeVisible(recipient)], 0);
    });
});

describe('a handle', () => {
    test('delivers a request to its member', async () => {
        const [requester, recipient] = [await createVisibleMember(), await createVisibleMember()];
        const [{ nearbyHandle }] = await listNearbyMembers(requester);

        const relation = await requester.sendRequest({ nearbyHandle }, await requester.createCard());

        expect(await recipient.getRelation(relation.id)).toMatchObject({ status: 'pending', direction: 'incoming' });
    });

    test.each(['startNearbyVisibility', 'endNearbyVisibility'])('is unknown after %s', async (routeName) => {
        const [requester, recipient] = [await createVisibleMember(), await createVisibleMember()];
        const [{ nearbyHandle }] = await listNearbyMembers(requester);

        await recipient.call(routeName);

        await expectProblem(requester.sendRequest({ nearbyHandle }, await requester.createCard()), 'target_not_found');
    });
});
