import type { Card, Field, Profile } from '@ambocard/core';
import type { OutboxItem } from '../outbox/outboxItem.ts';
import { UNCONFIRMED_VERSION } from '../outbox/versionChain.ts';
import { removeRecord, replaceRecord } from '../records.ts';

/** Only a create adds a record: an edit never brings back one that another device deleted. */
function putRecord<Item extends Field | Card>(records: Item[], record: Item, isCreate: boolean): Item[] {
    const isNew = isCreate && !records.some(({ id }) => id === record.id);

    return isNew ? [...records, record] : replaceRecord(records, record);
}

function putField(profile: Profile, { input, createdAt }: OutboxItem<'putField'>): Profile {
    const { baseVersion, ...values } = input.body;
    const field = { id: input.params.id, ...values, version: baseVersion ?? UNCONFIRMED_VERSION, updatedAt: createdAt };

    return { ...profile, fields: putRecord(profile.fields, field, baseVersion === undefined) };
}

function putCard(profile: Profile, { input }: OutboxItem<'putCard'>): Profile {
    const { id } = input.params;
    const { baseVersion, endRelationIds, ...values } = input.body;
    const presetKey = profile.cards.find((card) => card.id === id)?.presetKey ?? null;
    const card = { id, ...values, preset: presetKey !== null, presetKey, version: baseVersion ?? UNCONFIRMED_VERSION };

    return { ...profile, cards: putRecord(profile.cards, card, baseVersion === undefined) };
}

function deleteField(profile: Profile, fieldId: string): Profile {
    return {
        ...profile,
        fields: removeRecord(profile.fields, fieldId),
        cards: profile.cards.map((card) => ({ ...card, fieldIds: card.fieldIds.filter((id) => id !== fieldId) })),
    };
}

/** Returns `profile` as it is expected to be after `item`. A record keeps its baseVersion until the server confirms. */
export function applyProfileWrite(profile: Profile, item: OutboxItem): Profile {
    switch (item.routeName) {
        case 'putField':
            return putField(profile, item);
        case 'deleteField':
            return deleteField(profile, item.input.params.id);
        case 'putCard':
            return putCard(profile, item);
        case 'deleteCard':
            return { ...profile, cards: removeRecord(profile.cards, item.input.params.id) };
        case 'putCriteria':
            return { ...profile, criteria: item.input.body };
        default:
            return profile;
    }
}
