import { LANGUAGES, type Language } from '@ambocard/core';
import { getLanguage, i18n } from '../../locales/i18n.ts';
import type { AddressBook, DeviceContact } from '../../services/contacts/addressBook.ts';
import { addLabelSuffix, isMarker, isOwnedEntry } from './ownership.ts';

/** Adds or removes the "sharing ended" notice: a line of the note or, where notes are refused, the marker's label. */
export async function updateEndedNotice(
    addressBook: AddressBook,
    contact: DeviceContact,
    hasEnded: boolean
): Promise<void> {
    const note = await addressBook.getNote(contact.id);

    if (note !== null && containsNotice(note) !== hasEnded) {
        await addressBook.setNote(contact.id, hasEnded ? appendNotice(note) : removeNotice(note));
    }

    const isLabelNoticeExpected = hasEnded && note === null;

    for (const marker of contact.entries.filter((entry) => isMarker(entry) && isOwnedEntry(entry))) {
        if (containsNotice(marker.label) !== isLabelNoticeExpected) {
            const label = isLabelNoticeExpected ? formatNotice(getLanguage()) : addLabelSuffix('');

            await addressBook.updateEntry(contact.id, { ...marker, label });
        }
    }
}

function formatNotice(language: Language): string {
    return addLabelSuffix(i18n.t('contacts:endedNotice', { lng: language }));
}

/** Checks every language, because the phone's language may have changed since the notice was written. */
function containsNotice(text: string): boolean {
    return LANGUAGES.some((language) => text.includes(formatNotice(language)));
}

function appendNotice(note: string): string {
    return [note, formatNotice(getLanguage())].filter(Boolean).join('\n');
}

/** Keeps any text that the user has typed on the notice's line. */
function removeNotice(note: string): string {
    const notices = LANGUAGES.map(formatNotice);
    const lines = note.split('\n').filter((line) => !notices.includes(line));

    return notices.reduce((text, notice) => text.replaceAll(notice, ''), lines.join('\n'));
}
