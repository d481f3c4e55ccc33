import * as fc from 'fast-check';
import { indexArbitrary, selectItem } from './arbitraries.ts';
import * as answerOperations from './operations/answerOperations.ts';
import * as discoveryOperations from './operations/discoveryOperations.ts';
import * as profileOperations from './operations/profileOperations.ts';
import * as relationOperations from './operations/relationOperations.ts';
import * as requestOperations from './operations/requestOperations.ts';
import * as systemOperations from './operations/systemOperations.ts';
import { sendWrite } from './sendWrite.ts';
import { compareViews } from './viewComparison.ts';

const MAX_SEQUENCE_LENGTH = 600;

/**
 * An operation has:
 * - `weight`: its relative frequency.
 * - `arbitraries`: its random choices, besides the acting `member`.
 * - `selectTarget` (optional): resolves choices to objects of the model, or returns undefined to skip the operation.
 * - `planWrite`, whose result goes to sendWrite, or else `runOperation`, which returns the names of its outcomes.
 */
const OPERATIONS = {
    ...profileOperations,
    ...discoveryOperations,
    ...requestOperations,
    ...answerOperations,
    ...relationOperations,
    ...systemOperations,
};

function createCommand(name, { selectTarget = () => ({}), planWrite, runOperation }, values) {
    const { memberIndex, observerIndex, ...operationValues } = values;

    function resolveChoices(model) {
        const choices = { ...operationValues, member: selectItem(model.members, memberIndex) };
        const target = selectTarget(model, choices);

        return target && { ...choices, ...target };
    }

    return {
        check: (model) => resolveChoices(model)?.member.isDeleted === false,
        async run(model, { api, statistics }) {
            const choices = resolveChoices(model);
            // One millisecond per operation keeps the model's timestamps in the same order as the server's.
            model.now++;

            const outcomes = planWrite
                ? await sendWrite(model, choices.member, planWrite(model, choices))
                : await runOperation(model, choices, api);
            await compareViews(model, api, [selectItem(model.members, observerIndex)]);

            statistics.operationCount++;
            outcomes.forEach((outcome) => statistics.outcomes.add(`${name}: ${outcome}`));
        },
        toString: () => `\n${name}(${JSON.stringify(values)})`,
    };
}

const weightedCommands = Object.entries(OPERATIONS).map(([name, operation]) => ({
    weight: operation.weight,
    arbitrary: fc
        .record({ memberIndex: indexArbitrary, observerIndex: indexArbitrary, ...operation.arbitraries })
        .map((values) => createCommand(name, operation, values)),
}));

export const commandsArbitrary = fc.commands([fc.oneof(...weightedCommands)], {
    maxCommands: MAX_SEQUENCE_LENGTH,
    size: 'max',
});
