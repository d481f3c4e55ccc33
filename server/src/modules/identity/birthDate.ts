import { z } from 'zod';

export const BIRTH_DATE_FORMATS = ['YYYY-MM-DD', 'DD.MM.YYYY', 'YYYYMMDDNNNN'] as const;

type BirthDateFormat = (typeof BIRTH_DATE_FORMATS)[number];

const PATTERNS: Record<BirthDateFormat, RegExp> = {
    'YYYY-MM-DD': /^(?<year>\d{4})-(?<month>\d\d)-(?<day>[0-3]\d)$/,
    'DD.MM.YYYY': /^(?<day>[0-3]\d)\.(?<month>\d\d)\.(?<year>\d{4})$/,
    YYYYMMDDNNNN: /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)\d{4}$/,
};

/** A coordination number, the identity number of a non-resident, adds 60 to the day of birth. */
const COORDINATION_DAY_OFFSET = 60;

/** OpenID Connect writes a withheld year as 0000. */
const MIN_BIRTH_YEAR = 1900;

const calendarDateSchema = z.iso.date();

/** Returns the date as YYYY-MM-DD, or undefined when `text` is not a complete date in `format`. */
export function parseBirthDate(text: string, format: BirthDateFormat): string | undefined {
    const parts = PATTERNS[format].exec(text)?.groups;

    if (!parts || Number(parts.year) < MIN_BIRTH_YEAR) {
        return undefined;
    }

    const day = String(Number(parts.day) % COORDINATION_DAY_OFFSET).padStart(2, '0');

    return calendarDateSchema.safeParse(`${parts.year}-${parts.month}-${day}`).data;
}
