import { calculateInviteExpiry } from '@ambocard/core';
import { subMinutes } from 'date-fns/subMinutes';
import { calculateReusableExpiry, getLatestReusableExpiry } from '../../../src/containers/invites/reusableExpiry.ts';

const NOW = new Date(2027, 0, 7, 12);

test('expires at the end of the chosen day', () => {
    expect(calculateReusableExpiry(new Date(2027, 0, 9), NOW)).toEqual(new Date(2027, 0, 9, 23, 59, 59, 999));
});

test('gives the last selectable day an expiry that a server with a slower clock accepts', () => {
    const expiry = calculateReusableExpiry(getLatestReusableExpiry(NOW), NOW);

    expect(calculateInviteExpiry('reusable', subMinutes(NOW, 2), expiry.toISOString())).toEqual(expiry);
});
