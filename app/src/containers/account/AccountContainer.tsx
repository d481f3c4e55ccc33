import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/atoms/Icon.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { usePublicPage } from '../../runtime/usePublicPage.ts';
import { canAccessContacts } from '../../services/contacts/addressBook.ts';
import { useContactSyncState } from '../contacts/useContactSyncState.ts';
import { ExportDataRow } from './ExportDataRow.tsx';
import { NotificationsRow } from './NotificationsRow.tsx';
import { SignOutRow } from './SignOutRow.tsx';

interface AccountContainerProps {
    onOpenContactSync: () => void;
    onOpenDevices: () => void;
    onOpenBlockedMembers: () => void;
    onOpenDeleteAccount: () => void;
}

export function AccountContainer({
    onOpenContactSync,
    onOpenDevices,
    onOpenBlockedMembers,
    onOpenDeleteAccount,
}: AccountContainerProps): ReactElement {
    const { t } = useTranslation(['account', 'contacts']);
    const openPage = usePublicPage();
    const { isEnabled, permission } = useContactSyncState();
    const externalIcon = <Icon name="openExternal" size={20} />;

    return (
        <ScreenFrame>
            <SectionHeader title={t('sections.phone')} />
            <SettingsRow
                icon="contacts"
                title={t('contacts:settings.title')}
                subtitle={isEnabled && canAccessContacts(permission) ? t('on') : t('off')}
                onPress={onOpenContactSync}
            />
            <NotificationsRow />
            <SectionHeader title={t('sections.privacy')} />
            <SettingsRow icon="block" title={t('blocked.title')} onPress={onOpenBlockedMembers} />
            <ExportDataRow />
            <SettingsRow
                icon="privacy"
                title={t('privacyPolicy')}
                trailing={externalIcon}
                onPress={() => openPage('/privacy')}
            />
            <SettingsRow icon="note" title={t('terms')} trailing={externalIcon} onPress={() => openPage('/terms')} />
            <SectionHeader title={t('sections.access')} />
            <SettingsRow
                icon="device"
                title={t('devices.title')}
                subtitle={t('devices.summary')}
                onPress={onOpenDevices}
            />
            <SignOutRow />
            <SettingsRow icon="delete" title={t('deletion.title')} destructive onPress={onOpenDeleteAccount} />
        </ScreenFrame>
    );
}
