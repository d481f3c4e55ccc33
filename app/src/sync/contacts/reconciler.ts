import { createLogger } from '../../runtime/logger.ts';
import type { DeviceContact } from '../../services/contacts/addressBook.ts';
import { reuseIfEqual } from '../records.ts';
import { listContactKeys, type ContactLink, type ContactLinks } from './contactLink.ts';
import { createContactMatcher, type ContactMatcher } from './contactMatches.ts';
import { updateContact } from './contactWriter.ts';
import { findMissingMarkers, indexMarkers, isManagedContact } from './markers.ts';
import { resolveMissingContact } from './missingContact.ts';
import { createMarker, getContactKeys } from './ownership.ts';
import type { ReconciliationInput, ReconciliationResult } from './reconciliation.ts';

const log = createLogger('contacts');

type Context = ReconciliationInput & Pick<ReconciliationResult, 'failures'>;

/** Makes the address book reflect `input.targets`. It is idempotent, so a run can be repeated after any interruption. */
export async function reconcileContacts(input: ReconciliationInput): Promise<ReconciliationResult> {
    const context: Context = { ...input, failures: [] };
    const outdatedContacts = input.isScanRequired ? null : await readOutdatedContacts(input);
    const contacts = outdatedContacts ?? (await readAllContacts(context));
    const contactKeys = outdatedContacts ? [...input.outdatedKeys] : listContactKeys(input.targets, input.links);
    const findMatches = createContactMatcher(contacts, input.country);

    for (const contact of contacts.filter((candidate) => isManagedContact(input, candidate))) {
        await attemptWrite(context, getContactKeys(contact), () => updateContact(input, contact));
    }

    const links = await updateLinks(context, contactKeys, indexMarkers(contacts), findMatches);
    const matchedTargets = [...input.targets.values()].filter(
        ({ contactKey }) => links.get(contactKey)?.status === 'matched'
    );
    const matches = outdatedContacts
        ? null
        : new Map(matchedTargets.map(({ contactKey, entries }) => [contactKey, findMatches(entries)]));

    return { links, matches, failures: context.failures };
}

/** Returns null when only a scan can find one of the contacts. */
async function readOutdatedContacts(input: ReconciliationInput): Promise<DeviceContact[] | null> {
    const contacts = new Map<string, DeviceContact>();

    for (const contactKey of input.outdatedKeys) {
        const link = input.links.get(contactKey);

        if (link?.status !== 'linked') {
            return null;
        }

        for (const contactId of link.contactIds) {
            const contact = await input.addressBook.getContact(contactId);

            if (!contact || !getContactKeys(contact).includes(contactKey)) {
                return null;
            }

            contacts.set(contact.id, contact);
        }
    }

    return [...contacts.values()];
}

/** Returns every accessible contact, after adding the missing markers. */
async function readAllContacts(context: Context): Promise<DeviceContact[]> {
    const { addressBook } = context;
    const contacts = await addressBook.listContacts();
    const missingMarkers = findMissingMarkers(context, contacts);

    for (const { contactKey, contactId } of missingMarkers) {
        await attemptWrite(context, [contactKey], () => addressBook.addEntry(contactId, createMarker(contactKey)));
    }

    return missingMarkers.length === 0 ? contacts : addressBook.listContacts();
}

/** A contactKey that has failed keeps its previous link. */
async function updateLinks(
    context: Context,
    contactKeys: readonly string[],
    markerIndex: ReadonlyMap<string, string[]>,
    findMatches: ContactMatcher
): Promise<ContactLinks> {
    const links = new Map(context.links);
    const failedKeys = new Set(context.failures.flat());

    async function resolveLink(contactKey: string): Promise<ContactLink | undefined> {
        const target = context.targets.get(contactKey);
        const contactIds = markerIndex.get(contactKey);

        if (!contactIds) {
            return resolveMissingContact(context, contactKey, findMatches);
        }

        return target && { status: 'linked', contactIds, targetVersion: target.version };
    }

    for (const contactKey of contactKeys.filter((key) => !failedKeys.has(key))) {
        await attemptWrite(context, [contactKey], async () => {
            const link = await resolveLink(contactKey);

            if (link) {
                links.set(contactKey, reuseIfEqual(links.get(contactKey), link));
            } else {
                links.delete(contactKey);
            }
        });
    }

    return links;
}

/** One unwritable contact, such as one in a read-only account, must not keep a revoked value in the others. */
async function attemptWrite(context: Context, contactKeys: string[], write: () => Promise<void>): Promise<void> {
    try {
        await write();
    } catch {
        // The native error is left out, because its message can quote the contact.
        log('Writing a contact failed');
        context.failures.push(contactKeys);
    }
}
