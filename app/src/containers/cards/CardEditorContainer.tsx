import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { InputMessage } from '../../components/atoms/InputMessage.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatInputError } from '../../formatting/inputErrors.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';
import { AudienceInfo } from './AudienceInfo.tsx';
import { CardFieldsSection } from './CardFieldsSection.tsx';
import { CardTermsSection } from './CardTermsSection.tsx';
import { type CardEditorTarget, useCardForm } from './useCardForm.ts';

interface CardEditorContainerProps extends EditorCallbacks {
    target: CardEditorTarget;
    onAddField: () => void;
}

export function CardEditorContainer({
    target,
    onAddField,
    onDirtyChange,
    onDone,
}: CardEditorContainerProps): ReactElement {
    const { t } = useTranslation(['cards', 'common']);
    const { card, form, saveCard } = useCardForm(target);
    const { isDirty, errors } = form.formState;

    useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

    const submitForm = form.handleSubmit(async (input) => {
        if (await saveCard(input)) {
            onDone();
        }
    });

    // The checklist's error is pinned, because the end of a long checklist is off screen.
    const footer = (
        <>
            <InputMessage error={errors.fieldIds && formatInputError(errors.fieldIds.message)} />
            <Button label={t('common:actions.save')} onPress={submitForm} />
        </>
    );

    return (
        <ScreenFrame footer={footer}>
            <AudienceInfo subject="card" cards={card ? [card] : []} />
            <FormTextField
                control={form.control}
                name="name"
                label={t('editor.name')}
                hint={t('editor.nameHint')}
                autoComplete="off"
            />
            <CardTermsSection control={form.control} />
            <CardFieldsSection control={form.control} onAddField={onAddField} />
        </ScreenFrame>
    );
}
