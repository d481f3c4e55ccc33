import { getRecordId, type OutboxItem } from './outboxItem.ts';

/** The version of a field or card whose creation the server has not confirmed. */
export const UNCONFIRMED_VERSION = 0;

type VersionedItem = OutboxItem<'putField' | 'putCard'>;

/**
 * Keeps consecutive edits of one record from conflicting with each other. A baseVersion advances only past versions
 * that the server confirmed as this device's, so an edit from another device always causes a conflict.
 */
export interface VersionChain {
    /** Records the version that `appliedItem` created, which is its baseVersion plus one. */
    recordAppliedItem: (appliedItem: OutboxItem) => void;
    /** Returns `item` with its baseVersion advanced, or the same object when nothing changes. */
    rebaseItem: (item: OutboxItem) => OutboxItem;
}

function isVersioned(item: OutboxItem): item is VersionedItem {
    return item.routeName === 'putField' || item.routeName === 'putCard';
}

function setBaseVersion<Item extends VersionedItem>(item: Item, baseVersion: number | undefined): Item {
    return { ...item, input: { ...item.input, body: { ...item.input.body, baseVersion } } };
}

export function createVersionChain(): VersionChain {
    // Memory is enough: queued items are stored rebased, and no open form survives a restart.
    const ownVersions = new Set<string>();

    return {
        recordAppliedItem(appliedItem) {
            if (isVersioned(appliedItem)) {
                const { baseVersion = UNCONFIRMED_VERSION } = appliedItem.input.body;
                ownVersions.add(`${getRecordId(appliedItem)}@${baseVersion + 1}`);
            }
        },
        rebaseItem(item) {
            if (!isVersioned(item) || item.input.body.baseVersion === undefined) {
                return item;
            }

            let { baseVersion } = item.input.body;

            while (ownVersions.has(`${getRecordId(item)}@${baseVersion + 1}`)) {
                baseVersion += 1;
            }

            return baseVersion === item.input.body.baseVersion ? item : setBaseVersion(item, baseVersion);
        },
    };
}

/** When `discardedItem` would have created a record, returns that record's next edit as the item that creates it. */
export function findReplacementCreate(discardedItem: OutboxItem, items: readonly OutboxItem[]): OutboxItem | undefined {
    if (!isVersioned(discardedItem) || discardedItem.input.body.baseVersion !== undefined) {
        return undefined;
    }

    const nextEdit = items
        .filter(isVersioned)
        .find((item) => item.id !== discardedItem.id && getRecordId(item) === getRecordId(discardedItem));

    return nextEdit && setBaseVersion(nextEdit, undefined);
}
