import { LIMITS, type Problem } from '@ambocard/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getServerDate } from '../../runtime/serverClock.ts';
import { createTaskQueue } from '../concurrency.ts';
import { OUTBOX_NAME_PREFIX, type MemberStorage } from '../memberStorage.ts';
import {
    getRecordId,
    isNotice,
    parseNewItem,
    storedItemSchema,
    type DisplayData,
    type Notice,
    type OutboxItem,
    type QueuedRouteName,
} from './outboxItem.ts';
import { isRevocation, listSupersededIds } from './revocations.ts';
import { createVersionChain, findReplacementCreate, isVersioned } from './versionChain.ts';

/** `items` and `notices` are in the order of the member's actions. */
export interface OutboxState {
    items: OutboxItem[];
    notices: Notice[];
    /** Stored items that are corrupt. They stay until the member dismisses them. */
    unreadableIds: string[];
}

interface NewItem extends DisplayData {
    id: string;
    routeName: QueuedRouteName;
    input: unknown;
}

/** Every change is stored before it reaches the state. */
export interface Outbox extends Pick<StoreApi<OutboxState>, 'getState' | 'subscribe'> {
    listDiscardedEdits: (recordId: string) => OutboxItem[];
    addItem: (newItem: NewItem) => Promise<void>;
    completeItem: (item: OutboxItem) => Promise<void>;
    rejectItem: (item: OutboxItem, problem: Problem) => Promise<void>;
    /** Takes a queued item, a notice or an unreadable item out of the state. */
    discardItem: (itemId: string) => Promise<void>;
}

export class OutboxFullError extends Error {
    override readonly name = 'OutboxFullError';
}

export async function loadOutbox(storage: MemberStorage): Promise<Outbox> {
    const { values: storedItems, unreadableNames } = await storage.readEntries(OUTBOX_NAME_PREFIX, storedItemSchema);
    storedItems.sort((first, second) => first.sequence - second.sequence);

    // A Map keeps the order of insertion, also when a value is replaced.
    const entries = new Map(storedItems.map((item) => [item.id, item]));
    const store = createStore<OutboxState>(() => ({
        items: [],
        notices: [],
        unreadableIds: unreadableNames.map((name) => name.slice(OUTBOX_NAME_PREFIX.length)),
    }));
    const versionChain = createVersionChain();
    const runInOrder = createTaskQueue();
    let lastSequence = storedItems.at(-1)?.sequence ?? 0;

    function listQueuedItems(): OutboxItem[] {
        return [...entries.values()].filter((item) => !item.problem && !item.isDiscarded);
    }

    function listDiscardedEdits(recordId: string): OutboxItem[] {
        return [...entries.values()].filter((item) => item.isDiscarded && getRecordId(item) === recordId);
    }

    /** Writes before it removes: after a crash in between, a leftover item is replayed or superseded again. */
    async function commitChanges(writtenItems: OutboxItem[], removedIds: string[]): Promise<void> {
        await storage.writeEntries(writtenItems.map((item) => [OUTBOX_NAME_PREFIX + item.id, item]));
        await storage.removeEntries(removedIds.map((id) => OUTBOX_NAME_PREFIX + id));
        writtenItems.forEach((item) => entries.set(item.id, item));
        removedIds.forEach((id) => entries.delete(id));
        store.setState({
            items: listQueuedItems(),
            notices: [...entries.values()].filter(isNotice),
            unreadableIds: store.getState().unreadableIds.filter((id) => !removedIds.includes(id)),
        });
    }

    async function addItem(newItem: NewItem): Promise<void> {
        const { items } = store.getState();
        lastSequence += 1;
        const item = parseNewItem({ ...newItem, sequence: lastSequence, createdAt: getServerDate().toISOString() });

        if (items.length >= LIMITS.outboxItems && !isRevocation(item)) {
            throw new OutboxFullError(`The outbox has reached outboxItems=${LIMITS.outboxItems}`);
        }

        await commitChanges([versionChain.rebaseItem(item)], listSupersededIds([...items, item]));
    }

    async function completeItem(appliedItem: OutboxItem): Promise<void> {
        versionChain.recordAppliedItem(appliedItem);

        const otherItems = listQueuedItems().filter((item) => item.id !== appliedItem.id);
        const rebasedItems = otherItems.map(versionChain.rebaseItem).filter((item) => item !== entries.get(item.id));
        const discardedIds = listDiscardedEdits(getRecordId(appliedItem)).map(({ id }) => id);
        await commitChanges(rebasedItems, [appliedItem.id, ...discardedIds]);
    }

    async function rejectItem(item: OutboxItem, problem: Problem): Promise<void> {
        // An item that was discarded or superseded while its request was in flight needs no notice.
        const isQueued = store.getState().items.some(({ id }) => id === item.id);

        await (isQueued ? commitChanges([{ ...item, problem }], []) : commitChanges([], [item.id]));
    }

    async function discardItem(itemId: string): Promise<void> {
        const { items } = store.getState();
        const queuedEdit = items.filter(isVersioned).find(({ id }) => id === itemId);

        if (queuedEdit) {
            const replacement = findReplacementCreate(queuedEdit, items);
            await commitChanges([{ ...queuedEdit, isDiscarded: true }, ...(replacement ? [replacement] : [])], []);
        } else {
            await commitChanges([], [itemId]);
        }
    }

    await commitChanges([], listSupersededIds(listQueuedItems()));

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        listDiscardedEdits,
        addItem: (newItem) => runInOrder(() => addItem(newItem)),
        completeItem: (item) => runInOrder(() => completeItem(item)),
        rejectItem: (item, problem) => runInOrder(() => rejectItem(item, problem)),
        discardItem: (itemId) => runInOrder(() => discardItem(itemId)),
    };
}
