import type { Field, FieldInput } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';

const FIELD_COLUMNS = ['id', 'category', 'label', 'value', 'version', 'updatedAt'] as const;

export function listOwnFields({ db, memberId }: MemberTransaction): Promise<Field[]> {
    return db
        .selectFrom('profileField')
        .select(FIELD_COLUMNS)
        .where('memberId', '=', memberId)
        .orderBy('sortIndex')
        .execute();
}

export function findOwnField({ db, memberId }: MemberTransaction, fieldId: string): Promise<Field | undefined> {
    return db
        .selectFrom('profileField')
        .select(FIELD_COLUMNS)
        .where('memberId', '=', memberId)
        .where('id', '=', fieldId)
        .executeTakeFirst();
}

/** Returns false when the ID is taken. */
export async function insertField(
    { db, memberId }: MemberTransaction,
    field: FieldInput & { id: string; updatedAt: Date | null }
): Promise<boolean> {
    const result = await db
        .insertInto('profileField')
        .values({ ...field, memberId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();

    return result.numInsertedOrUpdatedRows === 1n;
}

export async function updateField(
    { db, now }: MemberTransaction,
    fieldId: string,
    { label, value }: FieldInput
): Promise<void> {
    await db
        .updateTable('profileField')
        .set((expression) => ({ label, value, version: expression('version', '+', 1), updatedAt: now }))
        .where('id', '=', fieldId)
        .execute();
}

export async function deleteField({ db }: MemberTransaction, fieldId: string): Promise<void> {
    await db.deleteFrom('profileField').where('id', '=', fieldId).execute();
}
