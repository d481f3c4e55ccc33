import { LIMITS } from '@ambocard/core';
import { screen } from '@testing-library/react-native';
import {
    buildField,
    buildOutgoingRequest,
    buildProfile,
    buildRelation,
    SAMPLE_CARDS,
    SAMPLE_FIELDS,
} from '../support/factories.ts';
import { renderApp } from '../support/renderApp.tsx';
import { enterText, openTab, pressButton, pressControl, pressSystemBack } from '../support/screenActions.ts';
import { waitForRequest } from '../support/sentRequests.ts';

const NEW_FIELD = 'Add a detail';
const PHONE_FIELD = 'Mobile, +46 70 123 45 67';
const EMAIL_FIELD = 'Work, alva@example.com';

async function openEditor(buttonName: string, account = {}) {
    const app = await renderApp(account);
    await openTab('Profile');
    await pressButton(buttonName);

    return app;
}

describe('a new field', () => {
    test('gets the keyboard of its category', async () => {
        await openEditor(NEW_FIELD);

        await pressControl('radio', 'E-mail');

        expect(screen.getByLabelText('E-mail address')).toHaveProp('inputMode', 'email');
    });

    test('is prechecked for a preset that lacks its category', async () => {
        await openEditor(NEW_FIELD);

        await pressControl('radio', 'Social link');

        expect(screen.getByRole('checkbox', { name: 'Social' })).toBeChecked();
        expect(screen.getByRole('checkbox', { name: 'Business' })).not.toBeChecked();
    });

    test('is not prechecked for a preset that is in a relation', async () => {
        await openEditor(NEW_FIELD, { relations: [buildRelation({ ownCardId: SAMPLE_CARDS.social.id })] });

        await pressControl('radio', 'Social link');

        expect(screen.getByRole('checkbox', { name: 'Social' })).not.toBeChecked();
    });

    test('is added to a checked card', async () => {
        const app = await openEditor(NEW_FIELD);

        await enterText('Phone number', '070-174 06 05');
        await pressControl('checkbox', 'Dating');
        await pressButton('Save');

        const { params } = await waitForRequest(app, 'putField');
        expect(await waitForRequest(app, 'putCard')).toMatchObject({
            params: { id: SAMPLE_CARDS.dating.id },
            body: { fieldIds: [SAMPLE_FIELDS.age.id, params.id] },
        });
    });

    test('names the counterparts of a checked card', async () => {
        await openEditor(NEW_FIELD, { relations: [buildRelation()] });

        await pressControl('checkbox', 'Business');

        expect(screen.getByText('Erik Berg will see this change.')).toBeVisible();
    });

    test('cannot be an eleventh child', async () => {
        const fields = Array.from({ length: LIMITS.childrenPerMember }, () =>
            buildField({ category: 'children', value: 'Kim' })
        );
        await openEditor(NEW_FIELD, { profile: buildProfile({ fields, cards: [] }) });

        await pressControl('radio', 'Child’s name');

        expect(screen.getByRole('alert')).toHaveTextContent(/at most 10/);
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });
});

describe('an existing field', () => {
    test('is saved with the version that the form opened on', async () => {
        const app = await openEditor(EMAIL_FIELD);
        app.stub.account.profile = buildProfile({ fields: [{ ...SAMPLE_FIELDS.email, version: 2 }] });
        await app.refresh();

        await enterText('E-mail address', 'alva@work.example');
        await pressButton('Save');

        expect(await waitForRequest(app, 'putField')).toMatchObject({ body: { baseVersion: 1 } });
    });

    test('shows a phone number in its display format', async () => {
        await openEditor(PHONE_FIELD);

        expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+46 70 123 45 67');
    });

    test('is not written again when it is only added to a card', async () => {
        const app = await openEditor(PHONE_FIELD);

        await pressControl('checkbox', 'Dating');
        await pressButton('Save');

        await waitForRequest(app, 'putCard');
        expect(app.stub.getRequests('putField')).toEqual([]);
    });

    test('offers no other category', async () => {
        await openEditor(EMAIL_FIELD);

        expect(screen.queryByRole('radio')).toBeNull();
    });

    test('says that the recipient of a request sees it only after accepting', async () => {
        await openEditor(EMAIL_FIELD, { relations: [buildOutgoingRequest()] });

        expect(screen.getByText('Erik will see it if the request is accepted.')).toBeVisible();
    });
});

describe('deletion', () => {
    test('is sent after a confirmation', async () => {
        const app = await openEditor(EMAIL_FIELD);

        await pressButton('Delete detail');
        await pressButton('Delete');

        expect(await waitForRequest(app, 'deleteField')).toMatchObject({ params: { id: SAMPLE_FIELDS.email.id } });
    });

    test('names the relation that would lose an agreed category', async () => {
        await openEditor(EMAIL_FIELD, { relations: [buildRelation({ ownAgreedCategories: ['email'] })] });

        await pressButton('Delete detail');

        expect(await screen.findByText(/agreed to share with Erik Berg/)).toBeVisible();
    });

    test('ends only the relations that lose an agreed category', async () => {
        const endingRelation = buildRelation({ ownAgreedCategories: ['email'] });
        const app = await openEditor(EMAIL_FIELD, { relations: [endingRelation, buildRelation()] });

        await pressButton('Delete detail');
        await pressButton('Delete and stop sharing');

        expect(await waitForRequest(app, 'deleteField')).toMatchObject({
            query: { endRelationIds: [endingRelation.id] },
        });
    });
});

describe('going back', () => {
    test('closes an unchanged form without a question', async () => {
        await openEditor(EMAIL_FIELD);

        await pressSystemBack();

        expect(await screen.findByRole('button', { name: EMAIL_FIELD })).toBeVisible();
    });

    test('keeps the typed text after "Keep editing"', async () => {
        await openEditor(EMAIL_FIELD);
        await enterText('Label', 'Office');

        await pressSystemBack();
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Label')).toHaveDisplayValue('Office');
    });

    test('drops the typed text after "Discard"', async () => {
        await openEditor(EMAIL_FIELD);
        await enterText('Label', 'Office');

        await pressSystemBack();
        await pressButton('Discard');

        expect(await screen.findByRole('button', { name: EMAIL_FIELD })).toBeVisible();
    });
});
