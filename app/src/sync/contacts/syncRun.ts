import type { Relation } from '@ambocard/core';
import type { StoreApi } from 'zustand/vanilla';
import { canAccessContacts } from '../../services/contacts/addressBook.ts';
import type { Services } from '../../services/services.ts';
import type { ContactSyncState } from '../../store/contactSyncStore.ts';
import type { EnqueueWrite } from '../outbox/outboxItem.ts';
import { addPendingLinks, listContactKeys, listOutdatedKeys } from './contactLink.ts';
import { readFlag, readLinks, writeFlag, writeLinks } from './contactSyncStorage.ts';
import { reconcileContacts } from './reconciler.ts';
import type { ReconciliationInput } from './reconciliation.ts';
import { createSyncTargets } from './syncTargets.ts';

export interface SyncDependencies {
    services: Pick<Services, 'addressBook' | 'appState' | 'keyValueStorage'>;
    enqueueWrite: EnqueueWrite;
    store: StoreApi<ContactSyncState>;
}

export interface SyncRequest extends Pick<ReconciliationInput, 'country' | 'choices' | 'isScanRequired'> {
    relations: readonly Relation[];
}

/** Reads the permission, which the user can change at any time, and on the first call the stored state. */
export async function loadState({ services, store }: SyncDependencies): Promise<void> {
    const { addressBook, keyValueStorage } = services;

    if (store.getState().permission === null) {
        store.setState({
            isEnabled: !(await readFlag(keyValueStorage, 'isDisabled')),
            links: await readLinks(keyValueStorage),
        });
    }

    store.setState({ permission: await addressBook.getPermission() });
}

/** Runs the reconciler if it has work and permission, and stores its result. */
export async function runSync(
    { services, enqueueWrite, store }: SyncDependencies,
    request: SyncRequest
): Promise<void> {
    const { addressBook, keyValueStorage } = services;
    const { permission, isEnabled, links, matches } = store.getState();

    if (!canAccessContacts(permission)) {
        store.setState({ matches: new Map(), hasFailed: false });

        return;
    }

    const targets = createSyncTargets(request.relations, isEnabled);
    // An incomplete run may have changed any contact without storing its link.
    const isRecovery = await readFlag(keyValueStorage, 'isRunIncomplete');
    const outdatedKeys = new Set(isRecovery ? listContactKeys(targets, links) : listOutdatedKeys(targets, links));
    const hasHiddenContact = [...links.values()].some((link) => link.status === 'inaccessible');
    // A phone with sync off must not keep removing what the member's other phone writes to the same contacts account.
    const isIdle = !isEnabled && outdatedKeys.size === 0 && !hasHiddenContact;
    const isScanRequired = isRecovery || (request.isScanRequired && !isIdle);

    if (!isScanRequired && outdatedKeys.size === 0) {
        return;
    }

    const initialLinks = addPendingLinks(targets, links);

    await writeFlag(keyValueStorage, 'isRunIncomplete', true);
    await writeLinks(keyValueStorage, initialLinks, links);
    store.setState({ links: initialLinks });

    const result = await reconcileContacts({
        addressBook,
        hasLimitedAccess: permission === 'limited',
        country: request.country,
        choices: request.choices,
        targets,
        links: initialLinks,
        outdatedKeys,
        isScanRequired,
        disableSync: (id) =>
            enqueueWrite('updateRelationSettings', { params: { id }, body: { contactSyncEnabled: false } }),
    });
    const hasFailed = result.failures.length > 0;

    await writeLinks(keyValueStorage, result.links, initialLinks);
    store.setState({ links: result.links, matches: result.matches ?? matches, hasFailed });
    await writeFlag(keyValueStorage, 'isRunIncomplete', hasFailed);
}
