import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { selectCard } from '../../support/testMember.ts';

async function createRelationInput(api, member, body) {
    const { relationId } = await api.createActiveRelation({ recipient: member });

    return { params: { id: relationId }, body };
}

async function createAnswerInput(api, member) {
    const { relation, recipientCard } = await api.createPendingRelation({ recipient: member });

    return { params: { id: relation.id }, body: { ...selectCard(recipientCard), termsVersion: relation.termsVersion } };
}

function createTrustShare(member) {
    return member.call('createTrustShare', { body: { durationHours: 24 } });
}

/** For each route that takes input: a factory that prepares what `member` needs, and returns a valid input. */
const INPUT_FACTORIES = {
    startVerification: () => ({ query: { country: 'SE', codeChallenge: 'a'.repeat(43), state: 'a'.repeat(16) } }),
    createSession: () => ({ body: { exchangeCode: 'a'.repeat(43), codeVerifier: 'a'.repeat(43) } }),
    async deleteSession(_api, member) {
        const { sessions } = await member.call('listSessions');

        return { params: { id: sessions[0].id } };
    },
    putPushToken: () => ({ body: { token: `ExpoPushToken[${randomUUID()}]` } }),
    putCriteria: () => ({ body: { requiredCategories: ['phone'], minRating: 3, minAge: 18 } }),
    async putField(_api, member) {
        const { id, version } = await member.createField('custom');

        return { params: { id }, body: { category: 'custom', label: 'Gym', value: 'Locker 7', baseVersion: version } };
    },
    deleteField: async (_api, member) => ({ params: await member.createField('phone') }),
    async putCard(_api, member) {
        const { id, purpose, fieldIds, version } = await member.createCard();

        return { params: { id }, body: { name: 'Office', purpose, durationDays: 7, fieldIds, baseVersion: version } };
    },
    deleteCard: async (_api, member) => ({ params: await member.createCard() }),
    createInvite: () => ({ body: { kind: 'reusable', expiresAt: addDays(new Date(), 1).toISOString() } }),
    async previewInvite(api) {
        const owner = await api.createMember();

        return { params: await owner.createInvite() };
    },
    revokeInvite: async (_api, member) => ({ params: await member.createInvite() }),
    async createRelation(api, member) {
        const recipient = await api.createMember();
        const { code } = await recipient.createInvite();

        return { body: { ...selectCard(await member.createCard()), id: randomUUID(), target: { inviteCode: code } } };
    },
    getRelation: createRelationInput,
    async previewCounterpart(api, member) {
        const { relationId } = await api.createActiveRelation({
            recipient: member,
            recipientCard: { durationDays: 1 },
        });
        await api.shiftTime({ days: 1 });

        return { params: { id: relationId } };
    },
    async getRelationBatch(api, member) {
        const { relationId } = await api.createActiveRelation({ recipient: member });

        return { body: { relationIds: [relationId] } };
    },
    acceptRelation: createAnswerInput,
    sendCounterOffer: createAnswerInput,
    declineRelation: createAnswerInput,
    endRelation: createRelationInput,
    changeRelationCard: async (api, member) => createRelationInput(api, member, selectCard(await member.createCard())),
    updateRelationSettings: (api, member) => createRelationInput(api, member, { note: 'Cyclist' }),
    async putRating(api, member) {
        const stars = { reliability: 4, honesty: 5, communication: 3, respect: 4 };
        const input = await createRelationInput(api, member, stars);
        await api.shiftTime({ hours: 24 });

        return input;
    },
    blockCounterpart: createRelationInput,
    reportCounterpart: (api, member) => createRelationInput(api, member, { reason: 'Spam' }),
    async deleteBlock(api, member) {
        await member.call('blockCounterpart', await createRelationInput(api, member));
        const { blocks } = await member.call('listBlocks');

        return { params: { id: blocks[0].id } };
    },
    async sendNearbyPing(_api, member) {
        await member.call('startNearbyVisibility');

        return { body: { lat: 59.33, lng: 18.07 } };
    },
    createTrustShare: () => ({ body: { durationHours: 24, recipientLabel: 'Bike sale' } }),
    revokeTrustShare: async (_api, member) => ({ params: await createTrustShare(member) }),
    getTrustSummary: async (_api, member) => ({ params: await createTrustShare(member) }),
};

/** Returns a new member and their valid input. It fails for a route that has no factory yet. */
export async function createValidCall(api, routeName) {
    const member = await api.createMember();

    return { member, input: await INPUT_FACTORIES[routeName](api, member) };
}
