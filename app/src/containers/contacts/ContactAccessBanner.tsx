import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { canPromptForContacts, type ContactsPermission } from '../../services/contacts/addressBook.ts';
import { useContactSyncActions } from './useContactSyncActions.ts';

export function ContactAccessBanner({
    permission,
}: {
    permission: Exclude<ContactsPermission, 'granted'>;
}): ReactElement {
    const { t } = useTranslation(['contacts', 'common']);
    const { requestAccess } = useContactSyncActions();
    const textKey = permission === 'blocked' ? 'denied' : permission;
    const label = canPromptForContacts(permission) ? t('access.allow') : t('common:actions.openSettings');

    return (
        <Banner
            tone="neutral"
            icon="contacts"
            title={t(`access.${textKey}.title`)}
            message={t(`access.${textKey}.message`)}
            action={{ label, onPress: requestAccess }}
        />
    );
}
