import { LIMITS } from '@ambocard/core';

const NESTING_DEPTH = 40_000;

/** JSON text instead of values, because JSON.stringify cannot produce an infinite number or this nesting depth. */
export const JSON_FRAGMENTS = {
    null: 'null',
    boolean: 'true',
    object: '{"toString":1,"length":1e9}',
    'empty array': '[]',
    'array of null': '[null]',
    'long array': `[${Array(50_000).fill(0).join()}]`,
    'nested arrays': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
    'nested objects': `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
    'negative zero': '-0',
    'negative number': '-1',
    fraction: '1.5',
    'largest int32': '2147483647',
    'int32 overflow': '2147483648',
    'unsafe integer': '9007199254740993',
    'subnormal number': '5e-324',
    'infinite number': '1e999',
    'empty string': '""',
    'NUL byte': String.raw`"a\u0000b"`,
    'lone high surrogate': String.raw`"a\ud800b"`,
    'lone low surrogate': String.raw`"a\udc00b"`,
    'SQL and array syntax': JSON.stringify(`'; -- $1 %s {"a",NULL} \\`),
    'prototype key': '"__proto__"',
    'long string': JSON.stringify('a'.repeat(200_000)),
    'combining marks': JSON.stringify(`a${'\u0301\u0316'.repeat(50_000)}`),
    'first date': '"0000-01-01T00:00:00+23:59"',
    'last date': '"9999-12-31T23:59:59.999999999-23:59"',
    'nonexistent date': '"2027-02-30T24:00:60Z"',
};

/** Percent-encoded text for a path segment or a query value. */
export const URL_FRAGMENTS = {
    'NUL byte': 'a%00b',
    'lone surrogate': '%ED%A0%80',
    'invalid UTF-8': '%FF%FE',
    'incomplete escape': '%',
    'line break': 'a%0D%0Ab',
    'parent directory': '..%2F..%2Fpackage.json',
    markup: '%3Cscript%3E',
    'prototype key': '__proto__',
    'infinite number': '1e999',
    'long text': 'a'.repeat(1_999),
    'oversized text': 'a'.repeat(10_000),
};

export const MALFORMED_BODIES = {
    oversized: { body: JSON.stringify({ value: 'a'.repeat(LIMITS.requestBodyBytes) }) },
    truncated: { body: '{"value":' },
    'unclosed arrays': { body: '['.repeat(200_000) },
    binary: { body: Buffer.from([0x00, 0xff, 0xfe, 0x80]) },
    'prototype key': { body: '{"__proto__":{"overrideCriteria":true}}' },
    'unknown content type': { body: '<value/>', contentType: 'application/xml' },
};
