import { randomUUID } from 'node:crypto';
import type { CardSelection, Rating, Relation } from '@ambocard/core';
import type { SeedMember } from './seedMember.ts';

export function selectCard(member: SeedMember, cardName: string): CardSelection {
    const card = member.cards.find(({ name }) => name === cardName);

    if (!card) {
        throw new Error(`The seed member has no card with cardName=${cardName}`);
    }

    return { cardId: card.id, expectedFieldIds: card.fieldIds };
}

export async function sendRequest(requester: SeedMember, cardName: string, recipient: SeedMember): Promise<Relation> {
    const { code } = await recipient.call('createInvite', { body: { kind: 'qr' } });
    const request = { id: randomUUID(), ...selectCard(requester, cardName), target: { inviteCode: code } };

    return requester.call('createRelation', { body: { ...request, requestedCategories: ['phone'] } });
}

/** Returns the ID of the new active relation. */
export async function swapCards(
    requester: SeedMember,
    requesterCardName: string,
    recipient: SeedMember,
    recipientCardName: string
): Promise<string> {
    const { id, termsVersion } = await sendRequest(requester, requesterCardName, recipient);
    const body = { ...selectCard(recipient, recipientCardName), termsVersion };
    await recipient.call('acceptRelation', { params: { id }, body });

    return id;
}

export async function rateCounterpart(rater: SeedMember, relationId: string, rating: Rating): Promise<void> {
    await rater.call('putRating', { params: { id: relationId }, body: rating });
}
