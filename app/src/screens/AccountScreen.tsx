import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountContainer } from '../containers/account/AccountContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function AccountScreen({ navigation }: AppScreenProps<'Account'>): ReactElement {
    const { t } = useTranslation('account');

    useHeader(t('title'));

    return (
        <AccountContainer
            onOpenContactSync={() => navigation.navigate('ContactSync')}
            onOpenDevices={() => navigation.navigate('Devices')}
            onOpenBlockedMembers={() => navigation.navigate('BlockedMembers')}
            onOpenDeleteAccount={() => navigation.navigate('DeleteAccount')}
        />
    );
}
