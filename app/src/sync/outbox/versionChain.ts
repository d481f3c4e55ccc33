import { getRecordId, type OutboxItem } from './outboxItem.ts';

/** The version of a field or card whose creation the server has not confirmed. */
export const UNCONFIRMED_VERSION = 0;

type VersionedItem = OutboxItem<'putField' | 'putCard'>;

/**
 * Keeps consecutive edits of one record from conflicting with each other. A baseVersion advances only past versions
 * that the server confirmed as this device's, so an edit from another device always causes a conflict.
 */
export interface VersionChain {
    recordAppliedItem: (appliedItem: OutboxItem) => void;
    /** Returns `item` with its baseVersion advanced, or the same object when nothing changes. */
    rebaseItem: (item: OutboxItem) => OutboxItem;
}

export function isVersioned(item: OutboxItem): item is VersionedItem {
    return item.routeName === 'putField' || item.routeName === 'putCard';
}

/** Returns the version that the record has once the server has applied `item`. */
export function getCreatedVersion(item: VersionedItem): number {
    return (item.input.body.baseVersion ?? UNCONFIRMED_VERSION) + 1;
}

function getVersionKey(item: VersionedItem): string {
    return `${getRecordId(item)}@${getCreatedVersion(item)}`;
}

function setBaseVersion<Item extends VersionedItem>(item: Item, baseVersion: number | undefined): Item {
    return { ...item, input: { ...item.input, body: { ...item.input.body, baseVersion } } };
}

export function createVersionChain(): VersionChain {
    // Memory is enough: queued items are stored rebased, and no open form survives a restart.
    const ownVersions = new Set<string>();

    function rebaseItem(item: OutboxItem): OutboxItem {
        const isOutdated = isVersioned(item) && ownVersions.has(getVersionKey(item));

        return isOutdated ? rebaseItem(setBaseVersion(item, getCreatedVersion(item))) : item;
    }

    return {
        recordAppliedItem(appliedItem) {
            if (isVersioned(appliedItem)) {
                ownVersions.add(getVersionKey(appliedItem));
            }
        },
        rebaseItem,
    };
}

/** When `discardedItem` would have created a record, returns that record's next edit as the item that creates it. */
export function findReplacementCreate(
    discardedItem: VersionedItem,
    items: readonly OutboxItem[]
): OutboxItem | undefined {
    if (discardedItem.input.body.baseVersion !== undefined) {
        return undefined;
    }

    const nextEdit = items
        .filter(isVersioned)
        .find((item) => item.id !== discardedItem.id && getRecordId(item) === getRecordId(discardedItem));

    return nextEdit && setBaseVersion(nextEdit, undefined);
}
