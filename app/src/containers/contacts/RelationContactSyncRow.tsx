import type { Relation } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { SwitchRow } from '../../components/molecules/SwitchRow.tsx';
import { canAccessContacts } from '../../services/contacts/addressBook.ts';
import { getRelationSyncStatus } from '../../sync/contacts/relationSyncStatus.ts';
import { RelationSyncBanner } from './RelationSyncBanner.tsx';
import { useContactSyncActions } from './useContactSyncActions.ts';
import { useContactSyncState } from './useContactSyncState.ts';

interface RelationContactSyncRowProps {
    relation: Relation;
    onOpenContactLinks: () => void;
}

export function RelationContactSyncRow({ relation, onOpenContactLinks }: RelationContactSyncRowProps): ReactElement {
    const { t } = useTranslation('contacts');
    const confirm = useConfirm();
    const state = useContactSyncState();
    const { requestAccess, setGloballyEnabled, setRelationEnabled } = useContactSyncActions();
    const status = getRelationSyncStatus(state, relation);
    const hasAccess = canAccessContacts(state.permission);

    async function enableSync(): Promise<void> {
        if (!state.isEnabled) {
            if (!(await confirm(t('enableDialog', { returnObjects: true })))) {
                return;
            }

            await setGloballyEnabled(true);
        }

        if (!relation.contactSyncEnabled) {
            await setRelationEnabled(relation.id, true);
        }

        if (!hasAccess) {
            await requestAccess();
        }
    }

    return (
        <>
            <SwitchRow
                icon="sync"
                title={t('syncToContacts')}
                subtitle={t(`status.${status}`)}
                value={state.isEnabled && hasAccess && relation.contactSyncEnabled}
                onValueChange={(isEnabled) => (isEnabled ? enableSync() : setRelationEnabled(relation.id, false))}
            />
            <RelationSyncBanner
                status={status}
                contactKey={relation.counterpart.contactKey}
                onOpenContactLinks={onOpenContactLinks}
            />
        </>
    );
}
