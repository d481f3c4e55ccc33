import type { FieldCategory, InputErrorCode } from '../../src/index.ts';

export interface FieldValueCase {
    description: string;
    category: FieldCategory;
    input: string;
    expected?: string;
    expectedErrorCode?: InputErrorCode;
}

type CaseRow<Expected> = [description: string, input: string, expected: Expected];

function createAcceptedCases(category: FieldCategory, rows: CaseRow<string>[]): FieldValueCase[] {
    return rows.map(([description, input, expected]) => ({ description, category, input, expected }));
}

function createRefusedCases(category: FieldCategory, rows: CaseRow<InputErrorCode>[]): FieldValueCase[] {
    return rows.map(([description, input, expectedErrorCode]) => ({ description, category, input, expectedErrorCode }));
}

/** What a member in Sweden might type or paste. The tests of the rule, the form and the API share these cases. */
export const FIELD_VALUE_CASES: FieldValueCase[] = [
    ...createAcceptedCases('phone', [
        ['a national number', '070-174 06 05', '+46701740605'],
        ['a bracketed trunk prefix', '+46 (0)70-174 06 05', '+46701740605'],
        ['00 for the plus sign', '0046 70 174 06 05', '+46701740605'],
        ['a bracketed country code', '(+46) 70 174 06 05', '+46701740605'],
        ['bidirectional isolates', '\u2068+46 70 174 06 05\u2069', '+46701740605'],
        ['digits from an Arabic keyboard', '٠٧٠١٧٤٠٦٠٥', '+46701740605'],
        ['a full-width plus sign and digits', '＋４５ ３２１２３４５６', '+4532123456'],
        ['typographic dashes', '070\u2013174\u201106\u221205', '+46701740605'],
        ['a significant zero after the country code', '+242 06 123 4567', '+242061234567'],
        ['a slash after the area code', '+49 (0)30/23125 123', '+493023125123'],
        ['a tel: link', 'tel:+46-70-174-06-05', '+46701740605'],
        ['a percent-encoded tel: link', 'tel:%2B46%2070%201740605', '+46701740605'],
        ['a label with a colon', 'Tel: 070-174 06 05', '+46701740605'],
        ['an abbreviated label', 'Mob. 070-174 06 05', '+46701740605'],
        ['a comma after the number', '070-174 06 05,', '+46701740605'],
        ['an unknown range with its country code', '+44 7700 900123', '+447700900123'],
    ]),
    ...createRefusedCases('phone', [
        ['an extension after x', '+1 202-555-0143 x27', 'phone_has_extension'],
        ['an extension in Swedish', '08-465 004 00 ankn. 12', 'phone_has_extension'],
        ['an extension in a tel: link', 'tel:+12025550143;ext=27', 'phone_has_extension'],
        ['half a number', '070 174', 'phone_too_short'],
        ['a mobile number that lacks a digit', '070-174 06 0', 'phone_too_short'],
        ['an international number that lacks a digit', '+46 70 174 06 0', 'phone_too_short'],
        ['a mobile number with an extra digit', '+46 70 174 06 055', 'phone_too_long'],
        ['more than 15 digits', '+49 30 2312 5123 45678', 'phone_too_long'],
        ['two numbers and a comma', '070-174 06 05, 070-174 06 06', 'phone_multiple'],
        ['two numbers on two lines', '0701740605\n+46701740606', 'phone_multiple'],
        ['two numbers and a word', '070-174 06 05 or 070-174 06 06', 'phone_multiple'],
        ['alternative last digits', '08-46 50 04/05', 'phone_multiple'],
        ['the letter O for the first zero', 'O70-174 06 05', 'phone_invalid'],
        ['the letter O inside a number', '070-174 O6 05', 'phone_invalid'],
        ['a vanity number', '+1 800 FLOWERS', 'phone_invalid'],
        ['a footnote digit', '08-46 50 04²', 'phone_invalid'],
        ['an unassigned country code', '+999 123 456 789', 'phone_country_unknown'],
    ]),
    ...createAcceptedCases('email', [
        ['outer spaces and capitals', ' Maja.Lind+bike@Example.COM ', 'Maja.Lind+bike@example.com'],
        ['a mailto: link', 'mailto:maja@example.com', 'maja@example.com'],
        ['a mailto: link with a query', 'MAILTO:maja%2Bbike@example.com?cc=erik@example.com', 'maja+bike@example.com'],
        ['a non-ASCII domain', 'maja@bücher.example', 'maja@bücher.example'],
        ['a non-ASCII local part', 'åsa@example.com', 'åsa@example.com'],
        ['a display name', 'Maja Lind <maja@example.com>', 'maja@example.com'],
        ['a quoted display name with a comma', '"Lind, Maja" <maja@example.com>;', 'maja@example.com'],
        ['a label with a colon', 'E-mail: maja@example.com', 'maja@example.com'],
        ['a full stop after the address', 'maja@example.com.', 'maja@example.com'],
        ['enclosing quotes', "'maja@example.com'", 'maja@example.com'],
        ['a typographic apostrophe', 'o’brien@example.com', "o'brien@example.com"],
        ['a full-width at sign', 'maja＠example.com', 'maja@example.com'],
    ]),
    ...createRefusedCases('email', [
        ['two addresses and a comma', 'maja@example.com, erik@example.com', 'email_multiple'],
        ['an address before a named one', 'maja@example.com; Erik <erik@example.com>', 'email_multiple'],
        ['a mailto: link with two recipients', 'mailto:maja@example.com,erik@example.com', 'email_multiple'],
        ['a malformed escape in a mailto: link', 'mailto:maja%zz@example.com', 'email_invalid'],
        ['a doubled at sign', 'maja@@example.com', 'email_invalid'],
        ['no at sign', 'maja.example.com', 'email_invalid'],
        ['no top-level domain', 'maja@example', 'email_invalid'],
        ['a comma for the dot', 'maja@example,com', 'email_invalid'],
        ['a space in the local part', 'maja lind@example.com', 'email_invalid'],
        ['consecutive dots', 'maja..lind@example.com', 'email_invalid'],
        ['a profile link with an at sign', 'social.example/@maja.lind', 'email_invalid'],
        ['255 characters', `${'a'.repeat(243)}@example.com`, 'email_too_long'],
    ]),
    ...createAcceptedCases('social', [
        ['a host and a path', 'social.example/maja', 'https://social.example/maja'],
        ['a site name alone', 'example.com', 'https://example.com'],
        ['a capitalized scheme and host', 'Https://Social.example/Maja', 'https://social.example/Maja'],
        ['one slash after the scheme', 'https:/social.example/maja', 'https://social.example/maja'],
        ['a port without a scheme', 'social.example:8443/maja', 'https://social.example:8443/maja'],
        ['a non-ASCII host and path', 'BÜCHER.example/Åsa', 'https://bücher.example/Åsa'],
        ['an ideographic full stop in the host', 'social。example/maja', 'https://social.example/maja'],
        ['an underscore in a subdomain', 'https://maja_l.example.com', 'https://maja_l.example.com'],
        ['a handle in the path', 'social.example/@maja.lind', 'https://social.example/@maja.lind'],
        ['a link in the query', 'a.example/?url=https://b.example', 'https://a.example/?url=https://b.example'],
        ['a path that ends with punctuation', 'wiki.example/Maja_(Jr.)', 'https://wiki.example/Maja_(Jr.)'],
        ['words before the link', 'Follow me! https://social.example/maja', 'https://social.example/maja'],
        ['a label and angle brackets', 'Photos: <https://social.example/maja>', 'https://social.example/maja'],
    ]),
    ...createRefusedCases('social', [
        ['http', 'http://social.example/maja', 'link_not_https'],
        ['a script URL', 'javascript:alert(1)', 'link_not_https'],
        ['the scheme of another app', 'photos://user?name=maja', 'link_not_https'],
        ['a handle', '@maja', 'link_incomplete'],
        ['a handle with a dot', '@maja.lind', 'link_incomplete'],
        ['a dotted handle without its at sign', 'maja.lind', 'link_incomplete'],
        ['a federated handle', '@maja@social.example', 'link_incomplete'],
        ['a scheme alone', 'https://', 'link_incomplete'],
        ['a user name and a password', 'https://maja:secret@social.example/', 'link_has_credentials'],
        ['a user name that looks like a host', 'https://social.example@other.example/', 'link_has_credentials'],
        ['two links and a space', 'social.example/maja photos.example/maja', 'link_multiple'],
        ['a site name before a link', 'example.com https://social.example/maja', 'link_multiple'],
        ['a link pasted twice', 'https://social.example/majahttps://social.example/maja', 'link_multiple'],
        ['a space in the path', 'https://social.example/maja lind', 'link_invalid'],
        ['a space in the host', 'https://my social.example/maja', 'link_invalid'],
        ['a port above 65535', 'https://social.example:65536/maja', 'link_invalid'],
        ['an IP address', 'https://192.0.2.1/maja', 'link_invalid'],
        ['a division slash in the host', 'https://social.example\u2215maja.example', 'link_invalid'],
        ['a link that its scheme takes past the limit', 'social.example/'.padEnd(2_000, 'a'), 'value_too_long'],
    ]),
    ...createAcceptedCases('address', [
        [
            'Windows line endings',
            'c/o Berg\r\nLindvägen 4, lgh 1102\r\n123 45 Exempelby\r\n',
            'c/o Berg\nLindvägen 4, lgh 1102\n123 45 Exempelby',
        ],
    ]),
    ...createAcceptedCases('relationship', [
        ['a line break in a single-line value', 'Living\ntogether', 'Living together'],
    ]),
    ...createAcceptedCases('children', [
        ['a combining ring', 'A\u030asa', '\u00c5sa'],
        ['50 code points outside the BMP', '𠮷'.repeat(50), '𠮷'.repeat(50)],
    ]),
    ...createRefusedCases('children', [['51 characters', 'a'.repeat(51), 'child_name_too_long']]),
    ...createAcceptedCases('custom', [
        ['HTML', '<b>R&D</b>', '<b>R&D</b>'],
        ['an emoji with a joiner', '👩\u200d🔧', '👩\u200d🔧'],
    ]),
    ...createRefusedCases('custom', [
        ['spaces and a zero-width space', '  \u200b ', 'value_empty'],
        ['2,001 characters', 'a'.repeat(2_001), 'value_too_long'],
        ['a NUL character', 'a\u0000b', 'text_invalid'],
        ['an unpaired surrogate', 'a\ud83d', 'text_invalid'],
    ]),
];
