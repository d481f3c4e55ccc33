import type { TEST_LOGINS } from '@ambocard/dev/server/testLogins.ts';
import type { Locator, Page } from '@playwright/test';

export type LoginName = keyof typeof TEST_LOGINS;

type Role = Parameters<Page['getByRole']>[0];

/** The page object for one tab of the browser preview, which stands for one phone. */
export class PreviewPhone {
    readonly page: Page;
    /** The app, without the device panel. */
    readonly screen: Locator;

    constructor(page: Page) {
        this.page = page;
        this.screen = page.getByRole('main');
    }

    async openApp(loginName?: LoginName): Promise<void> {
        await this.page.goto(`${process.env.E2E_PREVIEW_URL}/${loginName ? `?login=${loginName}` : ''}`);
    }

    getControl(role: Role, name: string | RegExp): Locator {
        return this.screen.getByRole(role, { name, exact: true });
    }

    /** The navigator keeps earlier screens in the document, so only visible text counts. */
    getText(text: string | RegExp): Locator {
        return this.screen.getByText(text).filter({ visible: true });
    }

    /** Presses the buttons one after another. */
    async pressButtons(...names: (string | RegExp)[]): Promise<void> {
        for (const name of names) {
            await this.getControl('button', name).click();
        }
    }

    async openTab(title: string): Promise<void> {
        await this.getControl('tab', new RegExp(`^${title}`)).click();
    }

    async enterText(label: string, text: string): Promise<void> {
        await this.screen.getByLabel(label, { exact: true }).fill(text);
    }

    setOffline(): Promise<void> {
        return this.#operatePanel((panel) => panel.getByLabel('Offline').check());
    }

    async selectPanelOption(label: string, option: string): Promise<void> {
        await this.#operatePanel((panel) => panel.getByLabel(label, { exact: true }).selectOption(option));
    }

    async showToCamera(codeOrUrl: string): Promise<void> {
        await this.getControl('button', 'Turn the torch on').waitFor();
        await this.#submitCode(codeOrUrl, 'Show to the camera');
    }

    openLink(codeOrUrl: string): Promise<void> {
        return this.#submitCode(codeOrUrl, 'Open as a link');
    }

    addContact(name: string, phoneNumber: string): Promise<void> {
        return this.#operatePanel(async (panel) => {
            await panel.getByLabel('Contact name').fill(name);
            await panel.getByLabel('Contact number or e-mail').fill(phoneNumber);
            await panel.getByRole('button', { name: 'Add contact' }).click();
        });
    }

    /** Returns the link at the end of the text that the app passed to the share sheet. */
    readSharedUrl(): Promise<string> {
        return this.#operatePanel(async (panel) => {
            const sharedText = await panel.getByLabel('Shared text').filter({ hasText: 'http' }).innerText();

            return sharedText.slice(sharedText.indexOf('http'));
        });
    }

    #submitCode(codeOrUrl: string, buttonName: string): Promise<void> {
        return this.#operatePanel(async (panel) => {
            await panel.getByLabel('Invite code or link').fill(codeOrUrl);
            await panel.getByRole('button', { name: buttonName }).click();
        });
    }

    async #operatePanel<Result>(operation: (panel: Locator) => Promise<Result>): Promise<Result> {
        const handle = this.page.getByRole('button', { name: 'Device panel' });

        await handle.click();
        const result = await operation(this.page.getByRole('complementary', { name: 'Device panel' }));
        await handle.click();

        return result;
    }
}
