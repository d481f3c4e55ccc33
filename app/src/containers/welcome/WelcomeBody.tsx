import { MIN_MEMBER_AGE } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import type { VerificationResult } from '../../services/verification/idVerifier.ts';
import { useSession } from '../../store/hooks.ts';
import { WelcomeIntroduction } from './WelcomeIntroduction.tsx';

/** Whether a verification can start. `unavailable` means that the server fails or has no eID configured. */
export type Availability = 'available' | 'offline' | 'unavailable';

interface WelcomeBodyProps {
    availability: Availability;
    lastResult: VerificationResult | null;
}

export function WelcomeBody({ availability, lastResult }: WelcomeBodyProps): ReactElement {
    const { t } = useTranslation('welcome');
    const { hasExpired } = useSession();

    if (availability !== 'available') {
        return (
            <OutcomeView
                illustration={availability}
                title={t(`${availability}.title`)}
                message={t(`${availability}.message`)}
            />
        );
    }

    if (lastResult?.status === 'failed') {
        return (
            <OutcomeView
                illustration="denied"
                title={t('notCompleted')}
                message={t(`failures.${lastResult.failure}`, { minAge: MIN_MEMBER_AGE })}
            />
        );
    }

    return (
        <>
            {hasExpired && <Banner tone="warning" title={t('signedOut.title')} message={t('signedOut.message')} />}
            {lastResult?.status === 'pending' && (
                <Banner tone="primary" title={t('pending.title')} message={t('pending.message')} />
            )}
            <WelcomeIntroduction />
        </>
    );
}
