import { describe, expect, test } from 'vitest';
import { getPresetKeys, shouldPreselectCard } from '../../src/index.ts';

test('an adult gets all three presets', () => {
    expect(getPresetKeys(18)).toEqual(['business', 'social', 'dating']);
});

test('a minor gets no Dating preset', () => {
    expect(getPresetKeys(17)).toEqual(['business', 'social']);
});

describe('shouldPreselectCard', () => {
    const unusedPreset = { presetKey: 'business', categories: ['email'], isInOpenRelation: false };

    test('selects an unused preset that lacks one of its categories', () => {
        expect(shouldPreselectCard(unusedPreset, 'phone')).toBe(true);
    });

    test.each([
        ['a custom card', { presetKey: null }],
        ['a preset that does not list the category', { presetKey: 'dating' }],
        ['a preset that already has a field of the category', { categories: ['phone'] }],
        ['a preset that is in a relation', { isInOpenRelation: true }],
    ])('skips %s', (_description, overrides) => {
        expect(shouldPreselectCard({ ...unusedPreset, ...overrides }, 'phone')).toBe(false);
    });
});
