import { LANGUAGES, type Language } from '@ambocard/core';
import type { FastifyRequest } from 'fastify';
import { createInstance, type TFunction } from 'i18next';
import englishDocuments from './locales/en/documents.json' with { type: 'json' };
import englishPages from './locales/en/pages.json' with { type: 'json' };
import swedishDocuments from './locales/sv/documents.json' with { type: 'json' };
import swedishPages from './locales/sv/pages.json' with { type: 'json' };

const DEFAULT_LANGUAGE: Language = 'en';

const englishTexts = { ...englishPages, ...englishDocuments };
const swedishTexts: typeof englishTexts = { ...swedishPages, ...swedishDocuments };

const i18n = createInstance();

await i18n.init({
    resources: { en: { translation: englishTexts }, sv: { translation: swedishTexts } },
    // The templates escape all output.
    interpolation: { escapeValue: false },
});

interface Localization {
    language: Language;
    t: TFunction;
    formatAverage: (average: number) => string;
    formatCountry: (countryCode: string) => string | undefined;
    formatDateTime: (timestamp: string) => string;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', sv: 'sv-SE' };

/** A page without a script cannot know the visitor's time zone, so it names the one that it uses. */
const DATE_TIME_FORMAT: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
    timeZoneName: 'short',
};

/** Returns the templates' text and formatting functions, in the language that Accept-Language prefers. */
export function createLocalization(request: FastifyRequest): Localization {
    const language = (request.language([...LANGUAGES]) as Language | false) || DEFAULT_LANGUAGE;
    const locale = LOCALES[language];

    return {
        language,
        t: i18n.getFixedT(language),
        formatAverage: (average) => average.toLocaleString(locale, { minimumFractionDigits: 1 }),
        formatCountry: (countryCode) => new Intl.DisplayNames(locale, { type: 'region' }).of(countryCode),
        formatDateTime: (timestamp) => new Date(timestamp).toLocaleString(locale, DATE_TIME_FORMAT),
    };
}
