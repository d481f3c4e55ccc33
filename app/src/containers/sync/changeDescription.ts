import { RATING_PARAMETERS, type RouteBody } from '@ambocard/core';
import { formatCardName, formatCardTerms } from '../../formatting/cards.ts';
import { formatCriteria } from '../../formatting/criteria.ts';
import { formatFieldLabel, formatFieldValue } from '../../formatting/fields.ts';
import { formatList, joinWithDots } from '../../formatting/lists.ts';
import { formatMemberName } from '../../formatting/members.ts';
import { i18n } from '../../locales/i18n.ts';
import { getRecordId, type OutboxItem } from '../../sync/outbox/outboxItem.ts';
import type { ProfileView, RelationView } from '../../sync/views.ts';

function formatQueuedCardName(item: OutboxItem<'putCard'>, profile: ProfileView): string {
    const presetKey = profile.cards.find(({ id }) => id === getRecordId(item))?.presetKey ?? null;

    return formatCardName({ name: item.input.body.name, presetKey });
}

/** Returns what `item` does, in the member's words. `relation` is the one that it writes, if any. */
export function formatChangeTitle(item: OutboxItem, profile: ProfileView, relation: RelationView | undefined): string {
    const counterpart = relation?.counterpart ?? item.recipient;
    const name = counterpart ? formatMemberName(counterpart) : i18n.t('sync:changes.unknownPerson');

    switch (item.routeName) {
        case 'putField':
            return i18n.t(`sync:changes.${item.input.body.baseVersion === undefined ? 'addField' : 'editField'}`, {
                name: formatFieldLabel(item.input.body),
            });
        case 'putCard':
            return i18n.t(`sync:changes.${item.input.body.baseVersion === undefined ? 'addCard' : 'editCard'}`, {
                name: formatQueuedCardName(item, profile),
            });
        case 'endRelation':
            return i18n.t(`sync:changes.${relation?.acceptedAt ? 'endRelation' : 'withdrawRequest'}`, { name });
        default:
            return i18n.t(`sync:changes.${item.routeName}`, { name });
    }
}

function formatSettings({ note, contactSyncEnabled }: RouteBody<'updateRelationSettings'>): string {
    return joinWithDots([
        note !== undefined && (note || i18n.t('sync:values.noteRemoved')),
        contactSyncEnabled !== undefined && i18n.t(`sync:values.contactSync${contactSyncEnabled ? 'On' : 'Off'}`),
    ]);
}

function formatCardContent(card: RouteBody<'putCard'>, { fields }: ProfileView): string {
    const labels = fields.filter(({ id }) => card.fieldIds.includes(id)).map(formatFieldLabel);

    return joinWithDots([formatCardTerms(card), formatList(labels)]);
}

function formatSelectedCard(cardId: string, { cards }: ProfileView): string {
    const card = cards.find(({ id }) => id === cardId);

    return card ? i18n.t('sync:values.card', { name: formatCardName(card) }) : '';
}

/** Returns what the member typed or chose for `item`, or an empty string. */
export function formatChangeValue(item: OutboxItem, profile: ProfileView): string {
    const { deletedField, deletedCard } = item;

    switch (item.routeName) {
        case 'putField':
            return formatFieldValue(item.input.body);
        case 'deleteField':
            return deletedField ? joinWithDots([formatFieldLabel(deletedField), formatFieldValue(deletedField)]) : '';
        case 'putCard':
            return formatCardContent(item.input.body, profile);
        case 'deleteCard':
            return deletedCard ? formatCardName(deletedCard) : '';
        case 'putCriteria':
            return formatCriteria(item.input.body);
        case 'createRelation':
        case 'acceptRelation':
        case 'sendCounterOffer':
        case 'changeRelationCard':
            return formatSelectedCard(item.input.body.cardId, profile);
        case 'updateRelationSettings':
            return formatSettings(item.input.body);
        case 'putRating':
            return joinWithDots(
                RATING_PARAMETERS.map((name) => `${i18n.t(`common:ratingParameters.${name}`)} ${item.input.body[name]}`)
            );
        case 'reportCounterpart':
            return item.input.body.reason;
        default:
            return '';
    }
}
