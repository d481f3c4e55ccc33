import { API_ERRORS, getRoute, PROBLEM_CONTENT_TYPE, type ApiErrorCode, type RouteName } from '@ambocard/core';
import type { Step } from './scene.ts';

export const goOffline: Step = (phone) => phone.setOffline();
export const goBack: Step = ({ screen }) => screen.getByLabel(/back$/).filter({ visible: true }).click();
export const restartApp: Step = ({ page }) => page.reload();

export function waitForText(text: string | RegExp): Step {
    return (phone) => phone.getText(text).waitFor();
}

export function openTab(title: string): Step {
    return (phone) => phone.openTab(title);
}

export function pressControl(role: 'checkbox' | 'radio' | 'switch', name: string): Step {
    return (phone) => phone.getControl(role, name).click();
}

export function enterText(label: string, text: string): Step {
    return (phone) => phone.enterText(label, text);
}

/** Sets a permission or the position in the device panel. */
export function selectInPanel(label: string, option: string): Step {
    return (phone) => phone.selectPanelOption(label, option);
}

export function openLink(getCodeOrUrl: () => string | Promise<string>): Step {
    return async (phone) => phone.openLink(await getCodeOrUrl());
}

/** Answers this phone's later calls to `routeName` with `code`. The calls do not reach the server. */
export function failRoute(routeName: RouteName, code: ApiErrorCode): Step {
    const { status, title } = API_ERRORS[code];
    const response = { status, contentType: PROBLEM_CONTENT_TYPE, json: { status, title, code } };

    return ({ page }) => page.route(getUrlPattern(routeName), (route) => route.fulfill(response));
}

/** Leaves this phone's later calls to `routeName` without a response. */
export function stallRoute(routeName: RouteName): Step {
    return ({ page }) => page.route(getUrlPattern(routeName), () => {});
}

function getUrlPattern(routeName: RouteName): string {
    return `**${getRoute(routeName).path.replace(/:\w+/, '*')}`;
}
