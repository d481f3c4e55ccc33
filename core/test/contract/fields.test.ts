import { describe, expect, test } from 'vitest';
import { createFieldInputSchema, ROUTES } from '../../src/index.ts';
import { buildIds } from '../factories.ts';
import { getIssueMessages } from './getIssueMessages.ts';

describe('createFieldInputSchema', () => {
    const schema = createFieldInputSchema('DK');
    const input = { category: 'phone', label: 'Home', value: '32 12 34 56' };

    test('normalizes the value for the given country', () => {
        expect(schema.parse(input)).toEqual({ ...input, value: '+4532123456' });
    });

    test('reports a refused value at its path', () => {
        const { error } = schema.safeParse({ ...input, value: '32 12' });

        expect(error.issues).toMatchObject([{ path: ['value'], message: 'phone_too_short' }]);
    });

    test('refuses a label of 101 characters', () => {
        expect(getIssueMessages(schema, { ...input, label: 'a'.repeat(101) })).toEqual(['label_too_long']);
    });
});

test.each([
    ['a comma-separated list', buildIds(2).join(','), buildIds(2)],
    ['a repeated parameter', buildIds(2), buildIds(2)],
    ['an empty parameter', '', []],
])('deleteField reads endRelationIds from %s', (_description, endRelationIds, expected) => {
    expect(ROUTES.deleteField.query.parse({ endRelationIds })).toEqual({ endRelationIds: expected });
});
