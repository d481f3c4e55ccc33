import { randomUUID } from 'node:crypto';
import type { RouteName, RouteResponse } from '@ambocard/core';
import { buildCounterpart, SAMPLE_CARDS, SAMPLE_FIELDS } from './factories.ts';
import type { Phone } from './startPhone.ts';

type RunningApp = Pick<Phone, 'runtime'>;

export const CARD_SELECTION = { cardId: SAMPLE_CARDS.social.id, expectedFieldIds: SAMPLE_CARDS.social.fieldIds };
export const SAMPLE_RATING = { reliability: 4, honesty: 5, communication: 3, respect: 4 };

export function findField({ runtime }: RunningApp, fieldId = SAMPLE_FIELDS.email.id) {
    return runtime.stores.view.getState().profile?.fields.find(({ id }) => id === fieldId);
}

/** Saves `value` as a form would that was opened on `field`. */
export function editField(app: RunningApp, value: string, field = findField(app)) {
    const { id, category, label, version } = field;

    return app.runtime.enqueueWrite('putField', {
        params: { id },
        body: { category, label, value, baseVersion: version },
    });
}

export async function createField({ runtime }: RunningApp, value: string) {
    const id = randomUUID();
    await runtime.enqueueWrite('putField', { params: { id }, body: { category: 'custom', label: 'Title', value } });

    return id;
}

export async function sendRequest({ runtime }: RunningApp, target: object = { inviteCode: 'ABCD1234EFGH' }) {
    const id = randomUUID();
    await runtime.enqueueWrite('createRelation', { body: { id, target, ...CARD_SELECTION } }, buildCounterpart());

    return id;
}

export function endRelation({ runtime }: RunningApp, id: string) {
    return runtime.enqueueWrite('endRelation', { params: { id } });
}

/** Makes the stub hold back `response` until `release` is called. `arrival` resolves when a request has come. */
export function deferResponse<Name extends RouteName>({ stub }: Phone, routeName: Name, response: RouteResponse<Name>) {
    const arrival = Promise.withResolvers<void>();
    const release = Promise.withResolvers<void>();

    stub.setResponse(routeName, async () => {
        arrival.resolve();
        await release.promise;

        return response;
    });

    return { arrival: arrival.promise, release: release.resolve };
}
