import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient.ts';

const SAMPLE_VALUES = {
    phone: '+46701740605',
    email: 'maja@example.com',
    address: 'Lindvägen 4, Exempelby',
    social: 'https://social.example/maja',
    relationship: 'Single',
    children: 'Åsa',
    custom: 'Locker 12',
};

export function selectCard(card) {
    return { cardId: card.id, expectedFieldIds: card.fieldIds };
}

export function getBirthDateForAge(age) {
    return `${new Date().getUTCFullYear() - age}-01-01`;
}

function createProfileActions(call) {
    function createField(category, value = SAMPLE_VALUES[category], label = '') {
        return call('putField', { params: { id: randomUUID() }, body: { category, label, value } });
    }

    /** Creates a card with one new field per category. The result also has those `fields`. */
    async function createCard({ categories = ['phone'], ...properties } = {}) {
        const fields = [];

        for (const category of properties.fieldIds ? [] : categories) {
            fields.push(await createField(category));
        }

        const fieldIds = fields.map((field) => field.id);
        const body = { name: 'Work', purpose: 'business', durationDays: null, fieldIds, ...properties };

        return { ...(await call('putCard', { params: { id: randomUUID() }, body })), fields };
    }

    return {
        createField,
        createCard,
        editField: ({ id, version, ...field }, changes) =>
            call('putField', { params: { id }, body: { ...field, baseVersion: version, ...changes } }),
        editCard: ({ id, version, ...card }, changes) =>
            call('putCard', { params: { id }, body: { ...card, baseVersion: version, ...changes } }),
        setCriteria: (criteria) =>
            call('putCriteria', { body: { requiredCategories: [], minRating: null, minAge: null, ...criteria } }),
    };
}

function createRelationActions(call) {
    function answerRequest(routeName, { id, termsVersion }, card, options) {
        return call(routeName, { params: { id }, body: { ...selectCard(card), termsVersion, ...options } });
    }

    return {
        createInvite: (kind = 'qr', expiresAt) => call('createInvite', { body: { kind, expiresAt } }),
        sendRequest: (target, card, options) =>
            call('createRelation', { body: { id: randomUUID(), ...selectCard(card), target, ...options } }),
        acceptRequest: (relation, card, options) => answerRequest('acceptRelation', relation, card, options),
        sendCounterOffer: (relation, card, options) => answerRequest('sendCounterOffer', relation, card, options),
        changeCard: (id, card, options) =>
            call('changeRelationCard', { params: { id }, body: { ...selectCard(card), ...options } }),
        getRelation: (id) => call('getRelation', { params: { id } }),
        declineRequest: (id) => call('declineRelation', { params: { id } }),
        endRelation: (id) => call('endRelation', { params: { id } }),
        blockCounterpart: (id) => call('blockCounterpart', { params: { id } }),
    };
}

/** Signs a person in through the real account creation. The same `subject` gives a second session of one member. */
export async function createTestMember(server, overrides = {}) {
    const person = {
        subject: randomUUID(),
        givenName: 'Maja',
        familyName: 'Lind',
        birthDate: getBirthDateForAge(30),
        country: 'SE',
        ...overrides,
    };
    const response = await server.inject({ method: 'POST', url: '/dev/sessions', body: person });
    const { token, memberId } = response.json();
    const { send, call } = createApiClient(server, token);

    return { id: memberId, token, person, send, call, ...createProfileActions(call), ...createRelationActions(call) };
}
