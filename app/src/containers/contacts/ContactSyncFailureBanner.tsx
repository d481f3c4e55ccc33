import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';

export function ContactSyncFailureBanner(): ReactElement {
    const { t } = useTranslation(['contacts', 'common']);
    const { contactSync } = useRuntime();

    return (
        <Banner
            tone="warning"
            title={t('failure.title')}
            message={t('failure.message')}
            action={{ label: t('common:actions.retry'), onPress: contactSync.scanContacts }}
        />
    );
}
