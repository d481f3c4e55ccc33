import { relationNoteSchema, type Relation } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/atoms/Button.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';

const noteFormSchema = z.object({ note: relationNoteSchema });

export function RelationNoteContainer({
    relation,
    onDirtyChange,
    onDone,
}: EditorCallbacks & { relation: Relation }): ReactElement {
    const { t } = useTranslation(['relations', 'common']);
    const enqueueWrite = useEnqueueWrite();
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(noteFormSchema),
        defaultValues: { note: relation.note },
    });

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    const saveNote = handleSubmit(async (body) => {
        if (await enqueueWrite('updateRelationSettings', { params: { id: relation.id }, body })) {
            onDone();
        }
    });

    return (
        <ScreenFrame footer={<Button label={t('common:actions.save')} onPress={() => saveNote()} />}>
            <FormTextField
                control={control}
                name="note"
                label={t('note.label')}
                hint={t('note.hint')}
                multiline
                autoFocus
            />
        </ScreenFrame>
    );
}
