import { changeFirstField, createPhone } from '../../support/contactSyncPhone.ts';
import { buildField, buildRelation } from '../../support/factories.ts';

const RELATION_COUNT = 2000;

const relations = Array.from({ length: RELATION_COUNT }, (_, index) =>
    buildRelation({
        fields: [
            buildField({ value: `+${46701000000 + index}` }),
            buildField({ category: 'email', value: `member${index}@example.com` }),
        ],
    })
);
const changedRelations = relations.with(1234, changeFirstField(relations[1234], { value: '+46700000001' }));

describe(`with ${RELATION_COUNT} synced relations`, () => {
    let phone;

    beforeEach(async () => {
        phone = createPhone();
        await phone.syncRelations(relations);
    });

    test('one changed field costs one entry write and no scan', async () => {
        const { reads, writes } = await phone.recordCalls(() => phone.syncRelations(changedRelations));

        expect(writes).toEqual(['updateEntry']);
        expect(reads).not.toContain('listContacts');
    });

    test('one changed field costs the same in a process that a push has launched', async () => {
        phone.restartApp({ isForeground: false });

        const { reads, writes } = await phone.recordCalls(() => phone.syncRelations(changedRelations));

        expect(writes).toEqual(['updateEntry']);
        expect(reads).not.toContain('listContacts');
    });

    test('one changed field stores one link', async () => {
        const setItem = jest.spyOn(phone.storage, 'set');

        await phone.syncRelations(changedRelations);

        expect(setItem.mock.calls.filter(([key]) => key.includes('/link/'))).toHaveLength(1);
    });

    test('an unchanged refresh touches no contact', async () => {
        const calls = await phone.recordCalls(() => phone.syncRelations(structuredClone(relations)));

        expect(calls).toEqual({ reads: [], writes: [] });
    });

    test('a return to the app costs one read and no write', async () => {
        const calls = await phone.recordCalls(phone.returnToApp);

        expect(calls).toEqual({ reads: ['listContacts'], writes: [] });
    });
});
