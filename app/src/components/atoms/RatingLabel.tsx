import type { RatingSummary } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAverage } from '../../formatting/members.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './Row.tsx';

export function RatingLabel({ ratingSummary }: { ratingSummary: RatingSummary }): ReactElement {
    const { t } = useTranslation();

    if (ratingSummary.average === null) {
        return (
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('rating.none')}
            </AppText>
        );
    }

    const average = formatAverage(ratingSummary.average);
    const count = ratingSummary.ratingCount;

    return (
        <Row gap="xs">
            <Icon name="starFilled" color="star" size={14} />
            <AppText variant="bodySmall" color="onSurfaceVariant" aria-label={t('rating.summary', { average, count })}>
                {`${average} (${count})`}
            </AppText>
        </Row>
    );
}
