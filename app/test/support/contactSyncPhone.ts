import type { Field, Relation } from '@ambocard/core';
import { createFakeAddressBook } from '@ambocard/dev/fakes/fakeAddressBook.ts';
import { createFakeAppState } from '@ambocard/dev/fakes/fakeAppState.ts';
import { createFakeKeyValueStorage } from '@ambocard/dev/fakes/fakeKeyValueStorage.ts';
import { createContactSync } from '../../src/sync/contacts/contactSync.ts';
import { getRelationSyncStatus } from '../../src/sync/contacts/relationSyncStatus.ts';
import { buildClosure, buildRelation } from './factories.ts';

const CONTACT_READS = ['listContacts', 'getContact', 'getNote'];
const CONTACT_WRITES = ['createContact', 'addEntry', 'updateEntry', 'deleteEntry', 'setNote'];
const STORAGE_WRITES = ['setItems', 'removeItems'];

/** Returns a copy of `service` that calls `beforeCall` ahead of each method in `methodNames`. */
function interceptCalls(service, methodNames, beforeCall) {
    const methods = methodNames.map((name) => [
        name,
        async (...parameters) => {
            beforeCall(name);

            return service[name](...parameters);
        },
    ]);

    return { ...service, ...Object.fromEntries(methods) };
}

function createGrantedAddressBook() {
    const addressBook = createFakeAddressBook();
    addressBook.setPermission('granted');

    return addressBook;
}

/** Runs contact sync alone. `phone.relations` stands for the server and the outbox, and survives a reinstall. */
export function createPhone(addressBook = createGrantedAddressBook()) {
    const storage = new Map();
    const calls: string[] = [];
    let appProcess;

    function launchApp({ isForeground = true } = {}) {
        const appState = createFakeAppState();
        const launched = { appState, remainingWriteCount: Infinity };

        function countWrite() {
            if (launched.remainingWriteCount-- <= 0) {
                throw new Error('The app process was killed');
            }
        }

        async function enqueueWrite(routeName, { params, body }) {
            countWrite();
            phone.relations = phone.relations.map((other) => (other.id === params.id ? { ...other, ...body } : other));
        }

        const recorded = interceptCalls(addressBook, [...CONTACT_READS, ...CONTACT_WRITES], (name) => calls.push(name));
        const services = {
            appState,
            addressBook: interceptCalls(recorded, CONTACT_WRITES, countWrite),
            keyValueStorage: interceptCalls(createFakeKeyValueStorage(storage), STORAGE_WRITES, countWrite),
        };

        appState.setForeground(isForeground);
        appProcess = launched;
        phone.contactSync = createContactSync({ services, enqueueWrite });
    }

    const phone = {
        addressBook,
        storage,
        relations: [] as Relation[],
        /** Reconciles again when the run has itself changed a relation, as the runtime does. */
        async syncRelations(relations = phone.relations) {
            phone.relations = relations;
            await phone.contactSync.reconcile({ country: 'SE' }, relations);

            if (phone.relations !== relations) {
                await phone.syncRelations();
            }
        },
        async returnToApp() {
            appProcess.appState.setForeground(false);
            appProcess.appState.setForeground(true);
            await phone.syncRelations();
        },
        /** Kills the process at the write that follows the next `writeCount` writes. */
        crashAfterWrites(writeCount: number) {
            appProcess.remainingWriteCount = writeCount;
        },
        restartApp(options?: { isForeground: boolean }) {
            phone.crashAfterWrites(0);
            launchApp(options);
        },
        reinstallApp() {
            storage.clear();
            phone.restartApp();
        },
        /** Resolves to the names of the address book methods that `action` called. */
        async recordCalls(action: () => Promise<unknown>) {
            calls.length = 0;
            await action();

            return {
                reads: calls.filter((name) => CONTACT_READS.includes(name)),
                writes: calls.filter((name) => CONTACT_WRITES.includes(name)),
            };
        },
        chooseContact: (relation: Relation, contactId: string | null) =>
            phone.contactSync.applyLinkChoices(new Map([[relation.counterpart.contactKey, contactId]])),
        getStatus: (index = 0) => getRelationSyncStatus(phone.contactSync.store.getState(), phone.relations[index]),
        getContact: (index = 0) => addressBook.getContacts()[index],
        getValues: () => listValues(addressBook.getContacts()),
    };

    launchApp();

    return phone;
}

/** Returns a phone whose one contact, Erik Berg, has the shared number +46707654321. */
export async function createSyncedPhone(overrides: Partial<Relation> = {}) {
    const phone = createPhone();
    const relation = buildRelation(overrides);
    await phone.syncRelations([relation]);

    return { phone, relation };
}

export function isMarkerUrl(value: string) {
    return value.startsWith('ambocard://contact/');
}

/** Returns each contact's values, without its marker. */
export function listValues(contacts) {
    return contacts.map(({ entries }) => entries.map(({ value }) => value).filter((value) => !isMarkerUrl(value)));
}

export function changeFirstField(relation: Relation, changes: Partial<Field>): Relation {
    const [field, ...otherFields] = relation.fields;

    return { ...relation, fields: [{ ...field, ...changes, version: field.version + 1 }, ...otherFields] };
}

export function endRelation(relation: Relation): Relation {
    return { ...relation, ...buildClosure() };
}

/** Returns a later relation of the same pair. */
export function renewRelation({ counterpart, acceptedAt }: Relation): Relation {
    return buildRelation({ counterpart, acceptedAt: new Date(Date.parse(acceptedAt) + 1000).toISOString() });
}

/** Edits the first entry of the first contact, as the user does in the Contacts app. */
export function editFirstEntry(phone, changes) {
    const { id, entries } = phone.getContact();

    phone.addressBook.editContact(id, { entries: entries.with(0, { ...entries[0], ...changes }) });
}

export function addUserEntry(phone, entry, contact = phone.getContact()) {
    phone.addressBook.editContact(contact.id, {
        entries: [...contact.entries, { kind: 'phone', label: 'home', ...entry }],
    });
}

export function insertUserContact(addressBook, entry, name = 'Erik Padel') {
    return addressBook.insertContact({ name, entries: [{ kind: 'phone', label: 'home', ...entry }] });
}
