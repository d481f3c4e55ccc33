import { RATING_PARAMETERS, ratingSchema, type Rating, type RatingParameter } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Avatar } from '../../components/atoms/Avatar.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { InputMessage } from '../../components/atoms/InputMessage.tsx';
import { PendingSyncTag } from '../../components/atoms/PendingSyncTag.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { StarInput } from '../../components/molecules/StarInput.tsx';
import { formatInputError } from '../../formatting/inputErrors.ts';
import { formatFirstName, formatMemberName } from '../../formatting/members.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import type { RelationView } from '../../sync/views.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';

const NO_STARS: Rating = { reliability: 0, honesty: 0, communication: 0, respect: 0 };

function RateeHeader({ relation }: { relation: RelationView }): ReactElement {
    const { t } = useTranslation('ratings');

    return (
        <Row gap="md">
            <Avatar name={relation.counterpart.legalName} size={56} />
            <Column grow align="flex-start">
                <AppText role="heading" variant="title">
                    {formatMemberName(relation.counterpart)}
                </AppText>
                <AppText variant="bodySmall" color="onSurfaceVariant">
                    {t(relation.ownRating ? 'form.editPrompt' : 'form.prompt')}
                </AppText>
                {relation.pendingWrites.includes('putRating') && <PendingSyncTag />}
            </Column>
        </Row>
    );
}

function ParameterInput({ control, name }: { control: Control<Rating>; name: RatingParameter }): ReactElement {
    const { t } = useTranslation(['ratings', 'common']);
    const { field, fieldState } = useController({ control, name });

    return (
        <Column>
            <StarInput
                label={t(`common:ratingParameters.${name}`)}
                description={t(`form.questions.${name}`)}
                value={field.value}
                onChange={field.onChange}
            />
            <InputMessage error={fieldState.error && formatInputError(fieldState.error.message)} />
        </Column>
    );
}

export function RatingForm({
    relation,
    onDirtyChange,
    onDone,
}: EditorCallbacks & { relation: RelationView }): ReactElement {
    const { t } = useTranslation('ratings');
    const enqueueWrite = useEnqueueWrite();
    const showSnackbar = useSnackbar();
    const { control, handleSubmit, formState } = useForm<Rating>({
        resolver: zodResolver(ratingSchema),
        defaultValues: relation.ownRating ?? NO_STARS,
    });

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    async function saveRating(rating: Rating): Promise<void> {
        if (await enqueueWrite('putRating', { params: { id: relation.id }, body: rating })) {
            showSnackbar(t('form.saved'));
            onDone();
        }
    }

    return (
        <ScreenFrame
            footer={
                <Button
                    label={t('form.save')}
                    onPress={handleSubmit(saveRating, () => showSnackbar(t('form.incomplete')))}
                />
            }
        >
            <RateeHeader relation={relation} />
            <InfoBox icon="eye">{t('form.visibility', { name: formatFirstName(relation.counterpart) })}</InfoBox>
            <OutlinedCard>
                <Column gap="lg">
                    {RATING_PARAMETERS.map((parameter) => (
                        <ParameterInput key={parameter} control={control} name={parameter} />
                    ))}
                </Column>
            </OutlinedCard>
        </ScreenFrame>
    );
}
