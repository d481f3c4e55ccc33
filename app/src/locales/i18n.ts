// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { type Language, LANGUAGES } from '@ambocard/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en/index.ts';
import { sv } from './sv/index.ts';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

const DEFAULT_LANGUAGE: Language = 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: { en, sv },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
});

/** Returns the first supported language among BCP 47 `languageTags`, which are in order of preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
    const matches = languageTags.flatMap((tag) => LANGUAGES.filter((language) => language === tag.split('-')[0]));

    return matches[0] ?? DEFAULT_LANGUAGE;
}

export function getLanguage(): Language {
    return selectLanguage([i18n.language]);
}
