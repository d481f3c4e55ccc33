import { type Field, type FieldCategory, isMultilineCategory, type LimitName, LIMITS } from '@ambocard/core';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { ChoiceChips } from '../../components/molecules/ChoiceChips.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatCategory, getCategoryIcon } from '../../formatting/fields.ts';
import { useProfile } from '../../store/hooks.ts';
import { AudienceInfo } from '../cards/AudienceInfo.tsx';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';
import { CardChecklistSection } from './CardChecklistSection.tsx';
import { DeleteFieldButton } from './DeleteFieldButton.tsx';
import { EDITABLE_CATEGORIES, getEditableCategory, VALUE_INPUT_PROPS } from './fieldInputs.ts';
import { useCardChecklist } from './useCardChecklist.ts';
import { type FieldEditorTarget, useFieldForm } from './useFieldForm.ts';

/** Returns the limit that one more field of `category` would exceed. */
function findReachedLimit(fields: Field[], category: FieldCategory): LimitName | null {
    const childCount = fields.filter((field) => field.category === 'children').length;

    if (category === 'children' && childCount >= LIMITS.childrenPerMember) {
        return 'childrenPerMember';
    }

    return fields.length >= LIMITS.fieldsPerMember ? 'fieldsPerMember' : null;
}

export function FieldEditorContainer({
    target,
    onDirtyChange,
    onDone,
}: EditorCallbacks & { target: FieldEditorTarget }): ReactElement {
    const { t } = useTranslation(['profile', 'common', 'errors']);
    const { fields } = useProfile();
    const { field, form, saveField } = useFieldForm(target);
    const { control, formState } = form;
    const category = getEditableCategory(useWatch({ control, name: 'category' }));
    const checklist = useCardChecklist(target, category);
    const reachedLimit = field ? null : findReachedLimit(fields, category);

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    function selectCategory(nextCategory: FieldCategory): void {
        form.setValue('category', nextCategory);
        form.clearErrors();
    }

    const submitForm = form.handleSubmit(async (input) => {
        if (await saveField(input, checklist.checkedCards)) {
            onDone();
        }
    });

    return (
        <ScreenFrame
            footer={<Button label={t('common:actions.save')} disabled={reachedLimit !== null} onPress={submitForm} />}
        >
            {!field && (
                <ChoiceChips
                    label={t('editor.category')}
                    options={EDITABLE_CATEGORIES.map((value) => ({
                        value,
                        label: formatCategory(value),
                        icon: getCategoryIcon(value),
                    }))}
                    value={category}
                    onChange={selectCategory}
                />
            )}
            {reachedLimit && (
                <Banner tone="warning" title={t(`errors:limits.${reachedLimit}`, { limit: LIMITS[reachedLimit] })} />
            )}
            <FormTextField
                key={category}
                {...VALUE_INPUT_PROPS[category]}
                control={control}
                name="value"
                label={t(`editor.inputs.${category}.label`)}
                hint={t(`editor.inputs.${category}.hint`)}
                multiline={isMultilineCategory(category)}
                autoFocus={target.category !== undefined}
            />
            <FormTextField
                control={control}
                name="label"
                label={t('editor.label')}
                hint={t('editor.labelHint', { example: t(`editor.inputs.${category}.labelExample`) })}
                autoComplete="off"
            />
            <AudienceInfo subject="field" cards={[...checklist.currentCards, ...checklist.checkedCards]} />
            <CardChecklistSection checklist={checklist} />
            {field && <DeleteFieldButton field={field} onDeleted={onDone} />}
        </ScreenFrame>
    );
}
