import type { Member, Relation } from '@ambocard/core';
import { createLogger, getErrorName } from '../../runtime/logger.ts';
import { createContactSyncStore } from '../../store/contactSyncStore.ts';
import { coalesceCalls } from '../concurrency.ts';
import { hasContact } from './contactLink.ts';
import { readFlag, writeFlag, writeLinks } from './contactSyncStorage.ts';
import type { LinkChoices } from './reconciliation.ts';
import { loadState, runSync, type SyncDependencies, type SyncRequest } from './syncRun.ts';

const log = createLogger('contacts');

type SyncSource = Pick<SyncRequest, 'country' | 'relations'>;

/** Without relations no phone numbers are matched, so no country is needed. */
const SIGNED_OUT_SOURCE: SyncSource = { country: '', relations: [] };

/** A failed run does not reject: it sets `hasFailed` in the store, and the next run repeats its work. */
export interface ContactSync {
    store: SyncDependencies['store'];
    /** `relations` must be complete: the entries of a missing relation are removed. */
    reconcile: (member: Pick<Member, 'country'>, relations: readonly Relation[]) => Promise<void>;
    /** Checks every contact, and not only those whose relation has changed. */
    scanContacts: () => Promise<void>;
    requestPermission: () => Promise<void>;
    setEnabled: (isEnabled: boolean) => Promise<void>;
    applyLinkChoices: (choices: LinkChoices) => Promise<void>;
    /** Removes every written value. Rejects while one may remain, and then retries on each return to the foreground. */
    clearContacts: () => Promise<void>;
}

export function createContactSync({ services, enqueueWrite }: Omit<SyncDependencies, 'store'>): ContactSync {
    const { addressBook, appState, keyValueStorage } = services;
    const store = createContactSyncStore();
    const dependencies = { services, enqueueWrite, store };
    let source: SyncSource | null = null;
    let choices: LinkChoices = new Map();
    let isScanRequired = appState.isForeground();

    const requestRun = coalesceCalls(async () => {
        try {
            const isFirstRun = store.getState().permission === null;

            await loadState(dependencies);
            // Without links, only a scan finds what an earlier installation has written.
            isScanRequired ||= isFirstRun && store.getState().links.size === 0;

            if (source) {
                const request = { ...source, choices, isScanRequired };

                choices = new Map();
                isScanRequired = false;
                await runSync(dependencies, request);
            }
        } catch (error) {
            log('Contact sync failed: %s', getErrorName(error));
            isScanRequired = true;
            store.setState({ hasFailed: true });
        }
    });

    function scanContacts(): Promise<void> {
        isScanRequired = true;

        return requestRun();
    }

    async function clearContacts(): Promise<void> {
        source = SIGNED_OUT_SOURCE;
        await scanContacts();

        const { links, hasFailed } = store.getState();

        if (hasFailed || [...links.values()].some(hasContact) || (await readFlag(keyValueStorage, 'isRunIncomplete'))) {
            throw new Error(`Contact entries may remain with permission=${store.getState().permission}`);
        }

        source = null;
        await writeLinks(keyValueStorage, new Map(), links);
        store.setState({ links: new Map() });
    }

    // The user edits contacts and changes the permission while the app is in the background.
    appState.subscribe((isForeground) => isForeground && void scanContacts());

    return {
        store,
        scanContacts,
        clearContacts,
        reconcile({ country }, relations) {
            source = { country, relations };

            return requestRun();
        },
        async requestPermission() {
            await addressBook.requestPermission();
            await scanContacts();
        },
        async setEnabled(isEnabled) {
            await writeFlag(keyValueStorage, 'isDisabled', !isEnabled);
            store.setState({ isEnabled });
            await scanContacts();
        },
        applyLinkChoices(newChoices) {
            choices = new Map([...choices, ...newChoices]);

            return scanContacts();
        },
    };
}
