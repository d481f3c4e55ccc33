import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

function listTrueKeys(flags = {}) {
    return Object.keys(flags).filter((key) => flags[key]);
}

/**
 * Sends a planned write, and returns the names of its outcomes. `refusals` maps each error code to whether it applies.
 * The server must answer with one that applies, and must succeed when none does.
 */
export async function sendWrite(model, member, { routeName, input, refusals, updateModel }) {
    const headers = { 'idempotency-key': randomUUID() };
    const response = await member.client.send(routeName, input, headers);
    const body = response.body === '' ? undefined : response.json();
    const expectedCodes = listTrueKeys(refusals);

    if (expectedCodes.length > 0) {
        expect(body?.code, `The error code of ${routeName}`).toBeOneOf(expectedCodes);
        model.errorBodies.push(response.body);

        return [body.code];
    }

    expect(response.statusCode, `The status of ${routeName} with code=${body?.code}`).toBeLessThan(300);
    model.acknowledgedWrites.push({ member, routeName, input, headers });

    return ['succeeds', ...listTrueKeys(await updateModel(body))];
}
