import type { DeviceContact, NewContactEntry } from '../../services/contacts/addressBook.ts';
import { isOwnedEntry } from './ownership.ts';
import { getValueKey } from './valueKey.ts';

export interface ContactMatch {
    contactId: string;
    contactName: string;
    /** The common phone number or e-mail address, as the contact spells it. */
    value: string;
}

export type ContactMatcher = (sharedEntries: readonly NewContactEntry[]) => ContactMatch[];

/** Returns a lookup of the contacts in which the user has saved one of the shared phone numbers or e-mail addresses. */
export function createContactMatcher(contacts: readonly DeviceContact[], country: string): ContactMatcher {
    let index: Map<string, ContactMatch[]> | undefined;

    function findMatches(entry: NewContactEntry): ContactMatch[] {
        // Built on first use: it parses every number in the address book, and most scans look nothing up.
        index ??= indexUserEntries(contacts, country);

        return index.get(getValueKey(entry, country)) ?? [];
    }

    return (sharedEntries) => {
        const matches = sharedEntries.flatMap(findMatches);

        return [...new Map(matches.map((match) => [match.contactId, match])).values()];
    };
}

function indexUserEntries(contacts: readonly DeviceContact[], country: string): Map<string, ContactMatch[]> {
    const index = new Map<string, ContactMatch[]>();

    for (const contact of contacts) {
        for (const entry of contact.entries.filter(isMatchableEntry)) {
            const valueKey = getValueKey(entry, country);
            const match = { contactId: contact.id, contactName: contact.name, value: entry.value };

            index.set(valueKey, [...(index.get(valueKey) ?? []), match]);
        }
    }

    return index;
}

function isMatchableEntry(entry: NewContactEntry): boolean {
    return (entry.kind === 'phone' || entry.kind === 'email') && !isOwnedEntry(entry);
}
