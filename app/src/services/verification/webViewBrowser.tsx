import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import type { Links } from '../links/links.ts';
import type { BrowserOutcome, BrowserRequest, EidBrowser } from './eidBrowser.ts';
import type { WebViewRequest } from './EidWebView.tsx';
import { EidWebViewModal } from './EidWebViewModal.tsx';

export function createWebViewBrowser(links: Links): EidBrowser & { BrowserModal: ComponentType } {
    const store = createStore<{ request: WebViewRequest | null }>(() => ({ request: null }));

    function closeModal(): void {
        store.setState({ request: null });
    }

    function openModal(request: BrowserRequest): Promise<BrowserOutcome> {
        const outcome = new Promise<BrowserOutcome>((resolve) => {
            store.setState({ request: { ...request, onOutcome: resolve } });
        });

        return outcome.finally(closeModal);
    }

    function BrowserModal(): ReactElement | null {
        const { request } = useStore(store);

        return request && <EidWebViewModal {...request} links={links} />;
    }

    return { open: openModal, close: closeModal, BrowserModal };
}
