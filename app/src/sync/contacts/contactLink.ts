import { z } from 'zod';
import type { SyncTargets } from './syncTargets.ts';

export const contactLinkSchema = z.object({
    /**
     * - `pending`: a run may have written the contact. A sign-out needs the key to know the marker as this member's.
     * - `linked`: the contacts in `contactIds` carry the marker.
     * - `matched`: an existing contact has the same phone number or e-mail address, and the user has not chosen yet.
     * - `deleted`: the user deleted the contact, which turned sync off.
     * - `inaccessible`: the contact is missing under limited access, so it may still exist.
     */
    status: z.enum(['pending', 'linked', 'matched', 'deleted', 'inaccessible']),
    contactIds: z.array(z.string()),
    /** The version of the last reconciled target. */
    targetVersion: z.string().optional(),
});

export type ContactLink = z.infer<typeof contactLinkSchema>;

/** Links by contactKey. They only avoid reads and reveal deletions: the marker decides whose contact it is. */
export type ContactLinks = ReadonlyMap<string, ContactLink>;

/** Whether the contact existed when it was last accessible. */
export function hasContact(link: ContactLink | undefined): boolean {
    return link?.status === 'linked' || link?.status === 'inaccessible';
}

/** Returns `links` with a pending link for each target that has entries to write and no link. */
export function addPendingLinks(targets: SyncTargets, links: ContactLinks): ContactLinks {
    const allLinks = new Map(links);

    for (const { contactKey, entries } of targets.values()) {
        if (entries.length > 0 && !links.has(contactKey)) {
            allLinks.set(contactKey, { status: 'pending', contactIds: [] });
        }
    }

    return allLinks;
}

export function listContactKeys(targets: SyncTargets, links: ContactLinks): string[] {
    return [...new Set([...targets.keys(), ...links.keys()])];
}

export function listOutdatedKeys(targets: SyncTargets, links: ContactLinks): string[] {
    return listContactKeys(targets, links).filter((contactKey) => {
        const target = targets.get(contactKey);
        const link = links.get(contactKey);

        return link ? link.targetVersion !== target?.version : target !== undefined && target.entries.length > 0;
    });
}
