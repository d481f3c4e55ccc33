import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { IconList } from '../../components/molecules/IconList.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SwitchRow } from '../../components/molecules/SwitchRow.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { canAccessContacts } from '../../services/contacts/addressBook.ts';
import { ContactAccessBanner } from './ContactAccessBanner.tsx';
import { ContactMatchesBanner } from './ContactMatchesBanner.tsx';
import { ContactSyncFailureBanner } from './ContactSyncFailureBanner.tsx';
import { DeletedContactsBanner } from './DeletedContactsBanner.tsx';
import { useContactSyncActions } from './useContactSyncActions.ts';
import { useContactSyncState, useRelationsWithSyncStatus } from './useContactSyncState.ts';

export function ContactSyncContainer({ onOpenContactLinks }: { onOpenContactLinks: () => void }): ReactElement {
    const { t } = useTranslation('contacts');
    const { contactSync } = useRuntime();
    const { permission, isEnabled, hasFailed } = useContactSyncState();
    const matchedRelations = useRelationsWithSyncStatus('matched');

    useEffect(() => void contactSync.scanContacts(), [contactSync]);

    if (permission === null) {
        return <ScreenFrame>{hasFailed ? <ContactSyncFailureBanner /> : <LoadingView />}</ScreenFrame>;
    }

    return (
        <ScreenFrame onRefresh={contactSync.scanContacts}>
            <GlobalSyncSwitch />
            {isEnabled && permission !== 'granted' && <ContactAccessBanner permission={permission} />}
            {hasFailed && <ContactSyncFailureBanner />}
            <ContactMatchesBanner relationCount={matchedRelations.length} onOpenContactLinks={onOpenContactLinks} />
            <DeletedContactsBanner />
            <SectionHeader title={t('settings.rules.title')} />
            <IconList
                items={[
                    { icon: 'sync', text: t('settings.rules.updates') },
                    { icon: 'lock', text: t('settings.rules.ownership') },
                    { icon: 'userRemove', text: t('settings.rules.ending') },
                    { icon: 'privacy', text: t('settings.rules.storage') },
                ]}
            />
        </ScreenFrame>
    );
}

function GlobalSyncSwitch(): ReactElement {
    const { t } = useTranslation('contacts');
    const confirm = useConfirm();
    const { permission, isEnabled } = useContactSyncState();
    const { requestAccess, setGloballyEnabled } = useContactSyncActions();
    const syncedCount = useRelationsWithSyncStatus('linked').length;
    const hasAccess = canAccessContacts(permission);
    const isSyncing = isEnabled && hasAccess;

    async function enableSync(): Promise<void> {
        await setGloballyEnabled(true);

        if (!hasAccess) {
            await requestAccess();
        }
    }

    async function disableSync(): Promise<void> {
        if (await confirm({ ...t('disableDialog', { returnObjects: true }), destructive: true })) {
            await setGloballyEnabled(false);
        }
    }

    return (
        <SwitchRow
            icon="sync"
            title={t('settings.switch')}
            subtitle={isSyncing ? t('settings.syncedCount', { count: syncedCount }) : t('status.disabled')}
            value={isSyncing}
            onValueChange={isSyncing ? disableSync : enableSync}
        />
    );
}
