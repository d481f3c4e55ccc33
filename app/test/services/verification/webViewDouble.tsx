import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const goBack = jest.fn();

export function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack }));

    return <View testID="webView" {...props} />;
}

export function queryWebView() {
    return screen.queryByTestId('webView');
}

export async function findWebViewUrl() {
    return new URL((await screen.findByTestId('webView')).props.source.uri);
}

/** Returns whether the WebView loads `url`. As in the library, only a whitelisted URL reaches the callback. */
export async function requestLoad(url: string) {
    const { originWhitelist = [], onShouldStartLoadWithRequest } = queryWebView().props;
    const isWhitelisted = originWhitelist.includes('*') || /^https?:/.test(url);

    return isWhitelisted && act(async () => onShouldStartLoadWithRequest({ url }));
}

export async function emitWebViewEvent(handlerName: string, url = '') {
    await act(async () => queryWebView().props[handlerName]({ nativeEvent: { url }, preventDefault: jest.fn() }));
}
