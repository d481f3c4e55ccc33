import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import accepts from '@fastify/accepts';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { addAssociationFileRoutes } from './associationFiles.ts';
import { sendErrorPage } from './errorPage.ts';
import { addInformationPages } from './informationPages.ts';
import { addLinkPages } from './linkPages.ts';
import type { PageSettings } from './settings.ts';

const FONT_URL = import.meta.resolve('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
const ASSET_DIRECTORIES = [join(import.meta.dirname, 'assets'), dirname(fileURLToPath(FONT_URL))];

export function addPageRoutes(server: FastifyInstance, settings: PageSettings): void {
    addAssociationFileRoutes(server, settings);
    server.register(staticFiles, { root: ASSET_DIRECTORIES, prefix: '/assets/', maxAge: '1h' });

    // In this scope an error becomes a page instead of a JSON problem.
    server.register((scope) => {
        scope.register(accepts);
        scope.decorate('pageSettings', settings);
        scope.setErrorHandler(sendErrorPage);

        addInformationPages(scope);
        addLinkPages(scope);
    });
}
