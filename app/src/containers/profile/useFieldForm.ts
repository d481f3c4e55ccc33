import { type Card, createFieldInputSchema, type Field, type FieldCategory, type FieldInput } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { formatFieldValue } from '../../formatting/fields.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useProfile } from '../../store/hooks.ts';
import { getEditableCategory } from './fieldInputs.ts';

export interface FieldEditorTarget {
    /** Without it, the editor creates a field. */
    fieldId?: string;
    category?: FieldCategory;
    /** A card to check under "Add to". */
    cardId?: string;
    /** Set by the card editor, whose unsaved card "Add to" would change. */
    hidesCards?: boolean;
}

interface FieldForm {
    /** The edited field as it was when the form opened. */
    field: Field | undefined;
    form: UseFormReturn<FieldInput>;
    /** Queues the field and adds it to `cards`. Resolves to false when the field could not be queued. */
    saveField: (input: FieldInput, cards: Card[]) => Promise<boolean>;
}

export function useFieldForm(target: FieldEditorTarget): FieldForm {
    const { cryptography } = useServices();
    const enqueueWrite = useEnqueueWrite();
    const { member, fields } = useProfile();
    const [field] = useState(fields.find(({ id }) => id === target.fieldId));
    const [fieldId] = useState(() => field?.id ?? cryptography.createUuid());

    const form = useForm({
        resolver: zodResolver(createFieldInputSchema(member.country)),
        defaultValues: {
            category: getEditableCategory(field?.category ?? target.category),
            label: field?.label ?? '',
            value: field?.category === 'phone' ? formatFieldValue(field) : (field?.value ?? ''),
        },
    });

    async function addFieldToCard({ id, name, purpose, durationDays, fieldIds, version }: Card): Promise<void> {
        await enqueueWrite('putCard', {
            params: { id },
            body: { name, purpose, durationDays, fieldIds: [...fieldIds, fieldId], baseVersion: version },
        });
    }

    async function saveField(input: FieldInput, cards: Card[]): Promise<boolean> {
        // A write without a change would still show counterparts a new update time.
        const isChanged = input.label !== field?.label || input.value !== field.value;
        const body = { ...input, baseVersion: field?.version };

        if (isChanged && !(await enqueueWrite('putField', { params: { id: fieldId }, body }))) {
            return false;
        }

        await Promise.all(cards.map(addFieldToCard));

        return true;
    }

    return { field, form, saveField };
}
