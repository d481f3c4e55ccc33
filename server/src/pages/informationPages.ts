import {
    IDEMPOTENCY_KEY_RETENTION_DAYS,
    MIN_MEMBER_AGE,
    NEARBY,
    RATING_DELAY_HOURS,
    SESSION_LIFETIME_DAYS,
    SUBJECT_RETENTION_MONTHS,
} from '@ambocard/core';
import type { FastifyInstance } from 'fastify';
import { sendPage } from './sendPage.ts';

const DOCUMENT_PATHS = { privacy: '/privacy', terms: '/terms', deleteAccount: '/delete-account' };

/** The documents quote the constants that the server enforces, so the two cannot disagree. */
const DOCUMENT_VALUES = {
    minAge: MIN_MEMBER_AGE,
    ratingDelayHours: RATING_DELAY_HOURS,
    nearbyMinutes: NEARBY.visibilityMinutes,
    nearbyMeters: NEARBY.radiusMeters,
    sessionDays: SESSION_LIFETIME_DAYS,
    idempotencyKeyDays: IDEMPOTENCY_KEY_RETENTION_DAYS,
    subjectMonths: SUBJECT_RETENTION_MONTHS,
};

/** Adds the home page and the legal documents. */
export function addInformationPages(server: FastifyInstance): void {
    const options = { schema: { hide: true } };

    server.get('/', options, (_request, reply) => sendPage(reply, 'home'));

    for (const [documentKey, path] of Object.entries(DOCUMENT_PATHS)) {
        server.get(path, options, (_request, reply) =>
            sendPage(reply, 'document', { documentKey, documentValues: DOCUMENT_VALUES })
        );
    }
}
