import {
    formatBirthDate,
    formatCountdown,
    formatDate,
    formatDuration,
    formatTimeAgo,
    formatTimeLeft,
} from '../../src/formatting/dates.ts';
import { i18n } from '../../src/locales/i18n.ts';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T12:00') }));

afterEach(async () => {
    jest.useRealTimers();
    await i18n.changeLanguage('en');
});

test('omits the current year from a date', () => {
    expect(formatDate('2027-02-06T12:00')).toBe('6 Feb');
});

test('includes any other year in a date', () => {
    expect(formatDate('2028-01-06T12:00')).toBe('6 Jan 2028');
});

test('formats a birth date in the current language', async () => {
    await i18n.changeLanguage('sv');

    expect(formatBirthDate('1992-05-13')).toBe('13 maj 1992');
});

test.each([
    ['2027-01-07T12:05', 'just now'],
    ['2027-01-07T11:58', '2 min ago'],
    ['2027-01-07T08:30', '3 h ago'],
    ['2027-01-03T12:00', '3 Jan'],
])('formats the time since %s as "%s"', (timestamp, expected) => {
    expect(formatTimeAgo(timestamp)).toBe(expected);
});

test.each([
    ['2027-01-07T11:00', '0 min left'],
    ['2027-01-07T12:11:30', '12 min left'],
    ['2027-01-07T15:00', '3 h left'],
    ['2027-01-08T12:00', '1 day left'],
    ['2027-01-14T11:59', '7 days left'],
])('formats the time until %s as "%s"', (deadline, expected) => {
    expect(formatTimeLeft(deadline)).toBe(expected);
});

test('pads the seconds of a countdown', () => {
    expect(formatCountdown(542_000)).toBe('9:02');
});

test('formats a null duration as permanent', () => {
    expect(formatDuration(null)).toBe('permanent');
});
