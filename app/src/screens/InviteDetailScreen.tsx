import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteDetailContainer } from '../containers/invites/InviteDetailContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function InviteDetailScreen({ route, navigation }: AppScreenProps<'InviteDetail'>): ReactElement {
    const { t } = useTranslation('invites');

    useHeader(t('detail.title'));

    return <InviteDetailContainer code={route.params.code} onClose={() => navigation.goBack()} />;
}
