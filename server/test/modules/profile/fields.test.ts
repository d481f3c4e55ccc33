import { LIMITS } from '@ambocard/core';
import { describe, expect, test } from 'vitest';
import { FIELD_VALUE_CASES } from '../../../../core/test/rules/fieldValueCases.ts';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();

describe('typed and pasted values', () => {
    test.each(FIELD_VALUE_CASES.filter((inputCase) => inputCase.expected))(
        'normalizes $category: $description',
        async ({ category, input, expected }) => {
            const member = await api.createMember();

            expect((await member.createField(category, input)).value).toBe(expected);
        }
    );

    test.each(FIELD_VALUE_CASES.filter((inputCase) => inputCase.expectedErrorCode))(
        'refuses $category: $description',
        async ({ category, input, expectedErrorCode }) => {
            const member = await api.createMember();

            await expectProblem(member.createField(category, input), 'invalid_input', {
                issues: [{ path: 'value', code: expectedErrorCode }],
            });
        }
    );

    test("reads a national phone number in the member's country", async () => {
        const member = await api.createMember({ country: 'NO' });

        expect((await member.createField('phone', '406 12 345')).value).toBe('+4740612345');
    });
});

describe('editing a field', () => {
    test('gives the counterpart the new value and version', async () => {
        const { requester, recipient, requesterCard, relationId } = await api.createActiveRelation();

        await requester.editField(requesterCard.fields[0], { value: '070-174 06 21' });

        expect((await recipient.getRelation(relationId)).fields).toMatchObject([{ value: '+46701740621', version: 2 }]);
    });

    test('refuses a stale baseVersion', async () => {
        const member = await api.createMember();
        const field = await member.createField('custom');
        await member.editField(field, { value: 'First edit' });

        await expectProblem(member.editField(field, { value: 'Second edit' }), 'version_conflict');
    });

    test('refuses to create a field that exists', async () => {
        const member = await api.createMember();

        await expectProblem(
            member.editField(await member.createField('custom'), { baseVersion: undefined }),
            'version_conflict'
        );
    });

    test('does not recreate a deleted field', async () => {
        const member = await api.createMember();
        const field = await member.createField('custom');
        await member.call('deleteField', { params: { id: field.id } });

        await expectProblem(member.editField(field), 'field_not_found');
    });

    test('refuses a change of category', async () => {
        const member = await api.createMember();

        await expectProblem(
            member.editField(await member.createField('phone'), { category: 'custom' }),
            'category_immutable'
        );
    });

    test.each([1, undefined])("treats a counterpart's field as unknown, with baseVersion=%s", async (baseVersion) => {
        const { recipient, requesterCard } = await api.createActiveRelation();

        await expectProblem(recipient.editField(requesterCard.fields[0], { baseVersion }), 'field_not_found');
    });
});

describe('the age field', () => {
    test('cannot be created', async () => {
        await expectProblem((await api.createMember()).createField('age', '18'), 'field_locked');
    });

    test('cannot be edited, even under another category', async () => {
        const member = await api.createMember();
        const { fields } = await member.call('getProfile');

        await expectProblem(member.editField(fields[0], { category: 'custom' }), 'field_locked');
    });

    test('cannot be deleted', async () => {
        const member = await api.createMember();
        const { fields } = await member.call('getProfile');

        await expectProblem(member.call('deleteField', { params: { id: fields[0].id } }), 'field_locked');
    });
});

describe('limits', () => {
    test("concurrent writes store no more children's names than the limit", async () => {
        const member = await api.createMember();

        await Promise.allSettled(Array.from({ length: 15 }, () => member.createField('children')));

        const { fields } = await member.call('getProfile');
        expect(fields.filter((field) => field.category === 'children')).toHaveLength(LIMITS.childrenPerMember);
    });

    test('a field past the limit is refused with the name of the limit', async () => {
        const member = await api.createMember();
        await member.createCard({ categories: Array(LIMITS.fieldsPerMember - 1).fill('custom') });

        await expectProblem(member.createField('custom'), 'limit_exceeded', {
            status: 409,
            limit: { name: 'fieldsPerMember', value: 200 },
        });
    });
});
