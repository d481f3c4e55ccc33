import type { Counterpart, Relation } from '@ambocard/core';
import { i18n } from '../locales/i18n.ts';
import { formatDate } from './dates.ts';
import { formatMemberName } from './members.ts';

export function formatExpiry(expiresAt: string | null): string {
    return expiresAt === null
        ? i18n.t('duration.permanent')
        : i18n.t('relations:until', { date: formatDate(expiresAt) });
}

/** Returns how and when a closed relation ended, as in "Expired 3 Jan". */
export function formatClosure({ status, acceptedAt, endedAt, createdAt }: Relation): string {
    const date = formatDate(endedAt ?? createdAt);

    if (status === 'declined') {
        return i18n.t('relations:closure.declined', { date });
    }

    if (status === 'expired') {
        return i18n.t(acceptedAt === null ? 'relations:closure.lapsed' : 'relations:closure.expired', { date });
    }

    return i18n.t(acceptedAt === null ? 'relations:closure.closed' : 'relations:closure.ended', { date });
}

/** Returns the name to use in a sentence: the first name, or else the fullest one that the viewer may see. */
export function formatShortName(counterpart: Counterpart): string {
    return counterpart.firstName ?? formatMemberName(counterpart);
}
