import { useServices } from '../services/servicesContext.ts';

/** Returns a function that opens one of the server's public pages in the browser. */
export function usePublicPage(): (path: '/privacy' | '/terms') => Promise<void> {
    const { config, links } = useServices();

    return (path) => links.openUrl(config.linkUrl + path);
}
