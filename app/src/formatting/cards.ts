import { type Card, PRESETS, type Purpose } from '@ambocard/core';
import { i18n } from '../locales/i18n.ts';
import { formatDuration } from './dates.ts';
import { joinWithDots } from './lists.ts';

/** Translates the name of a preset, unless the member has renamed it. */
export function formatCardName({ name, presetKey }: Pick<Card, 'name' | 'presetKey'>): string {
    return presetKey !== null && name === PRESETS[presetKey].name ? i18n.t(`presets.${presetKey}`) : name;
}

export function formatPurpose(purpose: Purpose): string {
    return i18n.t(`purposes.${purpose}`);
}

export function formatCardTerms({ purpose, durationDays }: Pick<Card, 'purpose' | 'durationDays'>): string {
    return joinWithDots([formatPurpose(purpose), formatDuration(durationDays)]);
}

export function formatCardUsage(relationCount: number): string {
    return relationCount === 0 ? i18n.t('cards:usage.none') : i18n.t('cards:usage.relations', { count: relationCount });
}
