import { FIELD_CATEGORIES, MIN_RATING_COUNT } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SwitchRow } from '../../components/molecules/SwitchRow.tsx';
import { formatCategory, getCategoryIcon } from '../../formatting/fields.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useProfile } from '../../store/hooks.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';
import { toggleItem } from '../forms/formValues.ts';
import { type CriteriaFormControl, criteriaFormSchema, getCriteriaFormValues } from './criteriaForm.ts';

function MinimumsSection({ control }: { control: CriteriaFormControl }): ReactElement {
    const { t } = useTranslation('criteria');
    const hasMinRating = useController({ control, name: 'hasMinRating' }).field;
    const hasMinAge = useController({ control, name: 'hasMinAge' }).field;

    return (
        <>
            <SwitchRow
                icon="star"
                title={t('minRating.title')}
                subtitle={t('minRating.subtitle', { count: MIN_RATING_COUNT })}
                value={hasMinRating.value}
                onValueChange={hasMinRating.onChange}
            />
            {hasMinRating.value && (
                <FormTextField
                    control={control}
                    name="minRating"
                    label={t('minRating.label')}
                    inputMode="decimal"
                    selectTextOnFocus
                />
            )}
            <SwitchRow
                icon="age"
                title={t('minAge.title')}
                subtitle={t('minAge.subtitle')}
                value={hasMinAge.value}
                onValueChange={hasMinAge.onChange}
            />
            {hasMinAge.value && (
                <FormTextField
                    control={control}
                    name="minAge"
                    label={t('minAge.label')}
                    inputMode="numeric"
                    selectTextOnFocus
                />
            )}
        </>
    );
}

function RequiredCategoriesSection({ control }: { control: CriteriaFormControl }): ReactElement {
    const { t } = useTranslation('criteria');
    const { value, onChange } = useController({ control, name: 'requiredCategories' }).field;

    return (
        <>
            <SectionHeader title={t('requiredCategories')} />
            <RowGroup>
                {FIELD_CATEGORIES.map((category) => (
                    <SwitchRow
                        key={category}
                        icon={getCategoryIcon(category)}
                        title={formatCategory(category)}
                        value={value.includes(category)}
                        onValueChange={() => onChange(toggleItem(value, category))}
                    />
                ))}
            </RowGroup>
        </>
    );
}

export function CriteriaContainer({ onDirtyChange, onDone }: EditorCallbacks): ReactElement {
    const { t } = useTranslation(['criteria', 'common']);
    const enqueueWrite = useEnqueueWrite();
    const { criteria } = useProfile();

    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(criteriaFormSchema),
        defaultValues: getCriteriaFormValues(criteria),
    });

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    const submitForm = handleSubmit(async (body) => {
        if (await enqueueWrite('putCriteria', { body })) {
            onDone();
        }
    });

    return (
        <ScreenFrame footer={<Button label={t('common:actions.save')} onPress={submitForm} />}>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('introduction')}
            </AppText>
            <MinimumsSection control={control} />
            <RequiredCategoriesSection control={control} />
        </ScreenFrame>
    );
}
