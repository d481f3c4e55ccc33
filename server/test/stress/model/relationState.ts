import { isDeepStrictEqual } from 'node:util';
import { coversCategories, DAY_MS, hasCategory } from './state.ts';

function createSide(member, card) {
    return { member, card, agreedCategories: [], expiresAt: Infinity, note: '', contactSyncEnabled: true };
}

export function addRelation(model, { id, requester, card, recipient, requestedCategories }) {
    model.relations.push({
        id,
        status: 'pending',
        requester: createSide(requester, card),
        recipient: createSide(recipient, null),
        requestedCategories: [...new Set([...requestedCategories, ...requester.criteria.requiredCategories])],
        termsVersion: 1,
        lapsesAt: model.now + 7 * DAY_MS,
        acceptedAt: null,
        endedAt: null,
        endedBy: null,
    });
}

export function isOpen(relation) {
    return relation.status === 'pending' || relation.status === 'active';
}

export function getOwnSide({ requester, recipient }, member) {
    return [requester, recipient].find((side) => side.member === member);
}

export function getCounterpartSide({ requester, recipient }, member) {
    return requester.member === member ? recipient : requester;
}

/** The recipient of a pending request has a card only after a counter-offer. */
export function getResponderSide({ requester, recipient }) {
    return recipient.card ? requester : recipient;
}

export function listRelations(model, ...members) {
    return model.relations.filter((relation) => members.every((member) => getOwnSide(relation, member)));
}

export function listOpenRelations(model, ...members) {
    return listRelations(model, ...members).filter(isOpen);
}

export function getCardExpiry(model, card) {
    return model.now + (card.durationDays ?? Infinity) * DAY_MS;
}

export function getRelationExpiry({ requester, recipient }) {
    return Math.min(requester.expiresAt, recipient.expiresAt);
}

export function getOffer({ fields, purpose, durationDays }) {
    return { categories: fields.map((field) => field.category).sort(), purpose, durationDays };
}

export function activateRelation(model, relation) {
    const { requester, recipient } = relation;
    const requiredOfRequester = recipient.member.criteria.requiredCategories;
    const requiredOfRecipient = new Set([
        ...relation.requestedCategories,
        ...requester.member.criteria.requiredCategories,
    ]);

    relation.status = 'active';
    relation.acceptedAt = model.now;
    requester.agreedCategories = requiredOfRequester.filter((category) => hasCategory(requester.card, category));
    recipient.agreedCategories = [...requiredOfRecipient].filter((category) => hasCategory(recipient.card, category));
    requester.expiresAt = Math.min(getCardExpiry(model, requester.card), getCardExpiry(model, recipient.card));
    recipient.expiresAt = requester.expiresAt;
}

export function closeRelations(model, relations, member, status = 'ended') {
    for (const relation of relations.filter(isOpen)) {
        Object.assign(relation, { status, endedAt: model.now, endedBy: member });
    }
}

/** Returns the relations that expired. */
export function expireOverdueRelations(model) {
    const getDeadline = (relation) => (relation.status === 'pending' ? relation.lapsesAt : getRelationExpiry(relation));
    const overdueRelations = listOpenRelations(model).filter((relation) => getDeadline(relation) <= model.now);

    for (const relation of overdueRelations) {
        Object.assign(relation, { status: 'expired', endedAt: getDeadline(relation) });
    }

    return overdueRelations;
}

/**
 * The one rule for editing a card, deleting a field and Change my card. `getNextCard` maps the member's card on one
 * of the open `relations` to that card after the change.
 */
export function planCardChange(model, member, relations, getNextCard) {
    const endingRelations = [];
    const changedRequests = [];

    for (const relation of relations) {
        const { card, agreedCategories } = getOwnSide(relation, member);
        const nextCard = getNextCard(card);

        if (nextCard.fields.length === 0 || !coversCategories(nextCard, agreedCategories)) {
            endingRelations.push(relation);
        } else if (relation.status === 'pending' && !isDeepStrictEqual(getOffer(card), getOffer(nextCard))) {
            changedRequests.push(relation);
        }
    }

    function updateRelations() {
        const counteredRequests = changedRequests.filter(
            ({ requester, recipient }) => requester.member === member && recipient.card
        );

        closeRelations(model, endingRelations, member);
        changedRequests.forEach((relation) => relation.termsVersion++);
        counteredRequests.forEach((relation) => (relation.recipient.card = null));

        return {
            'ends a relation': endingRelations.length > 0,
            'changes an offer': changedRequests.length > 0,
            'clears a counter-offer': counteredRequests.length > 0,
        };
    }

    return { endingRelations, updateRelations };
}
