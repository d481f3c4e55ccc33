import type { Language } from '@ambocard/core';

export interface NotificationTables {
    pushToken: { sessionId: string; token: string; language: Language };
}
