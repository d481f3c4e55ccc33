import { type Field, FIELD_CATEGORIES, type FieldCategory } from '@ambocard/core';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { IconName } from '../assets/icons.ts';
import { i18n } from '../locales/i18n.ts';
import { formatList } from './lists.ts';

const CATEGORY_ICONS: Record<FieldCategory, IconName> = {
    phone: 'phone',
    email: 'email',
    address: 'address',
    social: 'link',
    age: 'age',
    relationship: 'heart',
    children: 'children',
    custom: 'custom',
};

export function getCategoryIcon(category: FieldCategory): IconName {
    return CATEGORY_ICONS[category];
}

export function formatCategory(category: FieldCategory): string {
    return i18n.t(`categories.${category}`);
}

/** Returns a phrase for use inside a sentence, such as "a phone number and an address". */
export function formatCategoryList(categories: readonly FieldCategory[]): string {
    return formatList(categories.map((category) => i18n.t(`categoryPhrases.${category}`)));
}

export function formatFieldLabel({ category, label }: Pick<Field, 'category' | 'label'>): string {
    return label || formatCategory(category);
}

export function formatFieldValue({ category, value }: Pick<Field, 'category' | 'value'>): string {
    switch (category) {
        case 'phone':
            return parsePhoneNumberFromString(value)?.formatInternational() ?? value;
        case 'social':
            return value.replace(/^https:\/\//, '');
        default:
            return value;
    }
}

/** Returns the fields in display order: by category, and as given within one. */
export function sortFields<Item extends Pick<Field, 'category'>>(fields: readonly Item[]): Item[] {
    return FIELD_CATEGORIES.flatMap((category) => fields.filter((field) => field.category === category));
}
