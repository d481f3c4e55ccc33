import { fireEvent, render, screen } from '@testing-library/react-native';
import { FIELD_VALUE_CASES, type FieldValueCase } from '../../../../core/test/rules/fieldValueCases.ts';
import { UiProvider } from '../../../src/components/UiProvider.tsx';
import { FieldEditorContainer } from '../../../src/containers/profile/FieldEditorContainer.tsx';
import { formatInputError } from '../../../src/formatting/inputErrors.ts';
import { en } from '../../../src/locales/en/index.ts';
import { ServicesContext } from '../../../src/services/servicesContext.ts';
import { waitForRequest } from '../../support/sentRequests.ts';
import { startPhone } from '../../support/startPhone.ts';

const ACCEPTED_CASES = FIELD_VALUE_CASES.filter((valueCase) => !valueCase.expectedErrorCode);
const REFUSED_CASES = FIELD_VALUE_CASES.filter((valueCase) => valueCase.expectedErrorCode);

async function submitValue({ category, input }: FieldValueCase) {
    const inputLabel = en.profile.editor.inputs[category].label;
    const phone = await startPhone();
    await render(
        <ServicesContext value={phone.services}>
            <UiProvider>
                <FieldEditorContainer
                    target={{ category, hidesCards: true }}
                    onDirtyChange={jest.fn()}
                    onDone={jest.fn()}
                />
            </UiProvider>
        </ServicesContext>
    );

    // userEvent would drop an unpaired surrogate from the end of the input.
    await fireEvent.changeText(screen.getByLabelText(inputLabel), input);
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    return { phone, inputLabel };
}

test.each(ACCEPTED_CASES)('sends the normalized $category value for $description', async (valueCase) => {
    const { phone } = await submitValue(valueCase);

    expect(await waitForRequest(phone, 'putField')).toMatchObject({ body: { value: valueCase.expected } });
});

test.each(REFUSED_CASES)('shows the cause under the unchanged $category value for $description', async (valueCase) => {
    const { inputLabel } = await submitValue(valueCase);

    expect(await screen.findByRole('alert')).toHaveTextContent(formatInputError(valueCase.expectedErrorCode));
    expect(screen.getByLabelText(inputLabel)).toHaveProp('value', valueCase.input);
});
