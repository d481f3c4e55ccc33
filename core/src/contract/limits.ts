export const LIMITS = {
    fieldsPerMember: 200,
    childrenPerMember: 10,
    cardsPerMember: 100,
    liveInvitesPerMember: 200,
    liveTrustSharesPerMember: 100,
    sessionsPerMember: 20,
    openRelationsPerMember: 10_000,
    requestsPerDay: 500,
    reportsPerDay: 100,
    callsPerMinute: 600,
    failedCodeLookupsPerHour: 100,
    relationsPerBatch: 200,
    requestBodyBytes: 256 * 1024,
    outboxItems: 5_000,
} as const;

/** Lengths count Unicode code points. */
export const MAX_LENGTHS = {
    label: 100,
    value: 2_000,
    note: 2_000,
    email: 254,
    childName: 50,
    cardName: 40,
    recipientLabel: 60,
    reportReason: 2_000,
    deviceName: 100,
} as const;

export const CARD_DURATION_DAYS = { min: 1, max: 365 } as const;
export const AGE_CRITERION = { min: 13, max: 99 } as const;
export const STARS = { min: 1, max: 5 } as const;

export const SESSION_LIFETIME_DAYS = 90;
export const IDEMPOTENCY_KEY_RETENTION_DAYS = 90;
export const SUBJECT_RETENTION_MONTHS = 24;

export const NEARBY = {
    radiusMeters: 100,
    visibilityMinutes: 15,
    pingIntervalSeconds: 30,
    /** Shorter than pingIntervalSeconds, so that network jitter does not cause a refusal. */
    minPingIntervalSeconds: 25,
} as const;

export type LimitName = keyof typeof LIMITS;
