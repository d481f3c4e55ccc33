import { expect, test } from 'vitest';
import { setUpModelTest } from './model/modelTest.ts';

const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 1_000);

/** A run in which one of these never occurs would pass without testing its rule. */
const REQUIRED_OUTCOMES = [
    'requestByInvite: succeeds',
    'requestByInvite: code_expired',
    'requestByInvite: relation_exists',
    'requestByInvite: request_cooldown',
    'requestByNearby: succeeds',
    'requestAgain: succeeds',
    'acceptRequest: accepts a counter-offer',
    'acceptRequest: card_changed',
    'acceptRequest: card_mismatch',
    'acceptRequest: criteria_not_met',
    'acceptRequest: member_not_responder',
    'acceptRequest: relation_not_pending',
    'acceptRequest: terms_changed',
    'declineRequest: succeeds',
    'endRelation: succeeds',
    'editField: succeeds',
    'editCard: changes an offer',
    'deleteCard: card_in_use',
    'changeCard: ends a relation',
    'changeCard: relation_end_confirmation_required',
    'changeCard: resets an expiry',
    'rateCounterpart: edits a rating',
    'rateCounterpart: rating_not_open',
    'blockCounterpart: succeeds',
    'recreateAccount: succeeds',
    'replayWrite: succeeds',
    'shiftTime: expires a relation',
    'shiftTime: lapses a request',
];

const { checkSequence, statistics } = setUpModelTest();

// Each sequence has a time limit of its own, so the test needs none.
test(`the server agrees with the model over ${OPERATION_COUNT} random operations`, { timeout: 0 }, async () => {
    // One sequence per seed, so that the seed in a failure report reproduces it as MODEL_SEED.
    for (let seed = FIRST_SEED; statistics.operationCount < OPERATION_COUNT; seed++) {
        await checkSequence(seed);
    }

    expect(REQUIRED_OUTCOMES.filter((outcome) => !statistics.outcomes.has(outcome))).toEqual([]);
});
