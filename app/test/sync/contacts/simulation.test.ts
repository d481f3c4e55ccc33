import * as fc from 'fast-check';
import { createPhone, isMarkerUrl } from '../../support/contactSyncPhone.ts';
import { buildRelation } from '../../support/factories.ts';
import { APP_STEPS, buildSharedField, COUNTERPART_COUNT, EXTERNAL_STEPS, stepArbitrary } from './simulationSteps.ts';

const SEED = 20270107;
const RUN_COUNT = 200;
const NOTICE = 'Sharing ended [Ambocard]';

const hasSuffix = ({ label }) => label.endsWith('[Ambocard]');

function getWrittenValues({ entries }) {
    return entries.filter((entry) => hasSuffix(entry) && !isMarkerUrl(entry.value)).map(({ value }) => value);
}

function getUserContent({ id, name, note, entries }) {
    const noteLines = note.split('\n').filter((line) => line && line !== NOTICE);

    return { id, name, noteLines, entries: entries.filter((entry) => !hasSuffix(entry)) };
}

function hasMarker(contact, relation) {
    return contact.entries.some(({ value }) => value === `ambocard://contact/${relation.counterpart.contactKey}`);
}

function getSyncedRelations(phone) {
    return phone.relations.filter((relation) => relation.status === 'active' && relation.contactSyncEnabled);
}

function getSharedValues(relation) {
    return relation.fields.map(({ value }) => value);
}

/** Runs random steps, and calls `checkInvariant` after each step of the app. */
function assertInvariant(checkInvariant) {
    async function runSteps(steps, areNotesAccessible) {
        const phone = createPhone();
        phone.addressBook.setNotesAccessible(areNotesAccessible);
        phone.relations = Array.from({ length: COUNTERPART_COUNT }, (_, index) =>
            buildRelation({ fields: [buildSharedField(0, index), buildSharedField(2, index)] })
        );

        for (const { name, indexes, crashWriteCount } of steps) {
            if (name in EXTERNAL_STEPS) {
                EXTERNAL_STEPS[name](phone, indexes);
                continue;
            }

            const previousContacts = phone.addressBook.getContacts();
            const { launchApp, runApp } = APP_STEPS[name];
            const hasCrashed = crashWriteCount !== null;

            launchApp?.(phone);
            phone.crashAfterWrites(crashWriteCount ?? Infinity);
            await runApp(phone, indexes);

            if (hasCrashed) {
                // The harder case: a launch in the foreground would scan every contact anyway.
                phone.restartApp({ isForeground: false });
            }

            await checkInvariant({ phone, contacts: phone.addressBook.getContacts(), previousContacts, hasCrashed });
        }
    }

    const steps = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

    return fc.assert(fc.asyncProperty(steps, fc.boolean(), runSteps), { seed: SEED, numRuns: RUN_COUNT });
}

test("never deletes a contact, or changes its name or the user's entries and notes", () =>
    assertInvariant(({ contacts, previousContacts }) => {
        expect(contacts.slice(0, previousContacts.length).map(getUserContent)).toEqual(
            previousContacts.map(getUserContent)
        );
    }));

test('never has two contacts for one counterpart', () =>
    assertInvariant(({ phone, contacts }) => {
        for (const relation of phone.relations) {
            expect(contacts.filter((contact) => hasMarker(contact, relation)).length).toBeLessThanOrEqual(1);
        }
    }));

test('leaves no revoked value after any run that completes', () =>
    assertInvariant(({ phone, contacts, hasCrashed }) => {
        for (const contact of hasCrashed ? [] : contacts) {
            const sharedValues = getSyncedRelations(phone)
                .filter((relation) => hasMarker(contact, relation))
                .flatMap(getSharedValues);
            const writtenValues = getWrittenValues(contact).filter((value) => !value.startsWith('retyped'));

            expect(sharedValues).toEqual(expect.arrayContaining(writtenValues));
        }
    }));

describe('after a return to the app', () => {
    test('every shared value is in the contact, unless the user has yet to choose one', () =>
        assertInvariant(async ({ phone }) => {
            await phone.returnToApp();
            const { matches } = phone.contactSync.store.getState();

            for (const relation of getSyncedRelations(phone).filter(
                ({ counterpart }) => !matches.has(counterpart.contactKey)
            )) {
                const entries =
                    phone.addressBook.getContacts().find((contact) => hasMarker(contact, relation))?.entries ?? [];

                expect(entries.map(({ value }) => value)).toEqual(expect.arrayContaining(getSharedValues(relation)));
            }
        }));

    test('no written value is in a contact twice', () =>
        assertInvariant(async ({ phone }) => {
            await phone.returnToApp();

            for (const contact of phone.addressBook.getContacts()) {
                for (const writtenValue of getWrittenValues(contact)) {
                    expect(contact.entries.filter(({ value }) => value === writtenValue)).toHaveLength(1);
                }
            }
        }));

    test('another scan writes nothing', () =>
        assertInvariant(async ({ phone }) => {
            await phone.returnToApp();

            expect((await phone.recordCalls(phone.returnToApp)).writes).toEqual([]);
        }));
});
