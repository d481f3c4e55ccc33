import { describe, expect, test } from 'vitest';
import { categoryListSchema, createTextSchema, idListSchema } from '../../src/index.ts';
import { buildId } from '../factories.ts';
import { getIssueMessages } from './getIssueMessages.ts';

test('idListSchema merges IDs that differ only in case', () => {
    expect(idListSchema.parse([buildId(1).toUpperCase(), buildId(1)])).toEqual([buildId(1)]);
});

test('categoryListSchema returns distinct categories in display order', () => {
    expect(categoryListSchema.parse(['email', 'phone', 'email'])).toEqual(['phone', 'email']);
});

describe('createTextSchema', () => {
    const schema = createTextSchema({ maxLength: 3, tooLongCode: 'label_too_long' });

    test('measures the text after normalizing it', () => {
        expect(schema.parse('  A\u030asa  ')).toBe('\u00c5sa');
    });

    test('measures code points', () => {
        expect(schema.parse('🚲🚲🚲')).toBe('🚲🚲🚲');
    });

    test('refuses longer text with tooLongCode', () => {
        expect(getIssueMessages(schema, 'Maja')).toEqual(['label_too_long']);
    });

    test('reports only text_invalid for text that cannot be stored', () => {
        expect(getIssueMessages(schema, 'Maja\0')).toEqual(['text_invalid']);
    });
});
