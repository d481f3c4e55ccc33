export const FIELD_CATEGORIES = [
    'phone',
    'email',
    'address',
    'social',
    'age',
    'relationship',
    'children',
    'custom',
] as const;

/** The categories through which a member can be reached. */
const CONTACT_CATEGORIES = ['phone', 'email', 'address', 'social'] as const;

export type FieldCategory = (typeof FIELD_CATEGORIES)[number];
export type ContactCategory = (typeof CONTACT_CATEGORIES)[number];

export function isContactCategory(category: FieldCategory): category is ContactCategory {
    return CONTACT_CATEGORIES.some((contactCategory) => contactCategory === category);
}

/** Returns the distinct categories in display order. */
export function sortCategories(categories: readonly FieldCategory[]): FieldCategory[] {
    return FIELD_CATEGORIES.filter((category) => categories.includes(category));
}

/** Returns the distinct categories of fields, or of the entries of an offer. */
export function listCategories(items: readonly { category: FieldCategory }[]): FieldCategory[] {
    return sortCategories(items.map((item) => item.category));
}

export function findMissingCategories(
    required: readonly FieldCategory[],
    supplied: readonly FieldCategory[]
): FieldCategory[] {
    return required.filter((category) => !supplied.includes(category));
}
