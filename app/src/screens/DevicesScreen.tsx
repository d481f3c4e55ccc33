import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DevicesContainer } from '../containers/account/DevicesContainer.tsx';
import { useHeader } from '../navigation/useHeader.tsx';

export function DevicesScreen(): ReactElement {
    const { t } = useTranslation('account');

    useHeader(t('devices.title'));

    return <DevicesContainer />;
}
