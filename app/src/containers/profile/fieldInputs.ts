import { FIELD_CATEGORIES, type FieldCategory } from '@ambocard/core';
import type { TextInputProps } from 'react-native';

/** The age field comes from the eID. */
type EditableCategory = Exclude<FieldCategory, 'age'>;

export const EDITABLE_CATEGORIES = FIELD_CATEGORIES.filter((category) => category !== 'age');

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill hint of each category's value. */
export const VALUE_INPUT_PROPS: Record<EditableCategory, TextInputProps> = {
    phone: { inputMode: 'tel', autoComplete: 'tel' },
    email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
    address: { autoComplete: 'street-address', autoCapitalize: 'words', autoCorrect: false },
    social: { ...VERBATIM_INPUT, inputMode: 'url', textContentType: 'URL' },
    relationship: { autoComplete: 'off' },
    children: { autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false },
    custom: { autoComplete: 'off' },
};

export function getEditableCategory(category: FieldCategory | undefined): EditableCategory {
    return category === undefined || category === 'age' ? 'phone' : category;
}
