import { purposeSchema } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/molecules/ChoiceChips.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatPurpose } from '../../formatting/cards.ts';
import type { CardFormControl } from './useCardForm.ts';

export function CardTermsSection({ control }: { control: CardFormControl }): ReactElement {
    const { t } = useTranslation('cards');
    const purpose = useController({ control, name: 'purpose' }).field;
    const isTemporary = useController({ control, name: 'isTemporary' }).field;

    return (
        <>
            <SectionHeader title={t('editor.purpose')} />
            <ChoiceChips
                label={t('editor.purpose')}
                options={purposeSchema.options.map((value) => ({ value, label: formatPurpose(value) }))}
                value={purpose.value}
                onChange={purpose.onChange}
            />
            <SectionHeader title={t('editor.duration')} />
            <ChoiceChips
                label={t('editor.duration')}
                options={[
                    { value: false, label: t('editor.permanent') },
                    { value: true, label: t('editor.temporary') },
                ]}
                value={isTemporary.value}
                onChange={isTemporary.onChange}
            />
            {isTemporary.value && (
                <FormTextField
                    control={control}
                    name="durationDays"
                    label={t('editor.days')}
                    hint={t('editor.daysHint')}
                    inputMode="numeric"
                    selectTextOnFocus
                />
            )}
        </>
    );
}
