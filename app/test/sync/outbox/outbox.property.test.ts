import * as fc from 'fast-check';
import { buildField, buildProfile } from '../../support/factories.ts';
import { createField, editField } from '../../support/phoneActions.ts';
import { startPhone } from '../../support/startPhone.ts';
import { installFieldRules } from './fieldRules.ts';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 40 };

const FAULTS = [
    {},
    { putField: { isResponseDropped: true } },
    { putField: { errorCode: 'internal_error' } },
    { '*': { isResponseDropped: true } },
    { '*': { isRefused: true } },
];

function pickItem(items, choice) {
    return items[choice % items.length];
}

/** Every written value is unique. `ownEdits` maps each of this phone's values to the one that its form showed. */
const STEPS = {
    async editField({ phone, ownEdits }, choice) {
        const field = pickItem(phone.view.profile.fields, choice);
        const value = `own ${ownEdits.size}`;

        ownEdits.set(value, field.value);
        await editField(phone, value, field);
    },
    async createField({ phone, ownEdits }) {
        const value = `own ${ownEdits.size}`;

        ownEdits.set(value, undefined);
        await createField(phone, value);
    },
    editOnOtherDevice({ phone, server }, choice) {
        server.writeField(pickItem(phone.stub.account.profile.fields, choice).id, `other ${server.history.length}`);
    },
    async discardItem({ phone }, choice) {
        const item = pickItem(phone.view.outbox.items, choice);

        if (item) {
            await phone.runtime.discardItem(item.id);
        }
    },
    setFault: ({ phone }, choice) => phone.stub.setFaults(pickItem(FAULTS, choice)),
    disconnect: ({ phone }) => phone.services.connectivity.setOnline(false),
    reconnect: ({ phone }) => phone.syncOnline(),
    restart: ({ phone }) => phone.restart(),
};

const ONE_DEVICE_STEPS = ['editField', 'editField', 'createField', 'setFault', 'disconnect', 'reconnect', 'restart'];
const TWO_DEVICE_STEPS = [...ONE_DEVICE_STEPS, 'editOnOtherDevice'];

/** Runs random sequences of `stepNames`, ends each with a faultless sync, and passes the outcome to `assertOutcome`. */
function checkProperty(stepNames, assertOutcome) {
    const sequences = fc.array(fc.tuple(fc.constantFrom(...stepNames), fc.nat()), { maxLength: 40, size: 'max' });

    async function runSequence(steps) {
        const phone = await startPhone({
            profile: buildProfile({ fields: [buildField({ category: 'custom' })], cards: [] }),
        });
        const context = { phone, server: installFieldRules(phone), ownEdits: new Map() };

        for (const [stepName, choice] of steps) {
            await STEPS[stepName](context, choice);
        }

        phone.stub.setFaults({});
        // The first sync can still meet the failure of a request that was in flight.
        await phone.syncOnline();
        await phone.syncOnline();
        assertOutcome(context);
    }

    return fc.assert(fc.asyncProperty(sequences, runSequence), PROPERTY_OPTIONS);
}

test("applies each of one device's writes exactly once, in order", () =>
    checkProperty(ONE_DEVICE_STEPS, ({ server, ownEdits }) => {
        expect(server.history.map(({ value }) => value)).toEqual([...ownEdits.keys()]);
    }));

test("rejects none of one device's writes, whichever of them the member discards", () =>
    checkProperty([...ONE_DEVICE_STEPS, 'discardItem'], ({ phone }) => {
        expect(phone.view.outbox).toMatchObject({ items: [], notices: [] });
    }));

test('applies each write once or visibly rejects it, when another device edits too', () =>
    checkProperty(TWO_DEVICE_STEPS, ({ phone, server, ownEdits }) => {
        const appliedValues = server.history.map(({ value }) => value).filter((value) => ownEdits.has(value));
        const rejectedValues = phone.view.outbox.notices.map(({ input }) => input.body.value);

        expect([...appliedValues, ...rejectedValues].sort()).toEqual([...ownEdits.keys()].sort());
        expect(phone.view.profile.fields).toMatchObject(phone.stub.account.profile.fields);
    }));

test("overwrites another device's value only after showing it", () =>
    checkProperty(TWO_DEVICE_STEPS, ({ server, ownEdits }) => {
        const shownValues = [...ownEdits.values()];
        const overwrittenValues = server.history
            .filter(({ value, replacedValue }) => ownEdits.has(value) && replacedValue?.startsWith('other'))
            .map(({ replacedValue }) => replacedValue);

        expect(shownValues).toEqual(expect.arrayContaining(overwrittenValues));
    }));
