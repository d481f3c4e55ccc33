import { AGE_CRITERION, CARD_DURATION_DAYS, MAX_LENGTHS, STARS } from './limits.ts';

/**
 * Causes of invalid input that a member can fix. A schema uses the code as its issue message: the app translates the
 * code, and the API sends the description with it.
 */
export const INPUT_ERRORS = {
    value_empty: 'the value is empty',
    value_too_long: `the value is longer than ${MAX_LENGTHS.value} characters`,
    text_invalid: 'the text contains a NUL character or an unpaired surrogate',
    label_too_long: `the label is longer than ${MAX_LENGTHS.label} characters`,
    phone_invalid: 'the value is not a phone number',
    phone_too_short: 'the phone number is too short',
    phone_too_long: 'the phone number is too long',
    phone_country_unknown: 'the country code is missing or unknown',
    phone_has_extension: 'E.164 has no extension; put it in the label',
    phone_multiple: 'enter one phone number per field',
    email_invalid: 'the value is not an e-mail address',
    email_too_long: `the e-mail address is longer than ${MAX_LENGTHS.email} characters`,
    email_multiple: 'enter one address per field',
    link_invalid: 'the value is not a link',
    link_not_https: 'the link must use https',
    link_incomplete: 'enter the full link',
    link_multiple: 'enter one link per field',
    link_has_credentials: 'the link must not contain a user name or password',
    child_name_too_long: `the name is longer than ${MAX_LENGTHS.childName} characters`,
    card_name_empty: 'the card name is empty',
    card_name_too_long: `the card name is longer than ${MAX_LENGTHS.cardName} characters`,
    card_fields_empty: 'a card needs at least one field',
    duration_invalid: `the duration must be ${CARD_DURATION_DAYS.min} to ${CARD_DURATION_DAYS.max} whole days`,
    min_age_invalid: `the minimum age must be a whole number from ${AGE_CRITERION.min} to ${AGE_CRITERION.max}`,
    min_rating_invalid: `the minimum rating must be from ${STARS.min} to ${STARS.max}, in steps of 0.1`,
    stars_invalid: `a rating parameter must be ${STARS.min} to ${STARS.max} whole stars`,
    note_too_long: `the note is longer than ${MAX_LENGTHS.note} characters`,
    reason_empty: 'the reason is empty',
    reason_too_long: `the reason is longer than ${MAX_LENGTHS.reportReason} characters`,
    recipient_label_too_long: `the label is longer than ${MAX_LENGTHS.recipientLabel} characters`,
    device_name_too_long: `the device name is longer than ${MAX_LENGTHS.deviceName} characters`,
    invite_expiry_invalid: 'a reusable invite needs an expiry within the next 30 days',
} as const;

export type InputErrorCode = keyof typeof INPUT_ERRORS;

export function isInputErrorCode(message: string): message is InputErrorCode {
    return Object.hasOwn(INPUT_ERRORS, message);
}
