import type { Rating } from '@ambocard/core';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { shiftTime } from '../timeShift.ts';
import { COUNTERPARTS, MAJA, NEARBY_PEOPLE, RATERS } from './people.ts';
import { rateCounterpart, sendRequest, swapCards } from './relations.ts';
import { createSeedMember, type SeedMember } from './seedMember.ts';

const EXCELLENT: Rating = { reliability: 5, honesty: 5, communication: 5, respect: 5 };
const VERY_GOOD: Rating = { reliability: 5, honesty: 5, communication: 4, respect: 5 };
const GOOD: Rating = { reliability: 4, honesty: 5, communication: 4, respect: 4 };
const FAIR: Rating = { reliability: 4, honesty: 4, communication: 3, respect: 4 };

const PEOPLE = { maja: MAJA, ...COUNTERPARTS, ...NEARBY_PEOPLE };

type PersonName = keyof typeof PEOPLE;

/** The rating at each index comes from the rater with that index in RATERS. */
const EARLIER_RATINGS: [PersonName, Rating[]][] = [
    ['maja', [EXCELLENT, VERY_GOOD, VERY_GOOD, EXCELLENT, GOOD, FAIR, VERY_GOOD, EXCELLENT]],
    ['amira', [EXCELLENT, EXCELLENT, VERY_GOOD, EXCELLENT, VERY_GOOD, EXCELLENT]],
    ['erik', [VERY_GOOD, EXCELLENT, GOOD]],
    ['tuomas', [GOOD, FAIR, VERY_GOOD, GOOD, FAIR]],
    ['viktor', [VERY_GOOD, GOOD, EXCELLENT, GOOD]],
    ['sofia', [EXCELLENT, VERY_GOOD, VERY_GOOD]],
    ['oskar', [GOOD, VERY_GOOD, GOOD]],
];

interface SeedContext {
    members: Record<PersonName, SeedMember>;
    raters: SeedMember[];
    advanceDays: (dayCount: number) => Promise<void>;
}

/** Each rating comes from a relation on the 7-day Social card, which has since expired. */
async function seedEarlierRatings({ members, raters, advanceDays }: SeedContext): Promise<void> {
    const relations = [];

    for (const [name, ratings] of EARLIER_RATINGS) {
        for (const [index, rater] of raters.entries()) {
            const rating = ratings[index];

            if (rating) {
                relations.push({ rater, rating, id: await swapCards(rater, 'Social', members[name], 'Social') });
            }
        }
    }

    await advanceDays(30);

    for (const { rater, rating, id } of relations) {
        await rateCounterpart(rater, id, rating);
    }
}

async function seedActiveRelations({ members, advanceDays }: SeedContext): Promise<void> {
    const { maja, amira, erik, liis, tuomas } = members;
    const erikRelationId = await swapCards(maja, 'Family', erik, 'Business');
    const tuomasRelationId = await swapCards(tuomas, 'Business', maja, 'Business');

    // After six of its seven days, this relation ends tomorrow.
    await swapCards(liis, 'Social', maja, 'Social');
    await advanceDays(4);
    const amiraRelationId = await swapCards(maja, 'Work', amira, 'Business');
    await advanceDays(2);

    const note = 'Met at the cycling fair';
    await maja.call('updateRelationSettings', { params: { id: amiraRelationId }, body: { note } });
    await rateCounterpart(maja, erikRelationId, VERY_GOOD);
    await rateCounterpart(erik, erikRelationId, EXCELLENT);
    await rateCounterpart(tuomas, tuomasRelationId, GOOD);
    await rateCounterpart(amira, amiraRelationId, VERY_GOOD);
}

async function seedPendingRequests({ members: { maja, viktor, kim, freja } }: SeedContext): Promise<void> {
    await maja.call('putCriteria', { body: { requiredCategories: ['phone'], minRating: null, minAge: null } });

    await sendRequest(maja, 'Work', freja);
    // The Dating card has no phone number, so this request is below Maja's criteria.
    await sendRequest(kim, 'Dating', maja);
    await sendRequest(viktor, 'Business', maja);
}

async function createMembers(server: FastifyInstance): Promise<SeedContext['members']> {
    const entries = await Promise.all(
        Object.entries(PEOPLE).map(async ([name, person]) => [name, await createSeedMember(server, person)] as const)
    );

    return Object.fromEntries(entries) as SeedContext['members'];
}

/** Gives Maja a populated account through the real API. */
export async function seedDatabase(server: FastifyInstance, databaseUrl: string): Promise<void> {
    const context: SeedContext = {
        members: await createMembers(server),
        raters: await Promise.all(RATERS.map((person) => createSeedMember(server, person))),
        advanceDays: (dayCount) => shiftTime(databaseUrl, dayCount * secondsInDay),
    };

    await seedEarlierRatings(context);
    await seedActiveRelations(context);
    await seedPendingRequests(context);
}
