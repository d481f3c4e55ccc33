import { listWaitingRequests } from '../../src/selectors/relationGroups.ts';
import { buildOutgoingRequest } from '../support/factories.ts';

test('a counter-offer counts as waiting although it lacks a required category', () => {
    const counterOffer = {
        ...buildOutgoingRequest({ responder: 'self' }),
        counterpartOffer: { categories: [{ category: 'phone', fieldCount: 1 }], purpose: 'personal', durationDays: 7 },
        pendingWrites: [],
    };
    const criteria = { requiredCategories: ['email'], minRating: null, minAge: null };

    expect(listWaitingRequests([counterOffer], criteria)).toEqual([counterOffer]);
});
