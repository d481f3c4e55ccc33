import { randomUUID } from 'node:crypto';
import { calculateInviteExpiry, NEARBY, type RouteResponse } from '@ambocard/core';
import { addMinutes } from 'date-fns/addMinutes';
import { buildInvite, buildTrustShare } from './sampleCodes.ts';
import { buildCard } from './sampleProfile.ts';
import { buildCounterpart, buildRecipientPreview, getTimeAfterDays } from './sampleRelations.ts';
import { StubApiError, upsertRecord, type StubAccount, type StubHandlers } from './stubAccount.ts';

export function createCredentials(account: StubAccount): RouteResponse<'createSession'> {
    return { token: randomUUID(), memberId: account.profile.member.id };
}

function createProfileHandlers(account: StubAccount): StubHandlers {
    return {
        getProfile: () => account.profile,
        exportAccount: () => ({
            ...account.profile,
            exportedAt: new Date().toISOString(),
            relations: [],
            sessions: [],
            invites: [],
            trustShares: [],
            blocks: [],
            reports: [],
        }),
        putField({ params, body: { baseVersion = 0, ...values } }) {
            const field = { ...params, ...values, version: baseVersion + 1, updatedAt: new Date().toISOString() };
            account.profile = { ...account.profile, fields: upsertRecord(account.profile.fields, field) };

            return field;
        },
        deleteField({ params }) {
            const { fields, cards } = account.profile;

            account.profile = {
                ...account.profile,
                fields: fields.filter(({ id }) => id !== params.id),
                cards: cards.map((card) => ({ ...card, fieldIds: card.fieldIds.filter((id) => id !== params.id) })),
            };
        },
        putCard({ params, body: { baseVersion = 0, endRelationIds, ...values } }) {
            const existingCard = account.profile.cards.find(({ id }) => id === params.id);
            const card = buildCard({ ...existingCard, ...params, ...values, version: baseVersion + 1 });
            account.profile = { ...account.profile, cards: upsertRecord(account.profile.cards, card) };

            return card;
        },
        deleteCard({ params }) {
            account.profile = { ...account.profile, cards: account.profile.cards.filter(({ id }) => id !== params.id) };
        },
        putCriteria({ body }) {
            account.profile = { ...account.profile, criteria: body };

            return body;
        },
    };
}

function createCodeHandlers(account: StubAccount): StubHandlers {
    return {
        listInvites: () => ({ invites: account.invites }),
        previewInvite: () => buildRecipientPreview(),
        previewCounterpart: () => buildRecipientPreview(),
        createInvite({ body }) {
            const expiry = calculateInviteExpiry(body.kind, new Date(), body.expiresAt);

            if (expiry === null) {
                throw new StubApiError('invalid_input');
            }

            const invite = buildInvite({ kind: body.kind, expiresAt: expiry.toISOString() });
            account.invites = [invite, ...account.invites];

            return invite;
        },
        revokeInvite({ params }) {
            account.invites = account.invites.filter(({ code }) => code !== params.code);
        },
        listTrustShares: () => ({ trustShares: account.trustShares }),
        getTrustSummary: () => ({ ...buildTrustShare(), ...buildCounterpart(), ageBand: '35–44', country: 'SE' }),
        createTrustShare({ body: { durationHours, recipientLabel } }) {
            const expiresAt = getTimeAfterDays(durationHours / 24);
            const trustShare = buildTrustShare({ recipientLabel: recipientLabel || null, expiresAt });
            account.trustShares = [trustShare, ...account.trustShares];

            return trustShare;
        },
        revokeTrustShare({ params }) {
            account.trustShares = account.trustShares.filter(({ id }) => id !== params.id);
        },
    };
}

/** Returns handlers that read and store `account`, apart from its relations. */
export function createAccountHandlers(account: StubAccount): StubHandlers {
    const { createdAt } = account.profile.member;
    const session = { id: randomUUID(), deviceName: 'iPhone 17', createdAt, lastUsedAt: createdAt, isCurrent: true };

    return {
        ...createProfileHandlers(account),
        ...createCodeHandlers(account),
        listEidCountries: () => ({
            countries: [
                { country: 'SE', eidName: 'BankID', browserMode: 'webview', appSwitchPrefixes: ['bankid:'] },
                { country: 'DK', eidName: 'MitID', browserMode: 'system', appSwitchPrefixes: [] },
            ],
        }),
        createSession: () => createCredentials(account),
        listSessions: () => ({ sessions: [session] }),
        listBlocks: () => ({ blocks: [] }),
        startNearbyVisibility: () => ({ visibleUntil: addMinutes(new Date(), NEARBY.visibilityMinutes).toISOString() }),
        listNearbyMembers: () => ({ members: [] }),
    };
}
