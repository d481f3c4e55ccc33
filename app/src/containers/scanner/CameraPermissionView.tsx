import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import type { PermissionState } from '../../services/permission.ts';
import { useServices } from '../../services/servicesContext.ts';

interface CameraPermissionViewProps {
    permission: Exclude<PermissionState, 'granted'>;
    onRequestPermission: () => Promise<unknown>;
}

export function CameraPermissionView({ permission, onRequestPermission }: CameraPermissionViewProps): ReactElement {
    const { t } = useTranslation(['invites', 'common']);
    const { links } = useServices();

    if (permission === 'undetermined') {
        return (
            <OutcomeView illustration="camera" title={t('camera.reasonTitle')} message={t('camera.reasonMessage')}>
                <Button label={t('common:actions.continue')} onPress={onRequestPermission} />
            </OutcomeView>
        );
    }

    return (
        <OutcomeView illustration="denied" title={t('camera.deniedTitle')} message={t('camera.deniedMessage')}>
            {permission === 'blocked' ? (
                <Button label={t('common:actions.openSettings')} onPress={links.openSettings} />
            ) : (
                <Button label={t('camera.allow')} onPress={onRequestPermission} />
            )}
        </OutcomeView>
    );
}
