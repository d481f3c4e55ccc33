import type { FieldCategory, PresetKey, Purpose, RatingSummary } from '@ambocard/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { GeneratedTimestamp, Timestamp } from './columnTypes.ts';

export interface MemberTables {
    subject: {
        id: Generated<string>;
        hash: Buffer;
        suspendedAt: Timestamp | null;
        accountDeletedAt: Timestamp | null;
    };
    member: {
        id: Generated<string>;
        subjectId: string;
        country: string;
        legalName: string;
        firstName: string | null;
        birthDate: string;
        requiredCategories: Generated<FieldCategory[]>;
        minRating: number | null;
        minAge: number | null;
        ratingSummary: RatingSummary;
        createdAt: GeneratedTimestamp;
    };
    profileField: {
        id: string;
        memberId: string;
        category: FieldCategory;
        label: string;
        value: string;
        version: Generated<number>;
        sortIndex: GeneratedAlways<number>;
        updatedAt: Timestamp | null;
    };
    card: {
        id: string;
        memberId: string;
        name: string;
        purpose: Purpose;
        durationDays: number | null;
        presetKey: PresetKey | null;
        version: Generated<number>;
        contentDigest: Generated<string>;
        includesAge: Generated<boolean>;
        sortIndex: GeneratedAlways<number>;
    };
    cardField: { cardId: string; fieldId: string; memberId: string; category: FieldCategory };
    idempotencyKey: { memberId: string; keyHash: Buffer; operationId: string; createdAt: GeneratedTimestamp };
    failedCodeLookup: { clientKey: string; failedAt: GeneratedTimestamp };
}
