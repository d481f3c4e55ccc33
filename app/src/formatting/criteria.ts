import type { Criteria } from '@ambocard/core';
import { i18n } from '../locales/i18n.ts';
import { formatCategoryList } from './fields.ts';
import { joinWithDots } from './lists.ts';
import { formatAverage } from './members.ts';

export function formatCriteria({ requiredCategories, minRating, minAge }: Criteria): string {
    const summary = joinWithDots([
        requiredCategories.length > 0 &&
            i18n.t('criteria:summary.categories', { categories: formatCategoryList(requiredCategories) }),
        minRating !== null && i18n.t('criteria:summary.minRating', { minRating: formatAverage(minRating) }),
        minAge !== null && i18n.t('criteria:summary.minAge', { minAge }),
    ]);

    return summary || i18n.t('criteria:summary.none');
}
