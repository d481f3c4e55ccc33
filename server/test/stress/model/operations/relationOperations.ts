import * as fc from 'fast-check';
import {
    cardChoiceArbitrary,
    chooseCard,
    indexArbitrary,
    selectItem,
    selectMatchingItem,
    selectorArbitrary,
} from '../arbitraries.ts';
import {
    closeRelations,
    getCardExpiry,
    getCounterpartSide,
    getOwnSide,
    isOpen,
    listOpenRelations,
    planCardChange,
} from '../relationState.ts';
import { DAY_MS, findRating, hasBlocked, listIds } from '../state.ts';

const SIDE_ARBITRARIES = { selector: selectorArbitrary, role: fc.constantFrom('requester', 'recipient') };
const starsArbitrary = fc.integer({ min: 1, max: 5 });

function createSideSelector(predicate) {
    return (model, { selector, role }) => {
        const relation = selectMatchingItem(model.relations, predicate, selector);

        return relation && { relation, member: relation[role].member };
    };
}

export const endRelation = {
    weight: 2,
    arbitraries: SIDE_ARBITRARIES,
    selectTarget: createSideSelector(isOpen),
    planWrite(model, { member, relation }) {
        return {
            routeName: 'endRelation',
            input: { params: { id: relation.id } },
            updateModel: () => closeRelations(model, [relation], member),
        };
    },
};

export const changeCard = {
    weight: 10,
    arbitraries: { ...SIDE_ARBITRARIES, cardChoice: cardChoiceArbitrary, isConfirmed: fc.boolean() },
    selectTarget: createSideSelector(isOpen),
    planWrite(model, { member, relation, cardChoice, isConfirmed }) {
        const { card, body, refusals } = chooseCard(member.cards, cardChoice);
        const side = getOwnSide(relation, member);
        const relations = isOpen(relation) && side.card ? [relation] : [];
        const { endingRelations, updateRelations } = planCardChange(model, member, relations, () => card);
        const endRelationIds = isConfirmed ? listIds(endingRelations) : [];

        return {
            routeName: 'changeRelationCard',
            input: { params: { id: relation.id }, body: { ...body, endRelationIds } },
            refusals: {
                ...refusals,
                relation_not_active: relations.length === 0,
                relation_end_confirmation_required: endingRelations.length > 0 && !isConfirmed,
            },
            updateModel() {
                const effects = updateRelations();
                side.card = card;

                if (relation.status === 'active') {
                    side.expiresAt = getCardExpiry(model, card);
                }

                return { ...effects, 'resets an expiry': relation.status === 'active' };
            },
        };
    },
};

export const updateSettings = {
    weight: 2,
    arbitraries: {
        ...SIDE_ARBITRARIES,
        settings: fc.record(
            { note: fc.constantFrom('', 'Met at the fair', 'Sold me a bike'), contactSyncEnabled: fc.boolean() },
            { requiredKeys: [] }
        ),
    },
    selectTarget: createSideSelector(isOpen),
    planWrite(_model, { member, relation, settings }) {
        return {
            routeName: 'updateRelationSettings',
            input: { params: { id: relation.id }, body: { ...settings } },
            updateModel() {
                Object.assign(getOwnSide(relation, member), settings);
            },
        };
    },
};

export const rateCounterpart = {
    weight: 7,
    arbitraries: {
        ...SIDE_ARBITRARIES,
        stars: fc.record({
            reliability: starsArbitrary,
            honesty: starsArbitrary,
            communication: starsArbitrary,
            respect: starsArbitrary,
        }),
    },
    selectTarget: createSideSelector((relation) => relation.acceptedAt !== null),
    planWrite(model, { member, relation, stars }) {
        const ratee = getCounterpartSide(relation, member).member;
        const activeMs = relation.acceptedAt === null ? 0 : (relation.endedAt ?? model.now) - relation.acceptedAt;

        return {
            routeName: 'putRating',
            input: { params: { id: relation.id }, body: { ...stars } },
            refusals: { rating_not_open: activeMs < DAY_MS },
            updateModel() {
                const previousRating = findRating(model, member, ratee);

                model.ratings = model.ratings.filter((rating) => rating !== previousRating);
                model.ratings.push({ rater: member, person: ratee.person, stars });

                return { 'edits a rating': previousRating !== undefined };
            },
        };
    },
};

export const blockCounterpart = {
    weight: 1,
    arbitraries: SIDE_ARBITRARIES,
    selectTarget: createSideSelector(() => true),
    planWrite(model, { member, relation }) {
        const counterpart = getCounterpartSide(relation, member).member;
        const currentAccount = model.members.find(({ person }) => person === counterpart.person);

        return {
            routeName: 'blockCounterpart',
            input: { params: { id: relation.id } },
            async updateModel() {
                closeRelations(model, listOpenRelations(model, member, currentAccount), member);

                if (!hasBlocked(model, member, counterpart)) {
                    const { blocks } = await member.client.call('listBlocks');

                    model.blocks.push({ id: blocks[0].id, blocker: member, person: counterpart.person });
                }
            },
        };
    },
};

export const deleteBlock = {
    weight: 1,
    arbitraries: { blockIndex: indexArbitrary },
    selectTarget(model, { blockIndex }) {
        const block = selectItem(model.blocks, blockIndex);

        return block && { block, member: block.blocker };
    },
    planWrite(model, { block }) {
        return {
            routeName: 'deleteBlock',
            input: { params: { id: block.id } },
            updateModel() {
                model.blocks = model.blocks.filter((candidate) => candidate !== block);
            },
        };
    },
};
