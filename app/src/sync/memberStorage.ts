import type { z } from 'zod';
import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage.ts';
import { createTaskQueue } from './concurrency.ts';

/** Raise this only together with a migration of the entries that installed apps have stored. */
const FORMAT_VERSION = 1;
const KEY_ROOT = 'member/';
export const OUTBOX_NAME_PREFIX = 'outbox/';

interface StoredEntries<Value> {
    values: Value[];
    /** The entries that are not JSON, or do not match the schema. */
    unreadableNames: string[];
}

/** One member's JSON entries, under `member/<memberId>/v<FORMAT_VERSION>/<name>`. */
export interface MemberStorage {
    /** Returns undefined for a missing or unreadable entry. */
    readEntry: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | undefined>;
    readEntries: <Value>(namePrefix: string, schema: z.ZodType<Value>) => Promise<StoredEntries<Value>>;
    writeEntries: (entries: readonly (readonly [name: string, value: unknown])[]) => Promise<void>;
    removeEntries: (names: readonly string[]) => Promise<void>;
    /** Awaits the change in progress and rejects all later ones, so that nothing is written after a purge. */
    close: () => Promise<void>;
}

function parseEntry<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
    try {
        return schema.parse(JSON.parse(json));
    } catch {
        return undefined;
    }
}

export function openMemberStorage(storage: KeyValueStorage, memberId: string): MemberStorage {
    const keyPrefix = `${KEY_ROOT}${memberId}/v${FORMAT_VERSION}/`;
    const runInOrder = createTaskQueue();
    let isClosed = false;

    function applyBatch<Item>(batch: readonly Item[], apply: (batch: readonly Item[]) => Promise<void>): Promise<void> {
        return runInOrder(async () => {
            if (isClosed) {
                throw new Error(`The storage of memberId=${memberId} is closed`);
            }

            if (batch.length > 0) {
                await apply(batch);
            }
        });
    }

    return {
        async readEntry(name, schema) {
            const [json] = (await storage.getItems([keyPrefix + name])).values();

            return json === undefined ? undefined : parseEntry(json, schema);
        },
        async readEntries(namePrefix, schema) {
            const keys = await storage.getKeys();
            const items = await storage.getItems(keys.filter((key) => key.startsWith(keyPrefix + namePrefix)));
            const entries = [...items].map(([key, json]) => ({ key, value: parseEntry(json, schema) }));

            return {
                values: entries.map(({ value }) => value).filter((value) => value !== undefined),
                unreadableNames: entries
                    .filter(({ value }) => value === undefined)
                    .map(({ key }) => key.slice(keyPrefix.length)),
            };
        },
        writeEntries(entries) {
            const items = entries.map(([name, value]) => [keyPrefix + name, JSON.stringify(value)] as const);

            return applyBatch(items, storage.setItems);
        },
        removeEntries(names) {
            const keys = names.map((name) => keyPrefix + name);

            return applyBatch(keys, storage.removeItems);
        },
        close() {
            isClosed = true;

            return runInOrder(() => Promise.resolve());
        },
    };
}

/** Removes the entries of every member and format version, except the outbox of `outboxOwnerId`. */
export async function purgeMemberStorage(storage: KeyValueStorage, outboxOwnerId: string | null): Promise<void> {
    const memberKeys = (await storage.getKeys()).filter((key) => key.startsWith(KEY_ROOT));

    function isRetained(key: string): boolean {
        return outboxOwnerId !== null && key.startsWith(KEY_ROOT + outboxOwnerId) && key.includes(OUTBOX_NAME_PREFIX);
    }

    await storage.removeItems(memberKeys.filter((key) => !isRetained(key)));
}
