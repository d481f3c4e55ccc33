import type { DeviceContact } from '../../services/contacts/addressBook.ts';
import { getContactKeys, isMarker, isOwnedEntry } from './ownership.ts';
import type { ReconciliationInput } from './reconciliation.ts';

/** Returns the IDs of the contacts that carry each contactKey's marker. */
export function indexMarkers(contacts: readonly DeviceContact[]): Map<string, string[]> {
    const index = new Map<string, string[]>();

    for (const contact of contacts) {
        for (const contactKey of getContactKeys(contact)) {
            index.set(contactKey, [...(index.get(contactKey) ?? []), contact.id]);
        }
    }

    return index;
}

/** Returns the markers that are not this member's. They come from a shared contacts account or a forwarded contact. */
export function getForeignKeys({ targets, links }: ReconciliationInput, contact: DeviceContact): string[] {
    return getContactKeys(contact).filter((contactKey) => !targets.has(contactKey) && !links.has(contactKey));
}

export function isManagedContact(input: ReconciliationInput, contact: DeviceContact): boolean {
    return getContactKeys(contact).length > getForeignKeys(input, contact).length || hasLostMarker(contact);
}

/** Returns the contacts that need a marker: one that the user chose to link, or a linked one that lost only its marker. */
export function findMissingMarkers(
    { targets, links, choices }: ReconciliationInput,
    contacts: readonly DeviceContact[]
): { contactKey: string; contactId: string }[] {
    const markerIndex = indexMarkers(contacts);
    const contactIds = new Set(contacts.map((contact) => contact.id));
    const unmarkedContactIds = new Set(contacts.filter(hasLostMarker).map((contact) => contact.id));

    return [...targets.values()]
        .filter(({ contactKey, state }) => state === 'active' && !markerIndex.has(contactKey))
        .flatMap(({ contactKey }) => {
            const contactId =
                choices.get(contactKey) ?? links.get(contactKey)?.contactIds.find((id) => unmarkedContactIds.has(id));

            return contactId !== undefined && contactIds.has(contactId) ? [{ contactKey, contactId }] : [];
        });
}

function hasLostMarker({ entries }: DeviceContact): boolean {
    return entries.some(isOwnedEntry) && !entries.some(isMarker);
}
