import {
    calculateAge,
    findUnmetCriteria,
    getAgeBand,
    listCategories,
    meetsMinAge,
    type MemberPreview,
    type Offer,
    type RecipientPreview,
} from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/apiError.ts';
import { findMember, lockMembers, type MemberRow } from './queries.ts';

export interface MemberPair {
    member: MemberRow;
    counterpart: MemberRow;
}

/** The caller's row is missing when another device deleted the account after this request was authenticated. */
function requireOwnMember(member: MemberRow | undefined): MemberRow {
    if (!member) {
        throw new ApiError('unauthenticated', 'The member of the session has been deleted');
    }

    return member;
}

export async function getOwnMember(transaction: MemberTransaction): Promise<MemberRow> {
    return requireOwnMember(await findMember(transaction, transaction.memberId));
}

export async function lockOwnMember(transaction: MemberTransaction): Promise<MemberRow> {
    const [member] = await lockMembers(transaction, [transaction.memberId]);

    return requireOwnMember(member);
}

/** Locks the caller and another member. Returns undefined when the other member has been deleted. */
export async function lockMemberPair(
    transaction: MemberTransaction,
    counterpartId: string | null
): Promise<MemberPair | undefined> {
    if (counterpartId === null) {
        return undefined;
    }

    const members = await lockMembers(transaction, [transaction.memberId, counterpartId]);
    const member = requireOwnMember(members.find(({ id }) => id === transaction.memberId));
    const counterpart = members.find(({ id }) => id === counterpartId);

    return counterpart && { member, counterpart };
}

export function createMemberPreview(
    member: Pick<MemberRow, 'firstName' | 'birthDate' | 'ratingSummary' | 'requiredCategories'>,
    now: Date
): MemberPreview {
    const { firstName, birthDate, ratingSummary, requiredCategories } = member;

    return { firstName, ageBand: getAgeBand(calculateAge(birthDate, now)), ratingSummary, requiredCategories };
}

function meetsAgeCriterion(owner: MemberRow, candidate: MemberRow, now: Date): boolean {
    return meetsMinAge(calculateAge(candidate.birthDate, now), owner.minAge);
}

export function createRecipientPreview({ member, counterpart }: MemberPair, now: Date): RecipientPreview {
    return {
        ...createMemberPreview(counterpart, now),
        meetsMinAge: meetsAgeCriterion(member, counterpart, now),
    };
}

/** Returns whether `candidate` meets the criteria of `owner`. A null `offer` skips the required categories. */
export function meetsCriteria(owner: MemberRow, candidate: MemberRow, offer: Offer | null, now: Date): boolean {
    const unmetCriteria = findUnmetCriteria(owner, {
        offeredCategories: offer && listCategories(offer.categories),
        ratingSummary: candidate.ratingSummary,
        meetsMinAge: meetsAgeCriterion(owner, candidate, now),
    });

    return unmetCriteria.length === 0;
}
