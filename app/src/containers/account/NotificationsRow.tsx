import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../../services/servicesContext.ts';
import { usePermission } from '../../services/usePermission.ts';

export function NotificationsRow(): ReactElement {
    const { t } = useTranslation('account');
    const { links, push } = useServices();
    const { enablePush, showError } = useRuntime();
    const control = useMemo(
        () => ({ getPermission: push.getPermission, requestPermission: enablePush }),
        [push, enablePush]
    );
    const { permission, requestPermission } = usePermission(control);

    return (
        <SettingsRow
            icon="bell"
            title={t('notifications.title')}
            subtitle={permission === 'granted' ? t('on') : t('notifications.off')}
            onPress={() =>
                (permission === 'granted' || permission === 'blocked'
                    ? links.openSettings()
                    : requestPermission()
                ).catch(showError)
            }
        />
    );
}
