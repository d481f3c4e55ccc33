/** Returns `previous` when `next` has the same JSON, so that an unchanged value causes no render or storage write. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
    if (previous === undefined || previous === next) {
        return next;
    }

    return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

/** Returns `records` with `record` in place of the one with its ID. An unknown ID changes nothing. */
export function replaceRecord<Item extends { id: string }>(records: readonly Item[], record: Item): Item[] {
    return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function removeRecord<Item extends { id: string }>(records: readonly Item[], id: string): Item[] {
    return records.filter((record) => record.id !== id);
}
