import type { TrustSummary } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Avatar } from '../../components/atoms/Avatar.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Tag } from '../../components/atoms/Tag.tsx';
import { VerifiedBadge } from '../../components/atoms/VerifiedBadge.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { RatingBars } from '../../components/molecules/RatingBars.tsx';
import { joinWithDots } from '../../formatting/lists.ts';
import { formatAgeBand, formatAverage, formatCountry, formatFirstName } from '../../formatting/members.ts';

export function TrustSummaryCard({
    summary,
}: {
    summary: Omit<TrustSummary, 'createdAt' | 'expiresAt'>;
}): ReactElement {
    const { t } = useTranslation('trust');
    const { firstName, country, ageBand, ratingSummary, recipientLabel } = summary;

    return (
        <OutlinedCard>
            <Row gap="md">
                <Avatar name={firstName} size={56} />
                <Column grow>
                    <Row gap="xs" wrap>
                        <AppText role="heading" variant="title">
                            {formatFirstName(summary)}
                        </AppText>
                        <VerifiedBadge />
                    </Row>
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {joinWithDots([formatCountry(country), formatAgeBand(ageBand)])}
                    </AppText>
                </Column>
                {ratingSummary.average !== null && (
                    <Column align="flex-end">
                        <AppText variant="display">{formatAverage(ratingSummary.average)}</AppText>
                        <AppText variant="caption" color="onSurfaceVariant">
                            {t('summary.ratingCount', { count: ratingSummary.ratingCount })}
                        </AppText>
                    </Column>
                )}
            </Row>
            {ratingSummary.average === null ? (
                <AppText variant="bodySmall" color="onSurfaceVariant">
                    {t('summary.noRatings')}
                </AppText>
            ) : (
                <RatingBars ratingSummary={ratingSummary} />
            )}
            {recipientLabel ? (
                <Row>
                    <Tag label={t('summary.madeFor', { label: recipientLabel })} />
                </Row>
            ) : null}
        </OutlinedCard>
    );
}
