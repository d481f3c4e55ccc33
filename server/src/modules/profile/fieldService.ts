import { normalizeFieldValue, type Field, type FieldCategory, type FieldInput, type RouteBody } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { ApiError, assertBelowLimit, createInputError } from '../../http/apiError.ts';
import { listCardIdsWithField, listOwnCards, refreshCardDigests } from '../cards/queries.ts';
import { lockOwnMember } from '../members/service.ts';
import { enqueueCardNotification, enqueueChangeNotification } from '../notifications/enqueue.ts';
import { applyCardEdits } from '../relations/cardChangeService.ts';
import { deleteField, findOwnField, insertField, listOwnFields, updateField } from './queries.ts';

function assertEditable(category: FieldCategory): void {
    if (category === 'age') {
        throw new ApiError('field_locked', 'A field with category=age follows the verified birth date');
    }
}

export async function getField(transaction: MemberTransaction, fieldId: string): Promise<Field> {
    const field = await findOwnField(transaction, fieldId);

    if (!field) {
        throw new ApiError('field_not_found', `The member has no field with fieldId=${fieldId}`);
    }

    return field;
}

async function createField(transaction: MemberTransaction, fieldId: string, input: FieldInput): Promise<void> {
    const fields = await listOwnFields(transaction);

    if (fields.some((field) => field.id === fieldId)) {
        throw new ApiError('version_conflict', `fieldId=${fieldId} exists and baseVersion is missing`);
    }

    assertBelowLimit('fieldsPerMember', fields.length);

    if (input.category === 'children') {
        assertBelowLimit('childrenPerMember', fields.filter((field) => field.category === 'children').length);
    }

    if (!(await insertField(transaction, { id: fieldId, ...input, updatedAt: transaction.now }))) {
        throw new ApiError('field_not_found', `fieldId=${fieldId} belongs to another member`);
    }

    await enqueueChangeNotification(transaction);
}

async function editField(
    transaction: MemberTransaction,
    fieldId: string,
    input: FieldInput,
    baseVersion: number
): Promise<void> {
    const field = await getField(transaction, fieldId);
    assertEditable(field.category);

    if (field.category !== input.category) {
        throw new ApiError('category_immutable', `fieldId=${fieldId} has category=${field.category}`);
    }

    if (field.version !== baseVersion) {
        throw new ApiError('version_conflict', `fieldId=${fieldId} has version=${field.version}, not ${baseVersion}`);
    }

    const [cardIds] = await Promise.all([
        listCardIdsWithField(transaction, fieldId),
        updateField(transaction, fieldId, input),
    ]);
    await Promise.all([refreshCardDigests(transaction, cardIds), enqueueCardNotification(transaction, cardIds)]);
}

export async function saveField(
    transaction: MemberTransaction,
    fieldId: string,
    { category, label, value, baseVersion }: RouteBody<'putField'>
): Promise<void> {
    assertEditable(category);

    const member = await lockOwnMember(transaction);
    const normalized = normalizeFieldValue(category, value, member.country);

    if ('errorCode' in normalized) {
        throw createInputError([{ path: 'value', message: normalized.errorCode }]);
    }

    const input = { category, label, value: normalized.value };

    if (baseVersion === undefined) {
        await createField(transaction, fieldId, input);
    } else {
        await editField(transaction, fieldId, input, baseVersion);
    }
}

export async function removeField(
    transaction: MemberTransaction,
    fieldId: string,
    endRelationIds: string[]
): Promise<void> {
    await lockOwnMember(transaction);

    const field = await getField(transaction, fieldId);
    assertEditable(field.category);

    const cardIds = await listCardIdsWithField(transaction, fieldId);
    await deleteField(transaction, fieldId);
    await refreshCardDigests(transaction, cardIds);
    await applyCardEdits(transaction, await listOwnCards(transaction, cardIds), endRelationIds);
    await enqueueCardNotification(transaction, cardIds);
}
