import type { Card, Criteria, Field, Invite, Profile, Relation, TrustShare } from '@ambocard/core';
import type { OutboxState } from './outbox/outbox.ts';
import type { QueuedRouteName } from './outbox/outboxItem.ts';

interface PendingFlag {
    /** The outbox holds a write for this record. */
    isPendingSync: boolean;
}

interface RevocationFlag {
    /** The code keeps working until the queued revocation is sent. */
    isRevocationPending: boolean;
}

export type FieldView = Field & PendingFlag;
export type CardView = Card & PendingFlag;
export type InviteView = Invite & RevocationFlag;
export type TrustShareView = TrustShare & RevocationFlag;

export interface ProfileView extends Profile {
    fields: FieldView[];
    cards: CardView[];
    criteria: Criteria & PendingFlag;
}

export interface RelationView extends Relation, PendingFlag {
    pendingWrites: QueuedRouteName[];
    /** The relation is closed on this device, but the counterpart has access until the queued write is sent. */
    isEndPending: boolean;
}

/** What screens read: the cache, with the outbox and the current time applied. */
export interface MemberView {
    profile: ProfileView | null;
    relations: RelationView[];
    relationsById: ReadonlyMap<string, RelationView>;
    hasLoadedRelations: boolean;
    invites: InviteView[];
    trustShares: TrustShareView[];
    outbox: OutboxState;
}
