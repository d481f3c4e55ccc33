import * as fc from 'fast-check';
import {
    cardChoiceArbitrary,
    chooseCard,
    rareFlagArbitrary,
    selectMatchingItem,
    selectorArbitrary,
} from '../arbitraries.ts';
import { activateRelation, closeRelations, getCounterpartSide, getResponderSide } from '../relationState.ts';
import { coversCategories, meetsAgeAndRating } from '../state.ts';

const TURN_ARBITRARIES = { selector: selectorArbitrary, isOutOfTurn: rareFlagArbitrary };

const ANSWER_ARBITRARIES = {
    ...TURN_ARBITRARIES,
    cardChoice: cardChoiceArbitrary,
    hasStaleTerms: rareFlagArbitrary,
    overrideCriteria: fc.boolean(),
};

function selectRequest(model, { selector, isOutOfTurn }) {
    const relation = selectMatchingItem(model.relations, ({ status }) => status === 'pending', selector);

    if (!relation) {
        return undefined;
    }

    const responder = getResponderSide(relation).member;

    return { relation, member: isOutOfTurn ? getCounterpartSide(relation, responder).member : responder };
}

function getTurnRefusals({ relation, isOutOfTurn }) {
    return { relation_not_pending: relation.status !== 'pending', member_not_responder: isOutOfTurn };
}

function planAnswer(model, cards, choices) {
    const { member, relation, cardChoice, hasStaleTerms, overrideCriteria } = choices;
    const { card, body, refusals } = chooseCard(cards, cardChoice);
    const counterpart = getCounterpartSide(relation, member);
    const termsVersion = hasStaleTerms ? relation.termsVersion - 1 : relation.termsVersion;
    const meetsCriteria =
        counterpart.card !== null &&
        coversCategories(counterpart.card, member.criteria.requiredCategories) &&
        meetsAgeAndRating(model, member, counterpart.member);

    return {
        card,
        input: { params: { id: relation.id }, body: { ...body, termsVersion, overrideCriteria } },
        refusals: {
            ...refusals,
            ...getTurnRefusals(choices),
            terms_changed: hasStaleTerms,
            criteria_not_met: !meetsCriteria && !overrideCriteria,
        },
    };
}

export const acceptRequest = {
    weight: 20,
    arbitraries: ANSWER_ARBITRARIES,
    selectTarget: selectRequest,
    planWrite(model, choices) {
        const { member, relation } = choices;
        const isRequester = relation.requester.member === member;
        const cards = isRequester ? [relation.requester.card] : member.cards;
        const { card, input, refusals } = planAnswer(model, cards, choices);
        const isMismatch = !isRequester && !coversCategories(card, relation.requestedCategories);

        return {
            routeName: 'acceptRelation',
            input,
            refusals: { ...refusals, card_mismatch: isMismatch },
            updateModel() {
                relation.recipient.card ??= card;
                activateRelation(model, relation);

                return { 'accepts a counter-offer': isRequester };
            },
        };
    },
};

export const sendCounterOffer = {
    weight: 9,
    arbitraries: ANSWER_ARBITRARIES,
    selectTarget: selectRequest,
    planWrite(model, choices) {
        const { member, relation } = choices;
        const { card, input, refusals } = planAnswer(model, member.cards, choices);

        return {
            routeName: 'sendCounterOffer',
            input,
            refusals: { ...refusals, counter_offer_exists: relation.recipient.card !== null },
            updateModel() {
                relation.recipient.card = card;
                relation.termsVersion++;
            },
        };
    },
};

export const declineRequest = {
    weight: 2,
    arbitraries: TURN_ARBITRARIES,
    selectTarget: selectRequest,
    planWrite(model, choices) {
        const { member, relation } = choices;

        return {
            routeName: 'declineRelation',
            input: { params: { id: relation.id } },
            refusals: getTurnRefusals(choices),
            updateModel: () => closeRelations(model, [relation], member, 'declined'),
        };
    },
};
