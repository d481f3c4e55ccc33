import type { DeviceContact, NewContactEntry } from '../../services/contacts/addressBook.ts';

/** Never translate or change these: they identify what any earlier installation has written. */
const LABEL_SUFFIX = '[Ambocard]';
const MARKER_URL_PREFIX = 'ambocard://contact/';
const TAG_LENGTH = 4;

export function addLabelSuffix(text: string): string {
    return `${text} ${LABEL_SUFFIX}`.trim();
}

/** The app may change or delete an entry exactly while this is true. */
export function isOwnedEntry(entry: NewContactEntry): boolean {
    return entry.label.endsWith(LABEL_SUFFIX);
}

function getTaggedSuffix(contactKey: string): string {
    return addLabelSuffix(`#${contactKey.slice(0, TAG_LENGTH)}`);
}

/** Names the entry's marker in its label, for a contact that the phones of several members write. */
export function tagEntry(entry: NewContactEntry, contactKey: string): NewContactEntry {
    return { ...entry, label: entry.label.slice(0, -LABEL_SUFFIX.length) + getTaggedSuffix(contactKey) };
}

/** Whether `entry` is the marker of `contactKey`, or has its tag. */
export function isEntryOfKey(entry: NewContactEntry, contactKey: string): boolean {
    return entry.value === MARKER_URL_PREFIX + contactKey || entry.label.endsWith(getTaggedSuffix(contactKey));
}

export function createMarker(contactKey: string): NewContactEntry {
    return { kind: 'url', label: LABEL_SUFFIX, value: MARKER_URL_PREFIX + contactKey };
}

/** Ignores the label, which some accounts drop from URLs. A shared link is always https, so it cannot be a marker. */
export function isMarker(entry: NewContactEntry): boolean {
    return entry.kind === 'url' && entry.value.startsWith(MARKER_URL_PREFIX);
}

/** Returns the sorted contactKey of each marker. There are several after the user merges two members' contacts. */
export function getContactKeys(contact: DeviceContact): string[] {
    const contactKeys = contact.entries.filter(isMarker).map((marker) => marker.value.slice(MARKER_URL_PREFIX.length));

    return [...new Set(contactKeys)].sort();
}
