import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage, i18n } from '../locales/i18n.ts';
import { getServerDate } from '../runtime/serverClock.ts';

const DATE_LOCALES = { en: enGB, sv };

type Timestamp = Date | string;

function formatLocalized(timestamp: Timestamp, pattern: string): string {
    return format(timestamp, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

export function formatDate(timestamp: Timestamp): string {
    return formatLocalized(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDateTime(timestamp: Timestamp): string {
    return `${formatDate(timestamp)}, ${formatLocalized(timestamp, 'p')}`;
}

export function formatBirthDate(birthDate: string): string {
    // parseISO reads YYYY-MM-DD as local midnight. The Date constructor reads it as UTC, which can shift the day.
    return formatLocalized(parseISO(birthDate), 'd MMMM yyyy');
}

export function formatTimeAgo(timestamp: Timestamp, now = getServerDate()): string {
    const minuteCount = differenceInMinutes(now, timestamp);
    const hourCount = differenceInHours(now, timestamp);

    if (minuteCount < 1) {
        return i18n.t('time.justNow');
    }

    if (hourCount < 1) {
        return i18n.t('time.minutesAgo', { count: minuteCount });
    }

    return hourCount < 24 ? i18n.t('time.hoursAgo', { count: hourCount }) : formatDate(timestamp);
}

export function formatTimeLeft(deadline: Timestamp, now = getServerDate()): string {
    const minuteCount = Math.max(0, differenceInMinutes(deadline, now, { roundingMethod: 'ceil' }));
    const hourCount = Math.round(minuteCount / 60);

    if (minuteCount < 60) {
        return i18n.t('time.minutesLeft', { count: minuteCount });
    }

    if (hourCount < 24) {
        return i18n.t('time.hoursLeft', { count: hourCount });
    }

    return i18n.t('time.daysLeft', { count: Math.round(hourCount / 24) });
}

/** Returns minutes and seconds, as in "9:12". */
export function formatCountdown(remainingMs: number): string {
    const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));

    return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function formatDuration(durationDays: number | null): string {
    return durationDays === null ? i18n.t('duration.permanent') : i18n.t('duration.days', { count: durationDays });
}
