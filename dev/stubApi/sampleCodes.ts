import { randomBytes, randomUUID } from 'node:crypto';
import { buildCodeUrl, generateCode, LINK_INVITE_LIFETIME_DAYS, type Invite, type TrustShare } from '@ambocard/core';
import { getTimeAfterDays } from './sampleRelations.ts';

const PUBLIC_URL = 'https://ambocard.example';

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
    const code = overrides.code ?? generateCode('invite', randomBytes);

    return {
        code,
        kind: 'link',
        url: buildCodeUrl('invite', PUBLIC_URL, code),
        createdAt: new Date().toISOString(),
        expiresAt: getTimeAfterDays(LINK_INVITE_LIFETIME_DAYS),
        ...overrides,
    };
}

export function buildTrustShare(overrides: Partial<TrustShare> = {}): TrustShare {
    const code = overrides.code ?? generateCode('trust', randomBytes);

    return {
        id: randomUUID(),
        code,
        url: buildCodeUrl('trust', PUBLIC_URL, code),
        recipientLabel: null,
        createdAt: new Date().toISOString(),
        expiresAt: getTimeAfterDays(1),
        ...overrides,
    };
}
