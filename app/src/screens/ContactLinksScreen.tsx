import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactLinksContainer } from '../containers/contacts/ContactLinksContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ContactLinksScreen({ navigation }: AppScreenProps<'ContactLinks'>): ReactElement {
    const { t } = useTranslation('contacts');

    useHeader(t('links.title'));

    return <ContactLinksContainer onDone={() => navigation.goBack()} />;
}
