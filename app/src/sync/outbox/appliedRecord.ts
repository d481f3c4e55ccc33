import type { Card, Field, Profile } from '@ambocard/core';
import type { OutboxItem } from './outboxItem.ts';
import { getCreatedVersion } from './versionChain.ts';

function isFieldWrittenBy(field: Field, item: OutboxItem<'putField'>): boolean {
    const { params, body } = item.input;

    return (
        field.id === params.id &&
        field.version === getCreatedVersion(item) &&
        field.label === body.label &&
        field.value === body.value
    );
}

function isCardWrittenBy(card: Card, item: OutboxItem<'putCard'>): boolean {
    const { params, body } = item.input;

    return (
        card.id === params.id &&
        card.version === getCreatedVersion(item) &&
        card.name === body.name &&
        card.purpose === body.purpose &&
        card.durationDays === body.durationDays &&
        [...card.fieldIds].sort().join() === [...body.fieldIds].sort().join()
    );
}

/** Returns the field or card of `profile` that has exactly the version and content that `item` writes. */
export function findAppliedRecord(profile: Profile, item: OutboxItem): Field | Card | undefined {
    switch (item.routeName) {
        case 'putField':
            return profile.fields.find((field) => isFieldWrittenBy(field, item));
        case 'putCard':
            return profile.cards.find((card) => isCardWrittenBy(card, item));
        default:
            return undefined;
    }
}
