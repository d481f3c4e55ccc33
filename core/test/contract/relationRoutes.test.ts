import { describe, expect, test } from 'vitest';
import { relationNoteSchema, ROUTES } from '../../src/index.ts';
import { buildId, buildIds } from '../factories.ts';
import { getIssueMessages } from './getIssueMessages.ts';

describe('a request', () => {
    const schema = ROUTES.createRelation.body;
    const request = { id: buildId(1), cardId: buildId(2), expectedFieldIds: [], target: { inviteCode: 'code' } };

    test('does not override criteria by default', () => {
        expect(schema.parse(request).overrideCriteria).toBe(false);
    });

    test.each([
        ['a member ID as its target', { memberId: buildId(3) }],
        ['two targets', { inviteCode: 'code', nearbyHandle: buildId(3) }],
        ['an empty target', {}],
    ])('refuses %s', (_description, target) => {
        expect(schema.safeParse({ ...request, target }).success).toBe(false);
    });
});

test.each([
    ['accepts', 200, true],
    ['refuses', 201, false],
])('a batch %s %i relation IDs', (_description, idCount, expected) => {
    expect(ROUTES.getRelationBatch.body.safeParse({ relationIds: buildIds(idCount) }).success).toBe(expected);
});

test('a note keeps its line breaks', () => {
    expect(relationNoteSchema.parse('Met at the fair\r\nSells bikes')).toBe('Met at the fair\nSells bikes');
});

test('a note of 2,001 characters is refused', () => {
    expect(getIssueMessages(relationNoteSchema, 'a'.repeat(2_001))).toEqual(['note_too_long']);
});
