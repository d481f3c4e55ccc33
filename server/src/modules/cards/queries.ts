import type { Card, CardInput, Field } from '@ambocard/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { anyOf } from '../../database/expressions.ts';
import type { MemberTransaction } from '../../database/transaction.ts';

export interface OwnCard extends Omit<Card, 'fieldIds' | 'preset'> {
    fields: Pick<Field, 'id' | 'category'>[];
}

/** Returns all of the caller's cards, or those among `cardIds`. */
export function listOwnCards({ db, memberId }: MemberTransaction, cardIds?: string[]): Promise<OwnCard[]> {
    const query = db
        .selectFrom('card')
        .select(['id', 'name', 'purpose', 'durationDays', 'presetKey', 'version'])
        .select((expression) =>
            jsonArrayFrom(
                expression
                    .selectFrom('cardField')
                    .innerJoin('profileField as field', 'field.id', 'cardField.fieldId')
                    .select(['field.id', 'field.category'])
                    .whereRef('cardField.cardId', '=', 'card.id')
                    .orderBy('field.sortIndex')
            ).as('fields')
        )
        .where('memberId', '=', memberId)
        .orderBy('sortIndex');

    return (cardIds ? query.where('id', '=', anyOf(cardIds)) : query).execute();
}

export async function listCardIdsWithField({ db, memberId }: MemberTransaction, fieldId: string): Promise<string[]> {
    const rows = await db
        .selectFrom('cardField')
        .select('cardId')
        .where('memberId', '=', memberId)
        .where('fieldId', '=', fieldId)
        .execute();

    return rows.map((row) => row.cardId);
}

/** Returns false when the ID is taken. */
export async function insertCard(
    { db, memberId }: MemberTransaction,
    card: Omit<OwnCard, 'fields' | 'version'>
): Promise<boolean> {
    const result = await db
        .insertInto('card')
        .values({ ...card, memberId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();

    return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateCard(
    { db }: MemberTransaction,
    cardId: string,
    { name, purpose, durationDays }: CardInput
): Promise<void> {
    await db
        .updateTable('card')
        .set((expression) => ({ name, purpose, durationDays, version: expression('version', '+', 1) }))
        .where('id', '=', cardId)
        .execute();
}

export async function deleteCard({ db }: MemberTransaction, cardId: string): Promise<void> {
    await db.deleteFrom('card').where('id', '=', cardId).execute();
}

/** Must follow every change to a card's fields: the digest is what changes the versions of the card's relations. */
export async function refreshCardDigests({ db }: MemberTransaction, cardIds: string[]): Promise<void> {
    // sort_index is never reused. A deleted field's ID can be, and the new field then starts at version 1 again.
    await sql`
        update card set (content_digest, includes_age) = (
            select coalesce(md5(string_agg(field.sort_index || ':' || field.version, ',' order by field.id)), ''),
                coalesce(bool_or(field.category = 'age'), false)
            from card_field
            join profile_field field on field.id = card_field.field_id
            where card_field.card_id = card.id
        )
        where id = any(${cardIds})
    `.execute(db);
}

/** Returns how many of `fieldIds` the caller owns. Only those are on the card afterwards. */
export async function replaceCardFields(
    transaction: MemberTransaction,
    cardId: string,
    fieldIds: string[]
): Promise<number> {
    const { db, memberId } = transaction;
    await db.deleteFrom('cardField').where('cardId', '=', cardId).execute();

    const { numAffectedRows } = await sql`
        insert into card_field (card_id, field_id, member_id, category)
        select ${cardId}, id, member_id, category
        from profile_field
        where member_id = ${memberId} and id = any(${fieldIds})
    `.execute(db);
    await refreshCardDigests(transaction, [cardId]);

    return Number(numAffectedRows);
}
