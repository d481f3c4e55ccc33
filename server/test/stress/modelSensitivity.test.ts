import { expect, test } from 'vitest';
import { setUpModelTest } from './model/modelTest.ts';

const SEED = 1;

const { api, checkSequence } = setUpModelTest();

test.each([
    ['the card', 'member_id in (select owner_id from field_grant where viewer_id = current_member_id())'],
    [
        'the status',
        `id in (
            select field_id from relation_side join card_field on card_id = counterpart_card_id
            where relation_side.member_id = current_member_id()
        )`,
    ],
])('the model test fails when the field policy ignores %s', async (_description, condition) => {
    await api.queryAsOwner(`alter policy granted_fields on profile_field using (${condition})`);

    await expect(checkSequence(SEED, { endOnFailure: true })).rejects.toMatchObject({
        cause: { message: expect.stringContaining('fields readable by SQL') },
    });
});
