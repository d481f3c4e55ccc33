import { MIN_RATING_COUNT, type Criteria } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { CheckboxRow } from '../../components/molecules/CheckboxRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { formatCategoryList } from '../../formatting/fields.ts';
import { formatList } from '../../formatting/lists.ts';
import { formatAverage } from '../../formatting/members.ts';
import { useProfile } from '../../store/hooks.ts';

interface CriteriaOverrideProps {
    unmetCriteria: (keyof Criteria)[];
    isOverridden: boolean;
    onOverriddenChange: (isOverridden: boolean) => void;
}

export function CriteriaOverride({
    unmetCriteria,
    isOverridden,
    onOverriddenChange,
}: CriteriaOverrideProps): ReactElement | null {
    const { t } = useTranslation('requests');
    const { requiredCategories, minRating, minAge } = useProfile().criteria;
    const values = {
        categories: formatCategoryList(requiredCategories),
        minRating: minRating && formatAverage(minRating),
        ratingCount: MIN_RATING_COUNT,
        minAge,
    };
    const requirements = formatList(unmetCriteria.map((criterion) => t(`criteria.${criterion}`, values)));

    if (unmetCriteria.length === 0) {
        return null;
    }

    return (
        <>
            <Banner tone="warning" title={t('criteria.title')} message={t('criteria.message', { requirements })} />
            <RowGroup>
                <CheckboxRow
                    title={t('criteria.override')}
                    checked={isOverridden}
                    onCheckedChange={onOverriddenChange}
                />
            </RowGroup>
        </>
    );
}
