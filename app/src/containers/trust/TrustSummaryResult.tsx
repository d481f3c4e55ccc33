import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, NetworkError } from '../../api/errors.ts';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { IconList } from '../../components/molecules/IconList.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { formatError } from '../../formatting/errors.ts';
import { useApiQuery } from '../../runtime/useApiQuery.ts';
import { TrustSummaryCard } from './TrustSummaryCard.tsx';

interface LookupFailureProps {
    error: Error;
    onRetry: () => Promise<void>;
    onEditCode: () => void;
}

function LookupFailure({ error, onRetry, onEditCode }: LookupFailureProps): ReactElement {
    const { t } = useTranslation(['trust', 'common']);
    const isOffline = error instanceof NetworkError;

    if (hasErrorCode(error, 'trust_summary_unavailable')) {
        return (
            <OutcomeView illustration="unavailable" title={formatError(error)} message={t('viewer.unavailable')}>
                <Button label={t('viewer.editCode')} onPress={onEditCode} />
            </OutcomeView>
        );
    }

    return (
        <OutcomeView
            illustration={isOffline ? 'offline' : 'unavailable'}
            title={t(isOffline ? 'viewer.offline' : 'viewer.failed')}
            message={formatError(error)}
        >
            <Button label={t('common:actions.retry')} onPress={onRetry} />
        </OutcomeView>
    );
}

interface TrustSummaryResultProps {
    code: string;
    onEditCode: () => void;
    onCheckAnotherCode: () => void;
}

export function TrustSummaryResult({ code, onEditCode, onCheckAnotherCode }: TrustSummaryResultProps): ReactElement {
    const { t } = useTranslation('trust');
    const { data: summary, error, reload } = useApiQuery('getTrustSummary', { params: { code } });

    // An error also hides a loaded summary, which may have been revoked since.
    if (error || !summary) {
        return (
            <ScreenFrame>
                {error ? <LookupFailure error={error} onRetry={reload} onEditCode={onEditCode} /> : <LoadingView />}
            </ScreenFrame>
        );
    }

    return (
        <ScreenFrame
            footer={<Button variant="outlined" label={t('viewer.another')} onPress={onCheckAnotherCode} />}
            onRefresh={reload}
        >
            <TrustSummaryCard summary={summary} />
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('viewer.validity', {
                    createdAt: formatDateTime(summary.createdAt),
                    expiresAt: formatDateTime(summary.expiresAt),
                })}
            </AppText>
            <SectionHeader title={t('guide.title')} />
            <IconList
                items={[
                    { icon: 'verified', text: t('guide.identity') },
                    { icon: 'star', text: t('guide.ratings') },
                    { icon: 'link', text: t(summary.recipientLabel ? 'guide.checkLabel' : 'guide.askForLabel') },
                ]}
            />
        </ScreenFrame>
    );
}
