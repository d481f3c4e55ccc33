import type { FastifyInstance } from 'fastify';
import type { PageSettings } from './settings.ts';

const APP_LINK_PATHS = ['/i/*', '/t/*', '/rating-request'];

function createAppleAssociation({ iosAppId }: PageSettings): object {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));

    return { applinks: { details: iosAppId ? [{ appIDs: [iosAppId], components }] : [] } };
}

function createAndroidAssociation({ androidPackageName, androidCertificateFingerprints }: PageSettings): object[] {
    if (androidCertificateFingerprints.length === 0) {
        return [];
    }

    return [
        {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
                namespace: 'android_app',
                package_name: androidPackageName,
                sha256_cert_fingerprints: androidCertificateFingerprints,
            },
        },
    ];
}

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function addAssociationFileRoutes(server: FastifyInstance, settings: PageSettings): void {
    const options = { schema: { hide: true } };

    server.get('/.well-known/apple-app-site-association', options, () => createAppleAssociation(settings));
    server.get('/.well-known/assetlinks.json', options, () => createAndroidAssociation(settings));
}
