import { AGE_CRITERION, CARD_DURATION_DAYS, isInputErrorCode, MAX_LENGTHS, STARS } from '@ambocard/core';
import { i18n } from '../locales/i18n.ts';

const INPUT_LIMITS = { maxLengths: MAX_LENGTHS, durationDays: CARD_DURATION_DAYS, age: AGE_CRITERION, stars: STARS };

/** Translates the issue message of one of core's schemas, which is an input error code. */
export function formatInputError(issueMessage = ''): string {
    return i18n.t(`inputErrors:${isInputErrorCode(issueMessage) ? issueMessage : 'unknown'}`, INPUT_LIMITS);
}
