import * as fc from 'fast-check';
import {
    addUserEntry,
    endRelation,
    insertUserContact,
    isMarkerUrl,
    renewRelation,
} from '../../support/contactSyncPhone.ts';
import { buildField } from '../../support/factories.ts';

export const COUNTERPART_COUNT = 3;

const FIELD_CATEGORIES = ['phone', 'phone', 'email', 'address', 'social'];

/** The pools are small, so that counterparts and the user often have a value in common. */
const VALUES = {
    phone: ['+46701000001', '+46701000002', '+46701000003', '+46701000004'],
    email: ['a@example.com', 'b@example.com', 'c@example.com'],
    address: ['Storgatan 1\nLund', 'Lillgatan 2\nUmeå'],
    social: ['https://social.example/a', 'https://social.example/b'],
};

function pickItem(items, index) {
    return items[index % items.length];
}

/** The first COUNTERPART_COUNT relations are the current ones, and past relations follow them. */
function editRelation(edit) {
    return (phone, [counterpartIndex, ...indexes]) => {
        const index = counterpartIndex % COUNTERPART_COUNT;

        phone.relations = phone.relations.with(index, edit(phone.relations[index], indexes));
    };
}

function editContact(edit) {
    return (phone, [contactIndex, ...indexes]) => {
        const contact = pickItem(phone.addressBook.getContacts(), contactIndex);

        if (contact) {
            edit(phone, contact, indexes);
        }
    };
}

function editValueEntry(getChanges) {
    return editContact(({ addressBook }, { id, entries }, [entryIndex]) => {
        const edited = pickItem(
            entries.filter(({ value }) => !isMarkerUrl(value)),
            entryIndex
        );

        addressBook.editContact(id, {
            entries: entries.map((entry) => (entry === edited ? { ...entry, ...getChanges(entry) } : entry)),
        });
    });
}

let lastFieldVersion = 0;

export function buildSharedField(fieldIndex, valueIndex) {
    const category = pickItem(FIELD_CATEGORIES, fieldIndex);

    return buildField({
        id: `field-${fieldIndex % FIELD_CATEGORIES.length}`,
        category,
        label: pickItem(['', 'Work', 'Home', 'Work', 'Work'], valueIndex),
        value: pickItem(VALUES[category], valueIndex),
        version: ++lastFieldVersion,
    });
}

/** What counterparts and the user do while the app is idle. */
export const EXTERNAL_STEPS = {
    shareValue: editRelation((relation, [fieldIndex, valueIndex]) => {
        const field = buildSharedField(fieldIndex, valueIndex);
        const fields = [...relation.fields.filter(({ id }) => id !== field.id), field];

        return relation.status === 'active' ? { ...relation, fields } : relation;
    }),
    revokeValue: editRelation((relation) => ({ ...relation, fields: relation.fields.slice(1) })),
    endRelation: editRelation(endRelation),
    renewRelation(phone, [counterpartIndex]) {
        const index = counterpartIndex % COUNTERPART_COUNT;
        const relation = phone.relations[index];

        phone.relations = [...phone.relations.with(index, renewRelation(relation)), endRelation(relation)];
    },
    toggleSync: editRelation((relation) => ({ ...relation, contactSyncEnabled: !relation.contactSyncEnabled })),
    saveContact: (phone, [valueIndex]) =>
        insertUserContact(phone.addressBook, { value: pickItem(VALUES.phone, valueIndex) }),
    addEntry: editContact((phone, contact, [valueIndex]) =>
        addUserEntry(phone, { value: pickItem(VALUES.phone, valueIndex) }, contact)
    ),
    relabelEntry: editValueEntry(() => ({ label: 'other' })),
    retypeEntry: editValueEntry((entry) => ({ value: `retyped ${entry.id}` })),
    addNote: editContact(({ addressBook }, { id, note }) =>
        addressBook.editContact(id, { note: `${note}\nRemark`.trim() })
    ),
    mergeContacts: editContact(({ addressBook }, { id }, [otherIndex]) =>
        addressBook.mergeContacts([...new Set([id, pickItem(addressBook.getContacts(), otherIndex).id])])
    ),
    deleteContact: editContact(({ addressBook }, { id }) => addressBook.deleteContact(id)),
};

const syncRelations = (phone) => phone.syncRelations();

async function signOutAndIn(phone) {
    await Promise.allSettled([phone.contactSync.clearContacts()]);
    await phone.syncRelations();
}

async function answerPrompts(phone, [choiceIndex]) {
    await phone.syncRelations();

    const choices = [...phone.contactSync.store.getState().matches].map(([contactKey, matches]) => [
        contactKey,
        pickItem([...matches.map(({ contactId }) => contactId), null], choiceIndex),
    ]);

    await phone.contactSync.applyLinkChoices(new Map(choices));
    await phone.syncRelations();
}

/** What makes the app write. Each `runApp` can crash, and otherwise ends with the current relations synced. */
export const APP_STEPS = {
    refreshRelations: { runApp: syncRelations },
    returnToApp: { runApp: (phone) => phone.returnToApp() },
    launchInBackground: { launchApp: (phone) => phone.restartApp({ isForeground: false }), runApp: syncRelations },
    reinstallApp: { launchApp: (phone) => phone.reinstallApp(), runApp: syncRelations },
    signOutAndIn: { runApp: signOutAndIn },
    answerPrompts: { runApp: answerPrompts },
};

export const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(EXTERNAL_STEPS), ...Object.keys(APP_STEPS)),
    indexes: fc.tuple(fc.nat(59), fc.nat(59), fc.nat(59)),
    /** How many writes of an app step succeed before the process is killed. Null means no crash. */
    crashWriteCount: fc.option(fc.nat(6), { freq: 2 }),
});
