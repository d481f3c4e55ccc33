import type { Counterpart } from '@ambocard/core';
import type { DeviceContact, NewDeviceContact } from '../../services/contacts/addressBook.ts';
import { updateEndedNotice } from './endedNotice.ts';
import { hasEntryWrites, planEntryWrites, type EntryWrites } from './entryWrites.ts';
import { getForeignKeys } from './markers.ts';
import { createMarker, getContactKeys, isEntryOfKey, tagEntry } from './ownership.ts';
import type { ReconciliationInput } from './reconciliation.ts';
import type { SyncTarget } from './syncTargets.ts';

/** The marker is part of the same write, so a crash cannot leave a contact that the next scan does not recognize. */
export function createContact({ addressBook, country }: ReconciliationInput, target: SyncTarget): Promise<string> {
    const { additions } = planEntryWrites([], target.entries, country);

    return addressBook.createContact({
        ...splitName(target.relation.counterpart),
        entries: [...additions, createMarker(target.contactKey)],
    });
}

/** Makes the owned entries and the notice of a contact equal what the targets of its markers expect. */
export async function updateContact(input: ReconciliationInput, snapshot: DeviceContact): Promise<void> {
    const contact = hasEntryWrites(planContactWrites(input, snapshot))
        ? await updateEntries(input, snapshot.id)
        : snapshot;

    if (isNoticeOutdated(input, contact)) {
        const hasEnded = getTargets(input, contact).every((target) => target.state !== 'active');

        await updateEndedNotice(input.addressBook, omitForeignEntries(input, contact), hasEnded);
    }
}

/** Plans from a new read, because the user or account sync may have changed the contact since the scan. */
async function updateEntries(input: ReconciliationInput, contactId: string): Promise<DeviceContact> {
    await applyEntryWrites(input, contactId, planContactWrites(input, await readContact(input, contactId)));

    // Android reports success for a write to an entry whose ID has just changed.
    const contact = await readContact(input, contactId);

    if (hasEntryWrites(planContactWrites(input, contact))) {
        throw new Error(`A write to contactId=${contactId} had no effect`);
    }

    return contact;
}

async function readContact({ addressBook }: ReconciliationInput, contactId: string): Promise<DeviceContact> {
    const contact = await addressBook.getContact(contactId);

    if (!contact) {
        throw new Error(`contactId=${contactId} was deleted or merged during the run`);
    }

    return contact;
}

function getTargets({ targets }: ReconciliationInput, contact: DeviceContact): SyncTarget[] {
    return getContactKeys(contact).flatMap((contactKey) => targets.get(contactKey) ?? []);
}

function omitForeignEntries(input: ReconciliationInput, contact: DeviceContact): DeviceContact {
    const foreignKeys = getForeignKeys(input, contact);
    const entries = contact.entries.filter((entry) => !foreignKeys.some((key) => isEntryOfKey(entry, key)));

    return { ...contact, entries };
}

function planContactWrites(input: ReconciliationInput, contact: DeviceContact): EntryWrites {
    const hasForeignMarker = getForeignKeys(input, contact).length > 0;
    const expectedEntries = getTargets(input, contact).flatMap(({ contactKey, entries }) =>
        hasForeignMarker ? entries.map((entry) => tagEntry(entry, contactKey)) : entries
    );

    return planEntryWrites(omitForeignEntries(input, contact).entries, expectedEntries, input.country);
}

/** False once a target is reconciled, so that a notice that the user has deleted does not return. */
function isNoticeOutdated(input: ReconciliationInput, contact: DeviceContact): boolean {
    return getTargets(input, contact)
        .filter((target) => target.state !== 'disabled')
        .some(
            ({ contactKey }) => input.outdatedKeys.has(contactKey) || input.links.get(contactKey)?.status !== 'linked'
        );
}

/** Revoked values go first, so that a later failure does not keep them. */
async function applyEntryWrites(
    { addressBook }: ReconciliationInput,
    contactId: string,
    { deletions, updates, additions }: EntryWrites
): Promise<void> {
    for (const entry of deletions) {
        await addressBook.deleteEntry(contactId, entry);
    }

    for (const entry of updates) {
        await addressBook.updateEntry(contactId, entry);
    }

    for (const entry of additions) {
        await addressBook.addEntry(contactId, entry);
    }
}

/** The last word is the family name only in a name that starts with the given name. Any other name stays whole. */
function splitName({ firstName, legalName }: Counterpart): Omit<NewDeviceContact, 'entries'> {
    const words = (legalName ?? '').split(' ');
    const givenWordCount = words.length > 1 && words[0] === firstName ? words.length - 1 : words.length;

    return { givenName: words.slice(0, givenWordCount).join(' '), familyName: words.slice(givenWordCount).join(' ') };
}
