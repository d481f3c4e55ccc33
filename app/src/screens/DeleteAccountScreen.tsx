import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountContainer } from '../containers/account/DeleteAccountContainer.tsx';
import { useHeader } from '../navigation/useHeader.tsx';

export function DeleteAccountScreen(): ReactElement {
    const { t } = useTranslation('account');

    useHeader(t('deletion.title'));

    return <DeleteAccountContainer />;
}
