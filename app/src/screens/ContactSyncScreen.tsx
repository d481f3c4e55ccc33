import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSyncContainer } from '../containers/contacts/ContactSyncContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ContactSyncScreen({ navigation }: AppScreenProps<'ContactSync'>): ReactElement {
    const { t } = useTranslation('contacts');

    useHeader(t('settings.title'));

    return <ContactSyncContainer onOpenContactLinks={() => navigation.navigate('ContactLinks')} />;
}
