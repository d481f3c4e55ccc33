import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { formatList } from '../../formatting/lists.ts';
import { formatMemberName } from '../../formatting/members.ts';
import { useContactSyncActions } from './useContactSyncActions.ts';
import { useRelationsWithSyncStatus } from './useContactSyncState.ts';

const MAX_NAME_COUNT = 3;

/** Removing a contacts account from the phone deletes many contacts at once, so one action restores them all. */
export function DeletedContactsBanner(): ReactElement | null {
    const { t } = useTranslation('contacts');
    const { setRelationEnabled } = useContactSyncActions();
    const relations = useRelationsWithSyncStatus('deleted');
    const names = relations.map((relation) => formatMemberName(relation.counterpart));

    async function restoreContacts(): Promise<void> {
        for (const relation of relations) {
            if (!(await setRelationEnabled(relation.id, true))) {
                return;
            }
        }
    }

    if (relations.length === 0) {
        return null;
    }

    return (
        <Banner
            tone="neutral"
            title={t('deleted.title', { count: relations.length })}
            message={t('deleted.message', { names: formatList(names, MAX_NAME_COUNT) })}
            action={{ label: t('deleted.restore'), onPress: restoreContacts }}
        />
    );
}
