import type { Card, PresetKey } from '../contract/cards.ts';
import { ADULT_AGE } from './age.ts';
import type { FieldCategory } from './categories.ts';

interface Preset extends Pick<Card, 'name' | 'purpose' | 'durationDays'> {
    categories: FieldCategory[];
}

export const PRESETS: Record<PresetKey, Preset> = {
    business: { name: 'Business', purpose: 'business', durationDays: null, categories: ['phone', 'email'] },
    social: { name: 'Social', purpose: 'personal', durationDays: 7, categories: ['phone', 'social'] },
    dating: { name: 'Dating', purpose: 'personal', durationDays: 7, categories: ['age', 'relationship', 'social'] },
};

export function getPresetKeys(age: number): PresetKey[] {
    return age >= ADULT_AGE ? ['business', 'social', 'dating'] : ['business', 'social'];
}

interface CardUsage {
    presetKey: PresetKey | null;
    categories: readonly FieldCategory[];
    isInOpenRelation: boolean;
}

/** Returns whether the field form prechecks "Add to" for a card. A default never widens an existing grant. */
export function shouldPreselectCard(card: CardUsage, category: FieldCategory): boolean {
    return (
        card.presetKey !== null &&
        PRESETS[card.presetKey].categories.includes(category) &&
        !card.categories.includes(category) &&
        !card.isInOpenRelation
    );
}
