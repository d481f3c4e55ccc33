import { randomUUID } from 'node:crypto';
import { buildRouteUrl, getRoute } from '@ambocard/core';
import { vi } from 'vitest';
import { POLL_OPTIONS } from '../../support/eventStream.ts';

const ROUNDS_PER_PHASE = 10;

/** Retries as the outbox does, with one idempotency key. Each attempt goes to the next server. */
function sendUntilAnswered(serverUrls, writer, routeName, input) {
    const request = {
        method: getRoute(routeName).method,
        headers: {
            authorization: `Bearer ${writer.member.token}`,
            'content-type': 'application/json',
            'idempotency-key': randomUUID(),
        },
        body: JSON.stringify(input.body),
    };

    return vi.waitFor(async () => {
        const serverUrl = serverUrls[writer.attemptCount++ % serverUrls.length];
        const response = await fetch(serverUrl + buildRouteUrl(routeName, input), request);
        const body = await response.text();

        if (response.status >= 500 || response.status === 429) {
            throw new Error(`${routeName} failed with status=${response.status}`);
        }

        if (!response.ok) {
            writer.refusals.push(body);
        }
    }, POLL_OPTIONS);
}

/** A report has no client-generated ID, so only its idempotency key keeps a retry from adding a second row. */
async function writeRound(serverUrls, writer) {
    const roundNumber = writer.acknowledgedTexts.length + 1;
    const text = `Round ${roundNumber}`;

    await sendUntilAnswered(serverUrls, writer, 'putField', {
        params: { id: writer.fieldId },
        body: { category: 'custom', label: '', value: text, baseVersion: roundNumber },
    });
    await sendUntilAnswered(serverUrls, writer, 'reportCounterpart', {
        params: { id: writer.relationId },
        body: { reason: text },
    });
    writer.acknowledgedTexts.push(text);
}

/** `writerIndex` spreads the writers' first attempts over the servers. */
export async function createWriter(api, writerIndex) {
    const pair = await api.createActiveRelation({ requesterCard: { categories: ['custom'] } });

    return {
        member: pair.requester,
        counterpart: pair.recipient,
        relationId: pair.relationId,
        fieldId: pair.requesterCard.fieldIds[0],
        attemptCount: writerIndex,
        acknowledgedTexts: [],
        refusals: [],
    };
}

/** Each writer keeps one request in flight, and completes ROUNDS_PER_PHASE rounds before and after each fault. */
export async function injectFaultsUnderLoad(serverUrls, writers, faults) {
    let isRunning = true;

    async function runWriter(writer) {
        while (isRunning) {
            await writeRound(serverUrls, writer);
        }
    }

    function waitForRounds({ acknowledgedTexts }) {
        const expectedCount = acknowledgedTexts.length + ROUNDS_PER_PHASE;

        return vi.waitUntil(() => acknowledgedTexts.length >= expectedCount, POLL_OPTIONS);
    }

    async function injectFaults() {
        await Promise.all(writers.map(waitForRounds));

        for (const injectFault of faults) {
            await injectFault();
            await Promise.all(writers.map(waitForRounds));
        }
    }

    await Promise.all([...writers.map(runWriter), injectFaults().finally(() => (isRunning = false))]);
}
