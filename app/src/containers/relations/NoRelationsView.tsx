import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useSyncStatus } from '../../store/hooks.ts';

interface NoRelationsViewProps {
    onOpenOwnCode: () => void;
    onOpenNearby: () => void;
}

export function NoRelationsView({ onOpenOwnCode, onOpenNearby }: NoRelationsViewProps): ReactElement {
    const { t } = useTranslation(['relations', 'common', 'errors']);
    const { refresh } = useRuntime();
    const { hasLoadedRelations, hasRefreshFailed, isOnline } = useSyncStatus();

    if (hasLoadedRelations) {
        return (
            <OutcomeView illustration="empty" title={t('empty.title')} message={t('empty.message')}>
                <Button icon="qrCode" label={t('add.showCode')} onPress={onOpenOwnCode} />
                <Button icon="nearby" variant="outlined" label={t('empty.openNearby')} onPress={onOpenNearby} />
            </OutcomeView>
        );
    }

    if (isOnline && !hasRefreshFailed) {
        return <LoadingView />;
    }

    return (
        <OutcomeView illustration="offline" title={t('notLoaded')} message={t('errors:network.message')}>
            <Button label={t('common:actions.retry')} onPress={refresh} />
        </OutcomeView>
    );
}
