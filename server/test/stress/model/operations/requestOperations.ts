import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import {
    cardChoiceArbitrary,
    categoryListArbitrary,
    chooseCard,
    selectMatchingItem,
    selectorArbitrary,
} from '../arbitraries.ts';
import { addRelation, getCounterpartSide, listOpenRelations, listRelations } from '../relationState.ts';
import { DAY_MS, isLive, isPairBlocked, meetsAgeAndRating } from '../state.ts';

const REQUEST_ARBITRARIES = {
    selector: selectorArbitrary,
    cardChoice: cardChoiceArbitrary,
    requestedCategories: categoryListArbitrary,
    overrideCriteria: fc.boolean(),
};

/** The sender of a failed request waits 7 days, unless the pair has had a relation or they hold an invite since. */
function isInCooldown(model, requester, recipient, invite) {
    const relations = listRelations(model, requester, recipient);
    const lastAcceptedIndex = relations.findLastIndex((relation) => relation.acceptedAt !== null);

    return relations
        .slice(lastAcceptedIndex + 1)
        .filter((relation) => relation.requester.member === requester && relation.endedAt !== null)
        .some(({ endedAt }) => model.now < endedAt + 7 * DAY_MS && !(invite?.createdAt > endedAt));
}

function planRequest(model, choices, { recipient, target, targetRefusals }) {
    const { member, invite, cardChoice, requestedCategories, overrideCriteria } = choices;
    const { card, body, refusals } = chooseCard(member.cards, cardChoice);
    const id = randomUUID();

    return {
        routeName: 'createRelation',
        input: { body: { ...body, id, target, requestedCategories, overrideCriteria } },
        // Any other refusal would reveal that an unreachable target exists.
        refusals: Object.values(targetRefusals).includes(true)
            ? targetRefusals
            : {
                  ...refusals,
                  relation_exists: listOpenRelations(model, member, recipient).length > 0,
                  request_cooldown: isInCooldown(model, member, recipient, invite),
                  criteria_not_met: !overrideCriteria && !meetsAgeAndRating(model, member, recipient),
              },
        updateModel() {
            addRelation(model, { id, requester: member, card, recipient, requestedCategories });

            if (invite && invite.kind !== 'reusable') {
                invite.isClosed = true;
            }
        },
    };
}

export const requestByInvite = {
    weight: 16,
    arbitraries: REQUEST_ARBITRARIES,
    selectTarget(model, { member, selector }) {
        const isUsable = (invite) => isLive(model, invite) && invite.owner !== member;
        const invite = selectMatchingItem(model.invites, isUsable, selector);

        return invite && { invite };
    },
    planWrite(model, choices) {
        const { member, invite } = choices;

        return planRequest(model, choices, {
            recipient: invite.owner,
            target: { inviteCode: invite.code },
            targetRefusals: {
                code_expired: !isLive(model, invite) || isPairBlocked(model, member, invite.owner),
                own_invite: invite.owner === member,
            },
        });
    },
};

export const requestByNearby = {
    weight: 5,
    arbitraries: REQUEST_ARBITRARIES,
    selectTarget(model, { selector }) {
        const listedPeriods = model.visibilityPeriods.filter((period) => period.handle);
        const period = selectMatchingItem(listedPeriods, (candidate) => isLive(model, candidate), selector);

        return period && { period };
    },
    planWrite(model, choices) {
        const { member, period } = choices;
        const recipient = period.owner;
        const isReachable = isLive(model, period) && recipient !== member && !isPairBlocked(model, member, recipient);

        return planRequest(model, choices, {
            recipient,
            target: { nearbyHandle: period.handle },
            targetRefusals: { target_not_found: !isReachable },
        });
    },
};

function hasRunFullTerm(relation) {
    return relation.status === 'expired' && relation.acceptedAt !== null;
}

export const requestAgain = {
    weight: 5,
    arbitraries: REQUEST_ARBITRARIES,
    selectTarget(model, { member, selector }) {
        const relation = selectMatchingItem(listRelations(model, member), hasRunFullTerm, selector);

        return relation && { relation };
    },
    planWrite(model, choices) {
        const { member, relation } = choices;
        const recipient = getCounterpartSide(relation, member).member;
        const isReachable = !recipient.isDeleted && !isPairBlocked(model, member, recipient);

        return planRequest(model, choices, {
            recipient,
            target: { relationId: relation.id },
            targetRefusals: { target_not_found: !hasRunFullTerm(relation) || !isReachable },
        });
    },
};
