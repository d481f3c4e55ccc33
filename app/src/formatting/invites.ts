import type { Invite } from '@ambocard/core';
import { i18n } from '../locales/i18n.ts';
import { formatDateTime } from './dates.ts';

export function formatInviteTerms({ kind, expiresAt }: Invite): string {
    const usage = kind === 'reusable' ? 'reusable' : 'singleUse';

    return i18n.t(`invites:terms.${usage}`, { deadline: formatDateTime(expiresAt) });
}
