import type { Rating } from '@ambocard/core';
import type { Generated } from 'kysely';
import type { GeneratedTimestamp, Timestamp } from './columnTypes.ts';

export interface ReputationTables {
    rating: Rating & {
        id: Generated<string>;
        raterId: string | null;
        rateeSubjectId: string;
        updatedAt: GeneratedTimestamp;
    };
    trustShare: {
        id: string;
        memberId: string;
        code: string;
        recipientLabel: string | null;
        isRevoked: Generated<boolean>;
        createdAt: Timestamp;
        expiresAt: Timestamp;
    };
    block: {
        id: Generated<string>;
        blockerId: string;
        blockedSubjectId: string;
        relationId: string;
        createdAt: GeneratedTimestamp;
    };
    report: {
        id: Generated<string>;
        reporterId: string | null;
        reportedSubjectId: string;
        reason: string;
        createdAt: GeneratedTimestamp;
    };
}
