import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role: string | RegExp, name: string | RegExp) {
    await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

/** React Navigation gives a tab the button role on iOS. A badge extends the tab's name. */
export function openTab(title: string) {
    return pressControl(/^(tab|button)$/, new RegExp(`^${title}(,|$)`));
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Sends the event that the native stack emits for the back button of the top screen. */
export async function pressSystemBack() {
    const nativeScreens = screen.container.queryAll((element) => 'onHeaderBackButtonClicked' in element.props);

    await fireEvent(nativeScreens.at(-1), 'headerBackButtonClicked');
}
