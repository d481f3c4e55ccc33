import { MIN_RATING_COUNT, RATING_DELAY_HOURS } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { Icon } from '../../components/atoms/Icon.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { RatingBars } from '../../components/molecules/RatingBars.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatAverage } from '../../formatting/members.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { useOwnRatingSummary } from './useOwnRatingSummary.ts';

function OverallAverage({ average, ratingCount }: { average: number; ratingCount: number }): ReactElement {
    const { t } = useTranslation('ratings');

    return (
        <Column align="center">
            <Row>
                <Icon name="starFilled" color="star" />
                <AppText variant="display">{formatAverage(average)}</AppText>
            </Row>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('own.raterCount', { count: ratingCount })}
            </AppText>
        </Column>
    );
}

export function MyRatingsContainer({ onShareTrustSummary }: { onShareTrustSummary: () => void }): ReactElement {
    const { t } = useTranslation(['ratings', 'trust']);
    const { refresh } = useRuntime();
    const isOnline = useIsOnline();
    const ratingSummary = useOwnRatingSummary();
    const { average, ratingCount } = ratingSummary;

    return (
        <ScreenFrame
            footer={<Button icon="share" label={t('trust:share.title')} onPress={onShareTrustSummary} />}
            onRefresh={refresh}
        >
            {!isOnline && <InfoBox icon="offline">{t('own.offline')}</InfoBox>}
            {average === null ? (
                <OutcomeView
                    illustration="empty"
                    title={t('own.emptyTitle')}
                    message={t('own.emptyMessage', { hours: RATING_DELAY_HOURS })}
                />
            ) : (
                <>
                    <OutlinedCard>
                        <OverallAverage average={average} ratingCount={ratingCount} />
                        <RatingBars ratingSummary={ratingSummary} />
                    </OutlinedCard>
                    <InfoBox icon="eye">{t('own.visibility')}</InfoBox>
                </>
            )}
            {ratingCount < MIN_RATING_COUNT && (
                <InfoBox icon="filter">{t('own.unrated', { minCount: MIN_RATING_COUNT })}</InfoBox>
            )}
        </ScreenFrame>
    );
}
