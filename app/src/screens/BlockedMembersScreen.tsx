import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockedMembersContainer } from '../containers/account/BlockedMembersContainer.tsx';
import { useHeader } from '../navigation/useHeader.tsx';

export function BlockedMembersScreen(): ReactElement {
    const { t } = useTranslation('account');

    useHeader(t('blocked.title'));

    return <BlockedMembersContainer />;
}
