import type { AddressBook } from '../../services/contacts/addressBook.ts';
import type { ContactLinks } from './contactLink.ts';
import type { ContactMatch } from './contactMatches.ts';
import type { SyncTargets } from './syncTargets.ts';

/** The user's choice per contactKey: the ID of the contact to link, or null to create a contact. */
export type LinkChoices = ReadonlyMap<string, string | null>;

export interface ReconciliationInput {
    addressBook: AddressBook;
    hasLimitedAccess: boolean;
    /** The country of phone numbers that the user saved without a country code. */
    country: string;
    targets: SyncTargets;
    links: ContactLinks;
    choices: LinkChoices;
    /** The contactKeys whose contact may not reflect the target's version. */
    outdatedKeys: ReadonlySet<string>;
    /** Whether to read every contact, and not only those of `outdatedKeys`. */
    isScanRequired: boolean;
    disableSync: (relationId: string) => Promise<void>;
}

export interface ReconciliationResult {
    links: ContactLinks;
    /** The contacts that the user can link, per contactKey. Null unless every contact was read. */
    matches: ReadonlyMap<string, ContactMatch[]> | null;
    /** The contactKeys of each contact that could not be written. A contact without a marker has none. */
    failures: string[][];
}
