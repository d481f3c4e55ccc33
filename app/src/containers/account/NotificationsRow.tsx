import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { usePushPermission } from '../../runtime/usePushPermission.ts';
import { useServices } from '../../services/servicesContext.ts';

export function NotificationsRow(): ReactElement {
    const { t } = useTranslation('account');
    const { links } = useServices();
    const { permission, requestPermission } = usePushPermission();

    return (
        <SettingsRow
            icon="bell"
            title={t('notifications.title')}
            subtitle={permission === 'granted' ? t('on') : t('notifications.off')}
            onPress={permission === 'granted' || permission === 'blocked' ? links.openSettings : requestPermission}
        />
    );
}
