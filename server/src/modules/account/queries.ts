import type { AccountExport } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';

type Activity = Pick<AccountExport, 'invites' | 'trustShares' | 'blocks' | 'reports'>;

export async function listOwnRelationIds({ db, memberId }: MemberTransaction): Promise<string[]> {
    const relations = await db.selectFrom('relationSide').select('id').where('memberId', '=', memberId).execute();

    return relations.map((relation) => relation.id);
}

/** Returns every stored row, including invites and trust shares that are no longer live. */
export async function listOwnActivity({ db, memberId }: MemberTransaction): Promise<Activity> {
    const [invites, trustShares, blocks, reports] = await Promise.all([
        db.selectFrom('invite').select(['kind', 'createdAt', 'expiresAt']).where('memberId', '=', memberId).execute(),
        db
            .selectFrom('trustShare')
            .select(['recipientLabel', 'createdAt', 'expiresAt'])
            .where('memberId', '=', memberId)
            .execute(),
        db.selectFrom('block').select(['relationId', 'createdAt']).where('blockerId', '=', memberId).execute(),
        db.selectFrom('report').select(['reason', 'createdAt']).where('reporterId', '=', memberId).execute(),
    ]);

    return { invites, trustShares, blocks, reports };
}
