import * as fc from 'fast-check';
import { indexArbitrary, selectItem, selectMatchingItem, selectorArbitrary } from '../arbitraries.ts';
import { POSITIONS } from '../positions.ts';
import { DAY_MS, findVisibilityPeriod, MINUTE_MS } from '../state.ts';

const INVITE_LIFETIMES_MS = { qr: 10 * MINUTE_MS, link: 7 * DAY_MS, reusable: 20 * DAY_MS };

function closeVisibilityPeriod(model, member) {
    const period = findVisibilityPeriod(model, member);

    if (period) {
        period.isClosed = true;
    }
}

export const createInvite = {
    weight: 7,
    arbitraries: { kind: fc.constantFrom('reusable', 'link', 'qr') },
    planWrite(model, { member, kind }) {
        const lifetimeMs = INVITE_LIFETIMES_MS[kind];
        const requestedExpiry = kind === 'reusable' ? new Date(Date.now() + lifetimeMs) : undefined;

        return {
            routeName: 'createInvite',
            input: { body: { kind, expiresAt: requestedExpiry } },
            updateModel({ code }) {
                const createdAt = model.now;

                model.invites.push({ owner: member, code, kind, createdAt, expiresAt: createdAt + lifetimeMs });
            },
        };
    },
};

export const revokeInvite = {
    weight: 1,
    arbitraries: { inviteIndex: indexArbitrary },
    selectTarget(model, { inviteIndex }) {
        const invites = model.invites.filter(({ owner }) => !owner.isDeleted);
        const invite = selectItem(invites, inviteIndex);

        return invite && { invite, member: invite.owner };
    },
    planWrite(_model, { invite }) {
        return {
            routeName: 'revokeInvite',
            input: { params: { code: invite.code } },
            updateModel() {
                invite.isClosed = true;
            },
        };
    },
};

export const startVisibility = {
    weight: 7,
    planWrite(model, { member }) {
        return {
            routeName: 'startNearbyVisibility',
            updateModel() {
                closeVisibilityPeriod(model, member);
                model.visibilityPeriods.push({ owner: member, expiresAt: model.now + 15 * MINUTE_MS });
            },
        };
    },
};

export const endVisibility = {
    weight: 1,
    planWrite(model, { member }) {
        return { routeName: 'endNearbyVisibility', updateModel: () => closeVisibilityPeriod(model, member) };
    },
};

export const sendPing = {
    weight: 14,
    arbitraries: { selector: selectorArbitrary, position: fc.constantFrom(...POSITIONS) },
    // The minimum interval between pings runs on real time, so a second ping waits for a time shift.
    selectTarget(model, { selector }) {
        const pingedPeriods = model.visibilityPeriods.filter(({ pingedAt }) => pingedAt > model.now - MINUTE_MS);
        const members = model.members.filter((member) => !pingedPeriods.some(({ owner }) => owner === member));
        const member = selectMatchingItem(members, (candidate) => findVisibilityPeriod(model, candidate), selector);

        return member && { member };
    },
    planWrite(model, { member, position }) {
        const period = findVisibilityPeriod(model, member);

        return {
            routeName: 'sendNearbyPing',
            input: { body: { lat: position.lat, lng: position.lng } },
            refusals: { nearby_not_visible: !period },
            updateModel() {
                Object.assign(period, { position, pingedAt: model.now });
            },
        };
    },
};
