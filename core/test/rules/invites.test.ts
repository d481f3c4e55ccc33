import { expect, test } from 'vitest';
import { calculateInviteExpiry } from '../../src/index.ts';

const NOW = new Date('2026-03-01T10:00:00Z');

test('a QR invite lasts 10 minutes', () => {
    expect(calculateInviteExpiry('qr', NOW)).toEqual(new Date('2026-03-01T10:10:00Z'));
});

test('a link invite lasts 7 days, whatever expiry is requested', () => {
    expect(calculateInviteExpiry('link', NOW, '2026-03-20T10:00:00Z')).toEqual(new Date('2026-03-08T10:00:00Z'));
});

test('a reusable invite can last exactly 30 days', () => {
    expect(calculateInviteExpiry('reusable', NOW, '2026-03-31T10:00:00Z')).toEqual(new Date('2026-03-31T10:00:00Z'));
});

test.each([
    ['is missing', undefined],
    ['is in the past', '2026-03-01T09:59:59Z'],
    ['is more than 30 days ahead', '2026-03-31T10:00:01Z'],
])('a reusable invite is refused when its expiry %s', (_description, requestedExpiry) => {
    expect(calculateInviteExpiry('reusable', NOW, requestedExpiry)).toBeNull();
});
