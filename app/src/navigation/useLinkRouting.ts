import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/molecules/SnackbarProvider.tsx';
import { createLogger } from '../runtime/logger.ts';
import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage.ts';
import { useServices } from '../services/servicesContext.ts';
import { getLinkDestination, type RoutingOptions } from './destinations.ts';

/** A link that waits for sign-up. It is stored, because the app can be killed while the eID app is in front. */
const DEFERRED_URL_KEY = 'deferredUrl';

const log = createLogger('links');

function logFailure(): void {
    log('An incoming link could not be read or stored');
}

async function takeDeferredUrl(storage: KeyValueStorage): Promise<string | null> {
    const url = (await storage.getItems([DEFERRED_URL_KEY])).get(DEFERRED_URL_KEY) ?? null;

    await storage.removeItems([DEFERRED_URL_KEY]);

    return url;
}

/** Opens the screen of each incoming link. A link that needs an account waits until the tabs are open. */
export function useLinkRouting({ isReady, areTabsOpen, openDestination }: RoutingOptions): void {
    const { t } = useTranslation();
    const { links, keyValueStorage } = useServices();
    const showSnackbar = useSnackbar();

    const routeUrl = useEffectEvent((url: string | null) => {
        const destination = url === null ? null : getLinkDestination(url);

        if (url === null || destination === null) {
            return;
        }

        if (areTabsOpen || destination.name === 'TrustViewer') {
            openDestination(destination);
        } else {
            keyValueStorage.setItems([[DEFERRED_URL_KEY, url]]).then(() => showSnackbar(t('linkDeferred')), logFailure);
        }
    });

    useEffect(() => {
        if (isReady) {
            links.getInitialUrl().then((url) => routeUrl(url), logFailure);

            return links.subscribe((url) => routeUrl(url));
        }
    }, [isReady, links]);

    useEffect(() => {
        if (areTabsOpen) {
            takeDeferredUrl(keyValueStorage).then((url) => routeUrl(url), logFailure);
        }
    }, [areTabsOpen, keyValueStorage]);
}
