import type { Insertable, Selectable } from 'kysely';
import { NOW } from '../../database/expressions.ts';
import type { Tables } from '../../database/tables/tables.ts';
import type { Transaction } from '../../database/transaction.ts';

export type Attempt = Selectable<Tables['verificationAttempt']> & { isExpired: boolean };

export async function insertAttempt(
    { db }: Transaction,
    attempt: Insertable<Tables['verificationAttempt']>
): Promise<void> {
    await db.insertInto('verificationAttempt').values(attempt).execute();
}

/** Also returns an expired attempt, whose appState lets the app recognize the failure as its own. */
export function consumeAttempt({ db }: Transaction, stateHash: Buffer): Promise<Attempt | undefined> {
    return db
        .deleteFrom('verificationAttempt')
        .where('stateHash', '=', stateHash)
        .returningAll()
        .returning((expression) => expression('expiresAt', '<=', NOW).$castTo<boolean>().as('isExpired'))
        .executeTakeFirst();
}

export async function insertExchangeCode(
    { db }: Transaction,
    exchangeCode: Insertable<Tables['exchangeCode']>
): Promise<void> {
    await db.insertInto('exchangeCode').values(exchangeCode).execute();
}

/** A wrong challenge leaves the code in place, so that an app that intercepts the link cannot invalidate it. */
export function consumeExchangeCode(
    { db }: Transaction,
    codeHash: Buffer,
    appCodeChallenge: string
): Promise<{ memberId: string } | undefined> {
    return db
        .deleteFrom('exchangeCode')
        .where('codeHash', '=', codeHash)
        .where('appCodeChallenge', '=', appCodeChallenge)
        .where('expiresAt', '>', NOW)
        .returning('memberId')
        .executeTakeFirst();
}
