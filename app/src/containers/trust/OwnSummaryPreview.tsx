import { calculateAge, getAgeBand } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useProfile } from '../../store/hooks.ts';
import { useOwnRatingSummary } from '../ratings/useOwnRatingSummary.ts';
import { TrustSummaryCard } from './TrustSummaryCard.tsx';

/** The member's own summary, in the card that the viewer uses. */
export function OwnSummaryPreview({ recipientLabel }: { recipientLabel: string | null }): ReactElement {
    const { t } = useTranslation('trust');
    const { firstName, country, birthDate } = useProfile().member;
    const ratingSummary = useOwnRatingSummary();
    const ageBand = getAgeBand(calculateAge(birthDate, getServerDate()));

    return (
        <>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('share.preview')}
            </AppText>
            <TrustSummaryCard summary={{ firstName, country, ageBand, ratingSummary, recipientLabel }} />
        </>
    );
}
