import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareTrustSummaryContainer } from '../containers/trust/ShareTrustSummaryContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useDiscardGuard } from '../navigation/useDiscardGuard.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ShareTrustSummaryScreen({ route, navigation }: AppScreenProps<'ShareTrustSummary'>): ReactElement {
    const { t } = useTranslation('trust');
    const { setHasUnsavedChanges } = useDiscardGuard();

    useHeader(t('share.title'));

    return (
        <ShareTrustSummaryContainer
            initialLabel={route.params?.recipientLabel}
            onDirtyChange={setHasUnsavedChanges}
            onOpenTrustShare={(trustShareId) => navigation.navigate('TrustShareDetail', { trustShareId })}
        />
    );
}
