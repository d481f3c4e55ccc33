import type { ContactEntry, NewContactEntry } from '../../services/contacts/addressBook.ts';
import { isMarker, isOwnedEntry } from './ownership.ts';
import { getValueKey } from './valueKey.ts';

export interface EntryWrites {
    deletions: ContactEntry[];
    updates: ContactEntry[];
    additions: NewContactEntry[];
}

/**
 * Returns the writes that make the owned entries equal `expectedEntries`. They never include a marker or an entry of
 * the user, and never add a value that the contact would then have twice.
 */
export function planEntryWrites(
    currentEntries: readonly ContactEntry[],
    expectedEntries: readonly NewContactEntry[],
    country: string
): EntryWrites {
    const userEntries = currentEntries.filter((entry) => !isOwnedEntry(entry));
    const unmatchedEntries = currentEntries.filter((entry) => isOwnedEntry(entry) && !isMarker(entry));
    const updates: ContactEntry[] = [];
    const additions: NewContactEntry[] = [];

    function takeEntry(predicate: (entry: ContactEntry) => boolean): ContactEntry | undefined {
        const index = unmatchedEntries.findIndex(predicate);

        return index === -1 ? undefined : unmatchedEntries.splice(index, 1)[0];
    }

    const entriesWithNewValue: NewContactEntry[] = [];

    // Match every value before any label, so that an unchanged entry is never reused for another field's new value.
    for (const [valueKey, expected] of indexNewValues(expectedEntries, userEntries, country)) {
        const current = takeEntry((entry) => getValueKey(entry, country) === valueKey);

        if (!current) {
            entriesWithNewValue.push(expected);
        } else if (current.label !== expected.label) {
            updates.push({ ...expected, id: current.id });
        }
    }

    for (const expected of entriesWithNewValue) {
        const current = takeEntry((entry) => entry.kind === expected.kind && entry.label === expected.label);

        if (current) {
            updates.push({ ...expected, id: current.id });
        } else {
            additions.push(expected);
        }
    }

    return { deletions: unmatchedEntries, updates, additions };
}

export function hasEntryWrites({ deletions, updates, additions }: EntryWrites): boolean {
    return deletions.length + updates.length + additions.length > 0;
}

/** Returns, by value key, the first expected entry of each value that `userEntries` lacks. */
function indexNewValues(
    expectedEntries: readonly NewContactEntry[],
    userEntries: readonly ContactEntry[],
    country: string
): Map<string, NewContactEntry> {
    const userValueKeys = new Set(userEntries.map((entry) => getValueKey(entry, country)));
    const entries = new Map<string, NewContactEntry>();

    for (const entry of expectedEntries) {
        const valueKey = getValueKey(entry, country);

        if (!userValueKeys.has(valueKey) && !entries.has(valueKey)) {
            entries.set(valueKey, entry);
        }
    }

    return entries;
}
