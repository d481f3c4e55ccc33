import { expect, onTestFinished, test, vi } from 'vitest';
import {
    addFullDays,
    calculateExpiry,
    canRequestAgain,
    getOfferedExpiries,
    getRelationDeadline,
    hasCounterpartOfferedMoreTime,
    isOpenStatus,
} from '../../src/index.ts';

const EARLIER = '2026-03-08T10:00:00Z';
const LATER = '2026-03-31T10:00:00Z';

test('isOpenStatus holds only for pending and active relations', () => {
    expect(['pending', 'active', 'declined', 'ended', 'expired'].filter(isOpenStatus)).toEqual(['pending', 'active']);
});

test('addFullDays adds 24 hours across a change to summer time', () => {
    vi.stubEnv('TZ', 'Europe/Stockholm');
    onTestFinished(() => vi.unstubAllEnvs());

    expect(addFullDays('2026-03-28T12:00:00Z', 1)).toEqual(new Date('2026-03-29T12:00:00Z'));
});

test.each([
    ['uses the shorter duration', [30, 7], new Date(EARLIER)],
    ['uses the temporary card when the other is permanent', [null, 30], new Date(LATER)],
    ['is null for two permanent cards', [null, null], null],
])('calculateExpiry %s', (_description, durations, expected) => {
    const cards = durations.map((durationDays) => ({ durationDays }));

    expect(calculateExpiry(new Date('2026-03-01T10:00:00Z'), cards)).toEqual(expected);
});

test.each([
    ['is lapsesAt while pending', 'pending', EARLIER],
    ['is expiresAt while active', 'active', LATER],
    ['is null once ended', 'ended', null],
])('getRelationDeadline %s', (_description, status, expected) => {
    expect(getRelationDeadline({ status, lapsesAt: EARLIER, expiresAt: LATER })).toBe(expected);
});

test.each([
    ['outgoing', { own: EARLIER, counterpart: LATER }],
    ['incoming', { own: LATER, counterpart: EARLIER }],
])('getOfferedExpiries assigns the sides of an %s relation', (direction, expected) => {
    expect(getOfferedExpiries({ direction, requesterExpiresAt: EARLIER, recipientExpiresAt: LATER })).toEqual(expected);
});

test.each([
    ['is true for a later expiry', { recipientExpiresAt: LATER }, true],
    ['is true for a permanent offer', { recipientExpiresAt: null }, true],
    ['is false for the same expiry', { recipientExpiresAt: EARLIER }, false],
    ['is false for a permanent relation', { requesterExpiresAt: null, recipientExpiresAt: null }, false],
    ['is false for an ended relation', { status: 'ended', recipientExpiresAt: LATER }, false],
])('hasCounterpartOfferedMoreTime %s', (_description, overrides, expected) => {
    const relation = { status: 'active', direction: 'outgoing', requesterExpiresAt: EARLIER, ...overrides };

    expect(hasCounterpartOfferedMoreTime(relation)).toBe(expected);
});

test.each([
    ['allows a relation that expired after being active', { status: 'expired', acceptedAt: EARLIER }, true],
    ['refuses a lapsed request', { status: 'expired', acceptedAt: null }, false],
    ['refuses an ended relation', { status: 'ended', acceptedAt: EARLIER }, false],
])('canRequestAgain %s', (_description, relation, expected) => {
    expect(canRequestAgain(relation)).toBe(expected);
});
