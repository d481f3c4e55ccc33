import type { FieldCategory, InviteKind, Offer, Purpose, RelationStatus } from '@ambocard/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columnTypes.ts';

export type RelationRole = 'requester' | 'recipient';

export interface RelationTable {
    id: string;
    storedStatus: Generated<RelationStatus>;
    purpose: Purpose;
    requestedCategories: FieldCategory[];
    termsVersion: Generated<number>;

    requesterId: string | null;
    requesterCardId: string | null;
    requesterOffer: Offer;
    requesterAgreedCategories: Generated<FieldCategory[]>;
    requesterExpiresAt: Timestamp | null;
    requesterFirstName: string | null;
    requesterLegalName: string | null;
    requesterContactKey: string | null;

    recipientId: string | null;
    recipientCardId: string | null;
    recipientOffer: Offer | null;
    recipientAgreedCategories: Generated<FieldCategory[]>;
    recipientExpiresAt: Timestamp | null;
    recipientFirstName: string | null;
    /** Null until activation, when the requester may first see it. */
    recipientLegalName: string | null;
    recipientContactKey: string | null;

    deletedSubjectId: string | null;
    createdAt: Timestamp;
    lapsesAt: Timestamp;
    acceptedAt: Timestamp | null;
    deadlineAt: GeneratedAlways<string | null>;
    closedAt: Timestamp | null;
    closedBy: RelationRole | null;
}

interface RelationSideView extends RelationTable {
    status: RelationStatus;
    role: RelationRole;
    /** Whose turn it is while the relation is pending. A counter-offer passes the turn to the requester. */
    responderRole: RelationRole;
    memberId: string | null;
    ownCardId: string | null;
    ownOffer: Offer | null;
    ownAgreedCategories: FieldCategory[];
    counterpartId: string | null;
    counterpartCardId: string | null;
    counterpartOffer: Offer | null;
    counterpartFirstName: string | null;
    counterpartLegalName: string | null;
    counterpartContactKey: string | null;
}

export interface RelationTables {
    relation: RelationTable;
    relationSide: RelationSideView;
    relationSetting: {
        memberId: string;
        relationId: string;
        note: Generated<string>;
        contactSyncEnabled: Generated<boolean>;
    };
    invite: {
        id: string;
        memberId: string;
        code: string;
        kind: InviteKind;
        isUsed: Generated<boolean>;
        isRevoked: Generated<boolean>;
        createdAt: Timestamp;
        expiresAt: Timestamp;
    };
    nearbyPing: {
        memberId: string;
        handle: string;
        visibleUntil: Timestamp;
        lat: number | null;
        lng: number | null;
        pingedAt: Timestamp | null;
    };
}
