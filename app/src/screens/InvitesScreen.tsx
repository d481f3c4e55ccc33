import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitesContainer } from '../containers/invites/InvitesContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function InvitesScreen({ navigation }: AppScreenProps<'Invites'>): ReactElement {
    const { t } = useTranslation('invites');

    useHeader(t('list.title'));

    return <InvitesContainer onOpenInvite={(code) => navigation.navigate('InviteDetail', { code })} />;
}
