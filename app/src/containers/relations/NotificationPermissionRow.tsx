import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../../services/servicesContext.ts';
import { usePermission } from '../../services/usePermission.ts';

/** Says why notifications help, and asks for the permission. It renders nothing once that is granted. */
export function NotificationPermissionRow(): ReactElement | null {
    const { t } = useTranslation('relations');
    const { push, links } = useServices();
    const { enablePush } = useRuntime();
    const control = useMemo(
        () => ({ getPermission: push.getPermission, requestPermission: enablePush }),
        [push, enablePush]
    );
    const { permission, requestPermission } = usePermission(control);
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
