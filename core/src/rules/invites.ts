import { addMinutes } from 'date-fns/addMinutes';
import type { InviteKind } from '../contract/invites.ts';
import { addFullDays } from './expiry.ts';

const QR_INVITE_LIFETIME_MINUTES = 10;
export const LINK_INVITE_LIFETIME_DAYS = 7;
export const MAX_REUSABLE_INVITE_LIFETIME_DAYS = 30;

/** Returns when a new invite expires, or null when a reusable one has no `requestedExpiry` in the allowed range. */
export function calculateInviteExpiry(kind: InviteKind, now: Date, requestedExpiry?: string): Date | null {
    if (kind === 'qr') {
        return addMinutes(now, QR_INVITE_LIFETIME_MINUTES);
    }

    if (kind === 'link') {
        return addFullDays(now, LINK_INVITE_LIFETIME_DAYS);
    }

    const expiry = new Date(requestedExpiry ?? now);

    return expiry > now && expiry <= addFullDays(now, MAX_REUSABLE_INVITE_LIFETIME_DAYS) ? expiry : null;
}
