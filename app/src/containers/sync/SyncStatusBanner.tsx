import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useOutbox, useSyncStatus } from '../../store/hooks.ts';
import { UnreadableChangesBanner } from './UnreadableChangesBanner.tsx';

interface SyncStatusBannerProps {
    onOpenPendingChanges: () => void;
}

/** Says why the screen may differ from the server. A write that is sent without trouble shows no banner. */
export function SyncStatusBanner({ onOpenPendingChanges }: SyncStatusBannerProps): ReactElement | null {
    const { t } = useTranslation(['sync', 'common']);
    const { refresh } = useRuntime();
    const { isOnline, hasRefreshFailed, hasSendFailed } = useSyncStatus();
    const { items, notices, unreadableIds } = useOutbox();

    const reviewAction = { label: t('banner.review'), onPress: onOpenPendingChanges };
    const retryAction = isOnline ? { label: t('common:actions.retry'), onPress: refresh } : undefined;
    const waitingMessage = items.length > 0 ? t('banner.waiting', { count: items.length }) : undefined;

    if (unreadableIds.length > 0) {
        return <UnreadableChangesBanner itemIds={unreadableIds} />;
    }

    if (notices.length > 0) {
        const title = t('banner.rejected', { count: notices.length });

        return <Banner tone="error" title={title} message={waitingMessage} action={reviewAction} />;
    }

    if (isOnline && !hasRefreshFailed && !hasSendFailed) {
        return null;
    }

    return (
        <Banner
            tone="warning"
            icon="offline"
            title={t(isOnline ? 'banner.unreachable' : 'banner.offline')}
            message={waitingMessage ?? t('banner.cached')}
            action={items.length > 0 ? reviewAction : retryAction}
        />
    );
}
