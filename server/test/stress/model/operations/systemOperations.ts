import * as fc from 'fast-check';
import { expect } from 'vitest';
import { notifyOverdueRelations } from '../../../../src/modules/notifications/overdueRelations.ts';
import { indexArbitrary, selectItem } from '../arbitraries.ts';
import { signUpPerson } from '../people.ts';
import { closeRelations, expireOverdueRelations, listRelations } from '../relationState.ts';
import { DAY_MS, TIME_STEP_MS } from '../state.ts';

/** Each deadline is reached exactly, and missed by one time step. */
const TIME_SHIFTS_MS = [TIME_STEP_MS, 2 * TIME_STEP_MS, DAY_MS - TIME_STEP_MS, DAY_MS, 6 * DAY_MS, 7 * DAY_MS];

export const shiftTime = {
    weight: 4,
    arbitraries: { offsetMs: fc.constantFrom(...TIME_SHIFTS_MS), runsExpiryJob: fc.boolean() },
    async runOperation(model, { offsetMs, runsExpiryJob }, api) {
        await api.shiftTime({ seconds: offsetMs / 1000 });

        // No rule waits for the job, so the model ignores whether it ran.
        if (runsExpiryJob) {
            await api.server.database.runTransaction(notifyOverdueRelations);
        }

        model.now += offsetMs;

        return expireOverdueRelations(model).map(({ acceptedAt }) =>
            acceptedAt === null ? 'lapses a request' : 'expires a relation'
        );
    },
};

/** Sends a recent write again with its idempotency key. The model stays as it is. */
export const replayWrite = {
    weight: 5,
    arbitraries: { writeIndex: indexArbitrary },
    selectTarget(model, { writeIndex }) {
        return selectItem(model.acknowledgedWrites.slice(-20), writeIndex);
    },
    async runOperation(_model, { member, routeName, input, headers }) {
        const response = await member.client.send(routeName, input, headers);
        const resources = { putField: member.fields, putCard: member.cards }[routeName];
        const isResourceDeleted = resources?.every(({ id }) => id !== input.params.id);

        expect(response.statusCode, response.body).toBeOneOf(isResourceDeleted ? [404] : [200, 204]);

        return ['succeeds'];
    },
};

/** The person signs up again at once, which must keep their received ratings and the blocks against them. */
export const recreateAccount = {
    weight: 1,
    async runOperation(model, { member }, api) {
        await member.client.call('deleteAccount');

        closeRelations(model, listRelations(model, member), member);
        member.isDeleted = true;
        model.members[model.members.indexOf(member)] = await signUpPerson(model, api, member.person);

        return ['succeeds'];
    },
};
