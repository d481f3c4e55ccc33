import { isApiErrorCode, isInputErrorCode, LIMITS, type LimitName, type Problem } from '@ambocard/core';
import { ApiError, NetworkError } from '../api/errors.ts';
import { i18n } from '../locales/i18n.ts';
import { OutboxFullError } from '../sync/outbox/outbox.ts';
import { formatInputError } from './inputErrors.ts';

function isLimitName(name: string): name is LimitName {
    return Object.hasOwn(LIMITS, name);
}

/** Returns the most specific reason that `problem` gives. */
export function formatProblem({ code, issues = [], limit }: Problem): string {
    const inputErrorCode = issues.map((issue) => issue.code).find(isInputErrorCode);

    if (inputErrorCode) {
        return formatInputError(inputErrorCode);
    }

    if (limit && isLimitName(limit.name)) {
        return i18n.t(`errors:limits.${limit.name}`, { limit: limit.value });
    }

    return isApiErrorCode(code) ? i18n.t(`errors:api.${code}`) : i18n.t('errors:unexpected');
}

export function formatError(error: unknown): string {
    if (error instanceof ApiError) {
        return formatProblem(error.problem);
    }

    if (error instanceof OutboxFullError) {
        return i18n.t('errors:limits.outboxItems', { limit: LIMITS.outboxItems });
    }

    return error instanceof NetworkError ? i18n.t('errors:network.message') : i18n.t('errors:unexpected');
}
