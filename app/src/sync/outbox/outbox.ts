import { LIMITS, type Problem } from '@ambocard/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '../concurrency.ts';
import { OUTBOX_NAME_PREFIX, type MemberStorage } from '../memberStorage.ts';
import {
    isNotice,
    outboxItemSchema,
    type DisplayData,
    type Notice,
    type OutboxItem,
    type QueuedRouteName,
} from './outboxItem.ts';
import { findSupersededItems, isRevocation } from './revocations.ts';
import { createVersionChain, findReplacementCreate } from './versionChain.ts';

/** Both lists are in the order of the member's actions. */
export interface OutboxState {
    items: OutboxItem[];
    notices: Notice[];
}

interface NewItem extends DisplayData {
    id: string;
    routeName: QueuedRouteName;
    input: unknown;
}

/** Every change is stored before it reaches the state. */
export interface Outbox extends Pick<StoreApi<OutboxState>, 'getState' | 'subscribe'> {
    addItem: (newItem: NewItem) => Promise<void>;
    completeItem: (item: OutboxItem) => Promise<void>;
    rejectItem: (item: OutboxItem, problem: Problem) => Promise<void>;
    /** Removes a queued item or a notice. */
    discardItem: (itemId: string) => Promise<void>;
}

export class OutboxFullError extends Error {
    override readonly name = 'OutboxFullError';
}

function toState(entries: readonly OutboxItem[]): OutboxState {
    const sortedEntries = [...entries].sort((first, second) => first.sequence - second.sequence);

    return { items: sortedEntries.filter((item) => !item.problem), notices: sortedEntries.filter(isNotice) };
}

export async function loadOutbox(storage: MemberStorage): Promise<Outbox> {
    const storedEntries = await storage.readEntries(OUTBOX_NAME_PREFIX, outboxItemSchema);
    const entries = new Map(storedEntries.map((item) => [item.id, item]));
    const store = createStore(() => toState(storedEntries));
    const versionChain = createVersionChain();
    const runInOrder = createTaskQueue();
    let lastSequence = storedEntries.reduce((highest, item) => Math.max(highest, item.sequence), 0);

    /** Writes before it removes: after a crash in between, a leftover item is replayed or superseded again. */
    async function commitChanges(writtenItems: OutboxItem[], removedItems: OutboxItem[]): Promise<void> {
        await storage.writeEntries(writtenItems.map((item) => [OUTBOX_NAME_PREFIX + item.id, item]));
        await storage.removeEntries(removedItems.map((item) => OUTBOX_NAME_PREFIX + item.id));
        writtenItems.forEach((item) => entries.set(item.id, item));
        removedItems.forEach((item) => entries.delete(item.id));
        store.setState(toState([...entries.values()]));
    }

    async function addItem(newItem: NewItem): Promise<void> {
        const { items } = store.getState();
        const createdAt = new Date().toISOString();
        lastSequence += 1;
        const item = outboxItemSchema.parse({ ...newItem, sequence: lastSequence, createdAt });

        if (items.length >= LIMITS.outboxItems && !isRevocation(item)) {
            throw new OutboxFullError(`The outbox has reached outboxItems=${LIMITS.outboxItems}`);
        }

        const supersededItems = findSupersededItems([...items, item]);
        await commitChanges([versionChain.rebaseItem(item)], supersededItems);
    }

    async function completeItem(appliedItem: OutboxItem): Promise<void> {
        versionChain.recordAppliedItem(appliedItem);

        const otherItems = store.getState().items.filter((item) => item.id !== appliedItem.id);
        const rebasedItems = otherItems.map(versionChain.rebaseItem).filter((item) => item !== entries.get(item.id));
        await commitChanges(rebasedItems, [appliedItem]);
    }

    async function rejectItem(item: OutboxItem, problem: Problem): Promise<void> {
        // An item that was discarded while its request was in flight needs no notice.
        if (entries.has(item.id)) {
            await commitChanges([{ ...item, problem }], []);
        }
    }

    async function discardItem(itemId: string): Promise<void> {
        const item = entries.get(itemId);

        if (item) {
            const replacement = isNotice(item) ? undefined : findReplacementCreate(item, store.getState().items);
            await commitChanges(replacement ? [replacement] : [], [item]);
        }
    }

    await commitChanges([], findSupersededItems(store.getState().items));

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        addItem: (newItem) => runInOrder(() => addItem(newItem)),
        completeItem: (item) => runInOrder(() => completeItem(item)),
        rejectItem: (item, problem) => runInOrder(() => rejectItem(item, problem)),
        discardItem: (itemId) => runInOrder(() => discardItem(itemId)),
    };
}
