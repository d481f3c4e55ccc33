import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { CATEGORIES, categoryListArbitrary, indexArbitrary, rareFlagArbitrary, selectItem } from '../arbitraries.ts';
import { getOwnSide, listOpenRelations, planCardChange } from '../relationState.ts';
import { listIds } from '../state.ts';

const CARD_ARBITRARIES = {
    fieldIndexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 6 }),
    purpose: fc.constantFrom('business', 'personal'),
    durationDays: fc.constantFrom(null, 1, 7, 30),
};

/** Each value is unique, so that a search of the log can find it. */
function createFieldValue(model, category) {
    const serial = 1000 + model.fieldValues.length;

    return { phone: `+4670174${serial}`, email: `private${serial}@example.com` }[category] ?? `Private ${serial}`;
}

function createCardContent(member, { fieldIndexes, purpose, durationDays }) {
    const fields = [...new Set(fieldIndexes.map((index) => selectItem(member.fields, index)))];

    return {
        content: { fields, purpose, durationDays },
        body: { name: 'Card', fieldIds: listIds(fields), purpose, durationDays },
    };
}

function listRelationsUsingCards(model, member, cards) {
    return listOpenRelations(model, member).filter((relation) => cards.includes(getOwnSide(relation, member).card));
}

export const createField = {
    weight: 2,
    arbitraries: { category: fc.constantFrom(...CATEGORIES) },
    planWrite(model, { member, category }) {
        const field = { id: randomUUID(), category, value: createFieldValue(model, category), version: 1 };

        return {
            routeName: 'putField',
            input: { params: { id: field.id }, body: { category, label: '', value: field.value } },
            updateModel() {
                member.fields.push(field);
                model.fieldValues.push(field.value);
            },
        };
    },
};

export const editField = {
    weight: 5,
    arbitraries: { fieldIndex: indexArbitrary, isStale: rareFlagArbitrary },
    planWrite(model, { member, fieldIndex, isStale }) {
        const field = selectItem(member.fields, fieldIndex);
        const value = createFieldValue(model, field.category);
        const baseVersion = isStale ? field.version - 1 : field.version;

        return {
            routeName: 'putField',
            input: { params: { id: field.id }, body: { category: field.category, label: '', value, baseVersion } },
            refusals: { field_locked: field.category === 'age', version_conflict: isStale },
            updateModel() {
                Object.assign(field, { value, version: field.version + 1 });
                model.fieldValues.push(value);
            },
        };
    },
};

export const deleteField = {
    weight: 2,
    arbitraries: { fieldIndex: indexArbitrary, isConfirmed: fc.boolean() },
    planWrite(model, { member, fieldIndex, isConfirmed }) {
        const field = selectItem(member.fields, fieldIndex);
        const omitField = (fields) => fields.filter((candidate) => candidate !== field);
        const relations = listRelationsUsingCards(model, member, member.cards);
        const { endingRelations, updateRelations } = planCardChange(model, member, relations, (card) => ({
            ...card,
            fields: omitField(card.fields),
        }));

        return {
            routeName: 'deleteField',
            input: { params: { id: field.id }, query: { endRelationIds: isConfirmed ? listIds(endingRelations) : [] } },
            refusals: {
                field_locked: field.category === 'age',
                relation_end_confirmation_required: endingRelations.length > 0 && !isConfirmed,
            },
            updateModel() {
                member.fields = omitField(member.fields);
                member.cards.forEach((card) => (card.fields = omitField(card.fields)));

                return updateRelations();
            },
        };
    },
};

export const createCard = {
    weight: 2,
    arbitraries: CARD_ARBITRARIES,
    planWrite(_model, { member, ...choices }) {
        const id = randomUUID();
        const { content, body } = createCardContent(member, choices);

        return {
            routeName: 'putCard',
            input: { params: { id }, body },
            updateModel() {
                member.cards.push({ ...content, id, version: 1, preset: false });
            },
        };
    },
};

export const editCard = {
    weight: 7,
    arbitraries: {
        ...CARD_ARBITRARIES,
        cardIndex: indexArbitrary,
        isStale: rareFlagArbitrary,
        isConfirmed: fc.boolean(),
    },
    planWrite(model, { member, cardIndex, isStale, isConfirmed, ...choices }) {
        const card = selectItem(member.cards, cardIndex);
        const { content, body } = createCardContent(member, choices);
        const relations = listRelationsUsingCards(model, member, [card]);
        const { endingRelations, updateRelations } = planCardChange(model, member, relations, () => content);
        const baseVersion = isStale ? card.version - 1 : card.version;
        const endRelationIds = isConfirmed ? listIds(endingRelations) : [];

        return {
            routeName: 'putCard',
            input: { params: { id: card.id }, body: { ...body, baseVersion, endRelationIds } },
            refusals: {
                version_conflict: isStale,
                relation_end_confirmation_required: endingRelations.length > 0 && !isConfirmed,
            },
            updateModel() {
                Object.assign(card, content, { version: card.version + 1 });

                return updateRelations();
            },
        };
    },
};

export const deleteCard = {
    weight: 2,
    arbitraries: { cardIndex: indexArbitrary },
    planWrite(model, { member, cardIndex }) {
        const card = selectItem(member.cards, cardIndex);

        return {
            routeName: 'deleteCard',
            input: { params: { id: card.id } },
            refusals: {
                preset_locked: card.preset,
                card_in_use: listRelationsUsingCards(model, member, [card]).length > 0,
            },
            updateModel() {
                member.cards = member.cards.filter((candidate) => candidate !== card);
            },
        };
    },
};

export const setCriteria = {
    weight: 3,
    arbitraries: {
        requiredCategories: categoryListArbitrary,
        minRating: fc.constantFrom(null, null, null, 2, 3.5),
        minAge: fc.constantFrom(null, null, null, 18, 25),
    },
    planWrite(_model, { member, ...criteria }) {
        return {
            routeName: 'putCriteria',
            input: { body: criteria },
            updateModel() {
                member.criteria = criteria;
            },
        };
    },
};
