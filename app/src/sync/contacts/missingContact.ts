import { hasContact, type ContactLink } from './contactLink.ts';
import type { ContactMatcher } from './contactMatches.ts';
import { createContact } from './contactWriter.ts';
import type { ReconciliationInput } from './reconciliation.ts';

/** Handles a contactKey whose marker is on no accessible contact, and returns its new link, if it needs one. */
export async function resolveMissingContact(
    input: ReconciliationInput,
    contactKey: string,
    findMatches: ContactMatcher
): Promise<ContactLink | undefined> {
    const target = input.targets.get(contactKey);
    const link = input.links.get(contactKey);
    const isNewContactChosen = input.choices.get(contactKey) === null;
    const isContactExpected = hasContact(link) && !isNewContactChosen;
    const targetVersion = target?.version;

    if (isContactExpected && input.hasLimitedAccess) {
        return { status: 'inaccessible', contactIds: [], targetVersion };
    }

    if (target?.state !== 'active') {
        return target && link?.status === 'deleted' ? { ...link, targetVersion } : undefined;
    }

    if (isContactExpected) {
        await input.disableSync(target.relation.id);

        // Without a targetVersion the link stays outdated, even if the user turns sync back on at once.
        return { status: 'deleted', contactIds: [] };
    }

    if (target.entries.length === 0) {
        return undefined;
    }

    if (!isNewContactChosen && findMatches(target.entries).length > 0) {
        return { status: 'matched', contactIds: [], targetVersion };
    }

    return { status: 'linked', contactIds: [await createContact(input, target)], targetVersion };
}
