import { join } from 'node:path';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { createLocalization } from './localization.ts';
import type { PageSettings } from './settings.ts';

declare module 'fastify' {
    interface FastifyInstance {
        pageSettings: PageSettings;
    }
}

const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
].join('; ');

/** A page's URL can hold a code, which must reach no cache, search index or other site. */
const PAGE_HEADERS = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
    vary: 'accept-language',
};

const eta = new Eta({ views: join(import.meta.dirname, 'templates'), autoEscape: true, cache: true });

/** Renders templates/`templateName`.eta with `values`, the page settings and the visitor's localization. */
export function sendPage(reply: FastifyReply, templateName: string, values: object = {}): FastifyReply {
    const html = eta.render(templateName, {
        ...createLocalization(reply.request),
        settings: reply.server.pageSettings,
        ...values,
    });

    return reply.headers(PAGE_HEADERS).send(html);
}
