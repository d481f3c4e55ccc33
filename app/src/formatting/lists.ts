import { i18n } from '../locales/i18n.ts';

/** Returns "a, b and c", or "a, b and 4 more" when there are more than `maxItemCount` items. */
export function formatList(items: readonly string[], maxItemCount = items.length): string {
    const parts = items.slice(0, maxItemCount);

    if (items.length > maxItemCount) {
        parts.push(i18n.t('list.more', { count: items.length - maxItemCount }));
    }

    const last = parts.pop() ?? '';

    return parts.length === 0 ? last : i18n.t('list.conjunction', { head: parts.join(', '), last });
}

export function joinWithDots(parts: readonly (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
