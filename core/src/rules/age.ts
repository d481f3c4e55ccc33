import { differenceInYears } from 'date-fns/differenceInYears';

export const MIN_MEMBER_AGE = 13;
export const ADULT_AGE = 18;

export const AGE_BANDS = [
    { name: '13–17', minAge: MIN_MEMBER_AGE },
    { name: '18–24', minAge: ADULT_AGE },
    { name: '25–34', minAge: 25 },
    { name: '35–44', minAge: 35 },
    { name: '45–54', minAge: 45 },
    { name: '55–64', minAge: 55 },
    { name: '65+', minAge: 65 },
] as const;

const [MINOR_AGE_BAND] = AGE_BANDS;

export type AgeBand = (typeof AGE_BANDS)[number]['name'];

/** date-fns compares in local time, where a daylight saving change can skip midnight. */
function getLocalNoon(isoDate: string): Date {
    return new Date(`${isoDate}T12:00:00`);
}

/** Returns whole years in UTC. A `birthDate` (YYYY-MM-DD) of 29 February advances on 1 March. */
export function calculateAge(birthDate: string, now: Date): number {
    return differenceInYears(getLocalNoon(now.toISOString().slice(0, 10)), getLocalNoon(birthDate));
}

export function getAgeBand(age: number): AgeBand {
    const reachedBands = AGE_BANDS.filter((ageBand) => age >= ageBand.minAge);

    return (reachedBands.at(-1) ?? MINOR_AGE_BAND).name;
}

/** Returns whether one of the two age bands is a minor's and the other an adult's. */
export function isAcrossAdultAge(firstBand: AgeBand, secondBand: AgeBand): boolean {
    return (firstBand === MINOR_AGE_BAND.name) !== (secondBand === MINOR_AGE_BAND.name);
}
