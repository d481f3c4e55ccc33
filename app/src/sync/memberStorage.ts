import type { z } from 'zod';
import { createLogger } from '../runtime/logger.ts';
import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage.ts';
import { createTaskQueue } from './concurrency.ts';

/** Raise this when a stored shape changes, and migrate the outbox. The cache is downloaded again. */
const FORMAT_VERSION = 1;
const KEY_ROOT = 'member/';

const log = createLogger('storage');

/** One member's JSON entries, under `member/<memberId>/v<FORMAT_VERSION>/<name>`. */
export interface MemberStorage {
    /** Returns the valid entries whose name starts with `namePrefix`. */
    readEntries: <Value>(namePrefix: string, schema: z.ZodType<Value>) => Promise<Value[]>;
    writeEntries: (entries: readonly (readonly [name: string, value: unknown])[]) => Promise<void>;
    removeEntries: (names: readonly string[]) => Promise<void>;
    /** Awaits the change in progress and rejects all later ones, so that nothing is written after a purge. */
    close: () => Promise<void>;
}

function parseEntry<Value>(json: string, schema: z.ZodType<Value>): Value[] {
    try {
        return [schema.parse(JSON.parse(json))];
    } catch {
        log('Skipped a stored entry that does not match its schema');

        return [];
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
        async readEntries(namePrefix, schema) {
            const keys = await storage.getKeys();
            const entries = await storage.getItems(keys.filter((key) => key.startsWith(keyPrefix + namePrefix)));

            return [...entries.values()].flatMap((json) => parseEntry(json, schema));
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

export const OUTBOX_NAME_PREFIX = 'outbox/';

/** Removes the entries of every member and format version, except the outbox of `outboxOwnerId`. */
export async function purgeMemberStorage(storage: KeyValueStorage, outboxOwnerId: string | null): Promise<void> {
    const memberKeys = (await storage.getKeys()).filter((key) => key.startsWith(KEY_ROOT));

    function isRetained(key: string): boolean {
        return outboxOwnerId !== null && key.startsWith(KEY_ROOT + outboxOwnerId) && key.includes(OUTBOX_NAME_PREFIX);
    }

    await storage.removeItems(memberKeys.filter((key) => !isRetained(key)));
}
