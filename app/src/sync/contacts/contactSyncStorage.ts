import { z } from 'zod';
import type { KeyValueStorage } from '../../services/keyValueStorage/keyValueStorage.ts';
import { contactLinkSchema, type ContactLink, type ContactLinks } from './contactLink.ts';

/** A link of another version is ignored, and the next scan rebuilds it from the marker. */
const LINK_FORMAT_VERSION = 1;
const LINK_KEY_PREFIX = 'contactSync/link/';

/** A flag is set while its key exists. */
const FLAG_KEYS = {
    /** The global switch. It outlives a sign-out, as the permission does. */
    isDisabled: 'contactSync/disabled',
    /** Set before a run's first contact write, and cleared once its links are stored. */
    isRunIncomplete: 'contactSync/runIncomplete',
};

const linkRecordSchema = z.object({ formatVersion: z.literal(LINK_FORMAT_VERSION), link: contactLinkSchema });

type FlagName = keyof typeof FLAG_KEYS;

export async function readFlag(storage: KeyValueStorage, name: FlagName): Promise<boolean> {
    return (await storage.getItems([FLAG_KEYS[name]])).size > 0;
}

export function writeFlag(storage: KeyValueStorage, name: FlagName, isSet: boolean): Promise<void> {
    return isSet ? storage.setItems([[FLAG_KEYS[name], 'true']]) : storage.removeItems([FLAG_KEYS[name]]);
}

export async function readLinks(storage: KeyValueStorage): Promise<ContactLinks> {
    const keys = (await storage.getKeys()).filter((key) => key.startsWith(LINK_KEY_PREFIX));
    const links = new Map<string, ContactLink>();

    for (const [key, json] of await storage.getItems(keys)) {
        const record = linkRecordSchema.safeParse(JSON.parse(json));

        if (record.success) {
            links.set(key.slice(LINK_KEY_PREFIX.length), record.data.link);
        }
    }

    return links;
}

/** Writes only the links that are not the same object in `previousLinks`. */
export async function writeLinks(
    storage: KeyValueStorage,
    links: ContactLinks,
    previousLinks: ContactLinks
): Promise<void> {
    const removedKeys = [...previousLinks.keys()].filter((contactKey) => !links.has(contactKey));
    const changedLinks = [...links].filter(([contactKey, link]) => link !== previousLinks.get(contactKey));

    await storage.removeItems(removedKeys.map((contactKey) => LINK_KEY_PREFIX + contactKey));
    await storage.setItems(
        changedLinks.map(([contactKey, link]) => [
            LINK_KEY_PREFIX + contactKey,
            JSON.stringify({ formatVersion: LINK_FORMAT_VERSION, link }),
        ])
    );
}
