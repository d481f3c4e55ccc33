import { getName, registerLocale } from 'i18n-iso-countries';
import englishCountryNames from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import swedishCountryNames from 'i18n-iso-countries/langs/sv.json' with { type: 'json' };
import { getLanguage, i18n } from '../locales/i18n.ts';
import { formatList } from './lists.ts';

const MAX_LISTED_NAME_COUNT = 5;

// Hermes has no Intl.DisplayNames.
registerLocale(englishCountryNames);
registerLocale(swedishCountryNames);

interface NamedMember {
    firstName: string | null;
    legalName?: string | null;
    isDeleted?: boolean;
}

export function formatFirstName({ firstName, isDeleted }: NamedMember): string {
    return isDeleted ? i18n.t('member.deleted') : (firstName ?? i18n.t('member.verified'));
}

/** Returns the fullest name that the viewer may see. */
export function formatMemberName(member: NamedMember): string {
    return member.legalName ?? formatFirstName(member);
}

export function formatCounterpartNames(relations: readonly { counterpart: NamedMember }[]): string {
    const names = relations.map((relation) => formatMemberName(relation.counterpart));

    return formatList(names, MAX_LISTED_NAME_COUNT);
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
    const [firstInitial = '', ...otherInitials] = name.split(' ').flatMap(([initial]) => initial ?? []);

    return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

export function formatAgeBand(ageBand: string): string {
    return i18n.t('ageBand', { ageBand });
}

export function formatAverage(average: number): string {
    return average.toLocaleString(getLanguage(), { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

export function formatCountry(countryCode: string): string {
    return getName(countryCode, getLanguage()) ?? countryCode;
}
