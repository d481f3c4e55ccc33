import { addFullDays, MAX_REUSABLE_INVITE_LIFETIME_DAYS } from '@ambocard/core';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';

/** The server applies the limit by its own clock, which the app only estimates. */
const CLOCK_SKEW_MINUTES = 5;

export function getLatestReusableExpiry(now: Date): Date {
    return subMinutes(addFullDays(now, MAX_REUSABLE_INVITE_LIFETIME_DAYS), CLOCK_SKEW_MINUTES);
}

/** Returns the end of `lastDay` in local time, or the latest allowed expiry when that is earlier. */
export function calculateReusableExpiry(lastDay: Date, now: Date): Date {
    return min([endOfDay(lastDay), getLatestReusableExpiry(now)]);
}
