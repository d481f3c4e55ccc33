import type { Language, PushData } from '@ambocard/core';
import type { Generated } from 'kysely';
import type { GeneratedTimestamp, Timestamp } from './columnTypes.ts';

export interface NotificationTables {
    pushToken: {
        id: Generated<string>;
        sessionId: string;
        token: string;
        language: Language;
        /** Whether data has changed since the last background message. */
        isRefreshPending: Generated<boolean>;
        refreshSentAt: Timestamp | null;
    };
    pushTicket: { id: string; pushTokenId: string; data: PushData; createdAt: GeneratedTimestamp };
}
