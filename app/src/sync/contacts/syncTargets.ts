import type { Field, FieldCategory, Relation } from '@ambocard/core';
import type { EntryKind, NewContactEntry } from '../../services/contacts/addressBook.ts';
import { addLabelSuffix } from './ownership.ts';

const ENTRY_KINDS: Partial<Record<FieldCategory, EntryKind>> = {
    phone: 'phone',
    email: 'email',
    address: 'address',
    social: 'url',
};

/** The expected content of one counterpart's contact. */
export interface SyncTarget {
    contactKey: string;
    relation: Relation;
    /** `disabled` means that a switch is off. Only `active` has entries, and only `ended` has the notice. */
    state: 'active' | 'ended' | 'disabled';
    entries: NewContactEntry[];
    /** Changes whenever `state` or `entries` does. It is persisted, so it contains no field value. */
    version: string;
}

export type SyncTargets = ReadonlyMap<string, SyncTarget>;

/** Returns one target per contactKey, from the pair's most recently accepted relation. */
export function createSyncTargets(relations: readonly Relation[], isSyncEnabled: boolean): SyncTargets {
    const targets = new Map<string, SyncTarget>();

    for (const relation of relations) {
        const { contactKey } = relation.counterpart;

        if (contactKey !== null && isAcceptedLater(relation, targets.get(contactKey)?.relation)) {
            targets.set(contactKey, createSyncTarget(contactKey, relation, isSyncEnabled));
        }
    }

    return targets;
}

function isAcceptedLater({ acceptedAt }: Relation, other: Relation | undefined): boolean {
    return acceptedAt !== null && (!other?.acceptedAt || Date.parse(acceptedAt) > Date.parse(other.acceptedAt));
}

function createSyncTarget(contactKey: string, relation: Relation, isSyncEnabled: boolean): SyncTarget {
    const state = getTargetState(relation, isSyncEnabled);
    const fields = state === 'active' ? relation.fields.filter((field) => field.category in ENTRY_KINDS) : [];
    const fieldVersions = fields.map((field) => `${field.id}@${field.version}`);

    return {
        contactKey,
        relation,
        state,
        entries: fields.flatMap(toEntries),
        version: [relation.id, state, ...fieldVersions].join(),
    };
}

function getTargetState(relation: Relation, isSyncEnabled: boolean): SyncTarget['state'] {
    if (!isSyncEnabled || !relation.contactSyncEnabled) {
        return 'disabled';
    }

    return relation.status === 'active' ? 'active' : 'ended';
}

function toEntries({ category, label, value }: Field): NewContactEntry[] {
    const kind = ENTRY_KINDS[category];

    return kind ? [{ kind, label: addLabelSuffix(label), value }] : [];
}
