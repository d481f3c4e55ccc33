import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';

export function UnreadableChangesBanner({ itemIds }: { itemIds: string[] }): ReactElement {
    const { t } = useTranslation('sync');
    const { discardItem } = useRuntime();

    return (
        <Banner
            tone="error"
            title={t('banner.rejected', { count: itemIds.length })}
            message={t('banner.unreadable')}
            action={{
                label: t('pendingChanges.dismiss'),
                onPress: () => Promise.all(itemIds.map(discardItem)),
            }}
        />
    );
}
