import type { DeviceContact, NewContactEntry } from '../../services/contacts/addressBook.ts';

/** Never translate or change these two: they identify what any earlier installation has written. */
const LABEL_SUFFIX = '[Ambocard]';
const MARKER_URL_PREFIX = 'ambocard://contact/';

export function addLabelSuffix(text: string): string {
    return `${text} ${LABEL_SUFFIX}`.trim();
}

/** The app may change or delete an entry exactly while this is true. */
export function isOwnedEntry(entry: NewContactEntry): boolean {
    return entry.label.endsWith(LABEL_SUFFIX);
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
