import { INPUT_ERRORS } from '@ambocard/core';
import { en } from '../../src/locales/en/index.ts';
import { selectLanguage } from '../../src/locales/i18n.ts';
import { sv } from '../../src/locales/sv/index.ts';

function listMessages(resource: object, prefix = ''): [key: string, message: string][] {
    return Object.entries(resource).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`)
    );
}

/** Leaves out `count`, which a singular form may spell as a word. */
function getPlaceholdersByKey(resource: object) {
    return Object.fromEntries(
        listMessages(resource).map(([key, message]) => [key, new Set(message.match(/(?<={{)(?!count\b)[\w.]+/g))])
    );
}

test.each(Object.keys(en))('has the same keys and placeholders in English and Swedish %s', (namespace) => {
    expect(getPlaceholdersByKey(sv[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
});

test('has a message for every input error code', () => {
    expect(Object.keys(en.inputErrors)).toEqual(expect.arrayContaining(Object.keys(INPUT_ERRORS)));
});

test('selects the first supported language of the device', () => {
    expect(selectLanguage(['fi-FI', 'sv-FI', 'en-US'])).toBe('sv');
});

test('selects English when no language of the device is supported', () => {
    expect(selectLanguage(['et-EE'])).toBe('en');
});
