import { reportInputSchema, type Relation } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { formatMemberName } from '../../formatting/members.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';

export function ReportContainer({
    relation,
    onDirtyChange,
    onDone,
}: EditorCallbacks & { relation: Relation }): ReactElement {
    const { t } = useTranslation('moderation');
    const enqueueWrite = useEnqueueWrite();
    const showSnackbar = useSnackbar();
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(reportInputSchema),
        defaultValues: { reason: '' },
    });

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    const sendReport = handleSubmit(async (body) => {
        if (await enqueueWrite('reportCounterpart', { params: { id: relation.id }, body })) {
            showSnackbar(t('report.confirmation'));
            onDone();
        }
    });

    return (
        <ScreenFrame footer={<Button label={t('report.action')} onPress={() => sendReport()} />}>
            <InfoBox icon="report">
                {t('report.introduction', { name: formatMemberName(relation.counterpart) })}
            </InfoBox>
            <FormTextField
                control={control}
                name="reason"
                label={t('report.reason')}
                hint={t('report.hint')}
                multiline
            />
        </ScreenFrame>
    );
}
