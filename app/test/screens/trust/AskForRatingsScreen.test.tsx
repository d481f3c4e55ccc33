import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressSystemBack } from '../../support/screenActions.ts';
import { LABEL_INPUT, renderFromProfile } from './trustScreens.ts';

async function shareRequest(label) {
    const app = await renderFromProfile('Ask for ratings');

    await enterText(LABEL_INPUT, label);
    await pressButton('Share link');

    return app;
}

test('shares a link that carries the label', async () => {
    const { services } = await shareRequest('bike & lock');

    expect(services.sharing.getSharedTexts()).toEqual([
        expect.stringContaining(`${services.config.linkUrl}/rating-request?label=bike%20%26%20lock`),
    ]);
});

test('copies a link without a label', async () => {
    const { services } = await renderFromProfile('Ask for ratings');

    await pressButton('Copy link');

    expect(services.clipboard.getText()).toBe(`${services.config.linkUrl}/rating-request`);
});

test('shares nothing when the label is too long', async () => {
    const { services } = await shareRequest('a'.repeat(61));

    expect(await screen.findByText('Use at most 60 characters.')).toBeVisible();
    expect(services.sharing.getSharedTexts()).toEqual([]);
});

test('closes without a question once the label has been shared', async () => {
    await shareRequest('bike');

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: 'My ratings' })).toBeVisible();
});
