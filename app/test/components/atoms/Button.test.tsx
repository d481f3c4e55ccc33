import { act, render, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/atoms/Button.tsx';
import { UiProvider } from '../../../src/components/UiProvider.tsx';
import { PressErrorContext } from '../../../src/components/usePressGuard.ts';
import { pressButton } from '../../support/screenActions.ts';

async function renderPressedButton() {
    const { promise, resolve } = Promise.withResolvers<void>();
    const onPress = jest.fn(async () => promise);
    await render(<Button label="Save" onPress={onPress} />, { wrapper: UiProvider });
    await pressButton('Save');

    return { onPress, resolveHandler: () => act(async () => resolve()) };
}

test('is busy while its handler is pending', async () => {
    await renderPressedButton();

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('ignores a second press while its handler is pending', async () => {
    const { onPress } = await renderPressedButton();

    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after its handler has resolved', async () => {
    const { onPress, resolveHandler } = await renderPressedButton();

    await resolveHandler();
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
});

test('reports the rejection of its handler', async () => {
    const error = new Error('The handler failed');
    const onError = jest.fn();
    await render(
        <PressErrorContext value={onError}>
            <Button label="Save" onPress={() => Promise.reject(error)} />
        </PressErrorContext>,
        { wrapper: UiProvider }
    );

    await pressButton('Save');

    expect(onError).toHaveBeenCalledWith(error);
});
