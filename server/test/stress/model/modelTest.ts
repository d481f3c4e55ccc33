import { createPushRecorder } from '@ambocard/dev/server/pushRecorder.ts';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { createCallLimiter } from '../../../src/http/callLimit.ts';
import { createJobRunner } from '../../support/jobs.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { commandsArbitrary } from './commands.ts';
import { PEOPLE, signUpPerson } from './people.ts';
import { POSITIONS } from './positions.ts';
import { createModel } from './state.ts';
import { compareViews } from './viewComparison.ts';

/** Includes shrinking. It stays below half a time step, past which real time would change an outcome. */
const SEQUENCE_TIME_LIMIT_MS = 120_000;

function listSecrets(model) {
    return [
        ...model.fieldValues,
        ...model.tokens,
        ...model.invites.map((invite) => invite.code),
        ...PEOPLE.map((person) => person.birthDate),
        ...POSITIONS.flatMap(({ lat, lng }) => [String(lat), String(lng)]),
    ];
}

/** Starts a server for the test file. `checkSequence` rejects when the server and the model disagree. */
export function setUpModelTest() {
    const logLines = [];
    const statistics = { operationCount: 0, outcomes: new Set() };
    const api = setUpTestApi(() => ({
        callLimiter: createCallLimiter(Number.MAX_SAFE_INTEGER),
        http: { log: { level: 'trace', stream: { write: (line) => logLines.push(line) } }, trustProxy: false },
    }));

    async function expectNoSecretInOutput(model) {
        const pushRecorder = createPushRecorder();
        await createJobRunner(api, pushRecorder).runDueJobs();

        const pushes = pushRecorder.messages.map(({ to, ...content }) => JSON.stringify(content));
        const output = [...logLines.splice(0), ...pushes, ...model.errorBodies].join('\n');

        expect(listSecrets(model).filter((secret) => output.includes(secret))).toEqual([]);
    }

    const property = fc.property(commandsArbitrary, async (commands) => {
        const model = createModel();
        await api.queryAsOwner('truncate subject cascade');

        for (const person of PEOPLE) {
            model.members.push(await signUpPerson(model, api, person));
        }

        await fc.asyncModelRun(() => ({ model, real: { api, statistics } }), commands);
        await compareViews(model, api, model.members);
        await expectNoSecretInOutput(model);
    });

    function checkSequence(seed, parameters) {
        // With its bias, fast-check favours the smallest and largest indexes, and with them the same few members.
        const plugins = [fc.unbiased(), fc.interruptAfterTimeLimit(SEQUENCE_TIME_LIMIT_MS, { failOnInterrupt: true })];

        return fc.assert(property, { seed, numRuns: 1, plugins, ...parameters });
    }

    return { api, checkSequence, statistics };
}
