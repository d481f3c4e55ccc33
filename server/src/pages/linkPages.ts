import {
    buildCodeUrl,
    buildRatingRequestUrl,
    formatCode,
    parseCode,
    RATING_PARAMETERS,
    recipientLabelSchema,
    STARS,
} from '@ambocard/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/apiError.ts';
import { runPublicRequest } from '../http/requestTransaction.ts';
import { findLiveInvite } from '../modules/invites/queries.ts';
import { getTrustSummary } from '../modules/trustShares/service.ts';
import { sendPage } from './sendPage.ts';

/** The path supplies the second slash. */
const APP_BASE_URL = 'ambocard:/';

// A repeated or invalid query parameter reads as empty, so that a damaged link still gets its page.
const codeEntryQuerySchema = z.object({ code: z.string().optional().catch('') });
const ratingRequestQuerySchema = z.object({ label: recipientLabelSchema.catch('') });

type CodeRequest = FastifyRequest<{ Params: { code: string } }>;
type QueryRequest<Schema> = FastifyRequest<{ Querystring: z.infer<Schema> }>;

function sendCodeEntryPage({ query }: QueryRequest<typeof codeEntryQuerySchema>, reply: FastifyReply): FastifyReply {
    if (query.code === undefined) {
        return sendPage(reply, 'codeEntry');
    }

    const code = parseCode('trust', query.code);

    return code === null
        ? sendPage(reply.status(400), 'codeEntry', { invalidCode: query.code })
        : reply.redirect(`/t/${code}`, 303);
}

async function sendTrustSummaryPage(request: CodeRequest, reply: FastifyReply): Promise<FastifyReply> {
    const summary = await runPublicRequest(request, (transaction) => getTrustSummary(transaction, request.params.code));
    const bars = RATING_PARAMETERS.map((parameter) => {
        const average = summary.ratingSummary[parameter];

        return { parameter, average, percentage: Math.round(((average ?? 0) / STARS.max) * 100) };
    });

    return sendPage(reply, 'trustSummary', { summary, bars });
}

/** Reads the invite without consuming it, because chat apps fetch a link to preview it. */
async function sendInvitePage(request: CodeRequest, reply: FastifyReply): Promise<FastifyReply> {
    const { code } = await runPublicRequest(request, async (transaction) => {
        const invite = await findLiveInvite(transaction, parseCode('invite', request.params.code) ?? '');

        if (!invite) {
            throw new ApiError('code_expired', 'No live invite has the code');
        }

        return invite;
    });

    return sendPage(reply, 'invite', { code: formatCode(code), appUrl: buildCodeUrl('invite', APP_BASE_URL, code) });
}

function sendRatingRequestPage(
    { query: { label } }: QueryRequest<typeof ratingRequestQuerySchema>,
    reply: FastifyReply
): FastifyReply {
    return sendPage(reply, 'ratingRequest', {
        label,
        appUrl: buildRatingRequestUrl(APP_BASE_URL, label),
    });
}

/** Adds the pages behind the codes and links that members share. */
export function addLinkPages(server: FastifyInstance): void {
    const codeLookupOptions = { schema: { hide: true }, config: { isCodeLookup: true } };

    server.get('/t', { schema: { hide: true, querystring: codeEntryQuerySchema } }, sendCodeEntryPage);
    server.get('/t/:code', codeLookupOptions, sendTrustSummaryPage);
    server.get('/i/:code', codeLookupOptions, sendInvitePage);
    server.get(
        '/rating-request',
        { schema: { hide: true, querystring: ratingRequestQuerySchema } },
        sendRatingRequestPage
    );
}
