import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import type { RelationSyncStatus } from '../../sync/contacts/relationSyncStatus.ts';
import { ContactAccessBanner } from './ContactAccessBanner.tsx';
import { ContactMatchesBanner } from './ContactMatchesBanner.tsx';
import { ContactSyncFailureBanner } from './ContactSyncFailureBanner.tsx';

interface RelationSyncBannerProps {
    status: RelationSyncStatus;
    contactKey: string | null;
    onOpenContactLinks: () => void;
}

/** The next step for a status that the switch alone does not resolve. */
export function RelationSyncBanner({
    status,
    contactKey,
    onOpenContactLinks,
}: RelationSyncBannerProps): ReactElement | null {
    const { t } = useTranslation('contacts');
    const { contactSync } = useRuntime();

    switch (status) {
        case 'denied':
        case 'blocked':
            return <ContactAccessBanner permission={status} />;
        case 'matched':
            return <ContactMatchesBanner relationCount={1} onOpenContactLinks={onOpenContactLinks} />;
        case 'failed':
            return <ContactSyncFailureBanner />;
        case 'inaccessible':
            return (
                <>
                    <ContactAccessBanner permission="limited" />
                    {contactKey !== null && (
                        <SettingsRow
                            icon="userAdd"
                            title={t('links.create')}
                            subtitle={t('createIfDeleted')}
                            onPress={() => contactSync.applyLinkChoices(new Map([[contactKey, null]]))}
                        />
                    )}
                </>
            );
        default:
            return null;
    }
}
