import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { usePushPermission } from '../../runtime/usePushPermission.ts';
import { useServices } from '../../services/servicesContext.ts';

/** Says why notifications help, and asks for the permission. It renders nothing once that is granted. */
export function NotificationPermissionRow(): ReactElement | null {
    const { t } = useTranslation('relations');
    const { links } = useServices();
    const { permission, requestPermission } = usePushPermission();
    const isBlocked = permission === 'blocked';

    if (permission === null || permission === 'granted') {
        return null;
    }

    return (
        <SettingsRow
            icon="bell"
            title={t(isBlocked ? 'notifications.openSettings' : 'notifications.enable')}
            subtitle={t('notifications.reason')}
            onPress={isBlocked ? links.openSettings : requestPermission}
        />
    );
}
