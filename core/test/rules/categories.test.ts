import { expect, test } from 'vitest';
import { FIELD_CATEGORIES, findMissingCategories, isContactCategory, listCategories } from '../../src/index.ts';

test('isContactCategory excludes the personal details', () => {
    expect(FIELD_CATEGORIES.filter(isContactCategory)).toEqual(['phone', 'email', 'address', 'social']);
});

test('listCategories lists a repeated category once', () => {
    expect(listCategories([{ category: 'phone' }, { category: 'phone' }])).toEqual(['phone']);
});

test('listCategories uses the display order', () => {
    expect(listCategories([{ category: 'custom' }, { category: 'email' }])).toEqual(['email', 'custom']);
});

test('findMissingCategories returns the required categories that are not supplied', () => {
    expect(findMissingCategories(['phone', 'email'], ['email', 'social'])).toEqual(['phone']);
});
