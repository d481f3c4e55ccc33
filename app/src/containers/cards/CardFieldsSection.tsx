import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/molecules/CheckboxRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatFieldLabel, formatFieldValue, getCategoryIcon, sortFields } from '../../formatting/fields.ts';
import { useProfile } from '../../store/hooks.ts';
import { toggleItem } from '../forms/formValues.ts';
import type { CardFormControl } from './useCardForm.ts';

interface CardFieldsSectionProps {
    control: CardFormControl;
    onAddField: () => void;
}

export function CardFieldsSection({ control, onAddField }: CardFieldsSectionProps): ReactElement {
    const { t } = useTranslation(['cards', 'common', 'profile']);
    const { fields } = useProfile();
    const fieldIds = useController({ control, name: 'fieldIds' }).field;

    return (
        <>
            <SectionHeader
                title={t('editor.fields')}
                action={{
                    label: t('common:actions.add'),
                    accessibilityLabel: t('profile:addField'),
                    onPress: onAddField,
                }}
            />
            <RowGroup>
                {sortFields(fields).map((field) => (
                    <CheckboxRow
                        key={field.id}
                        icon={getCategoryIcon(field.category)}
                        title={formatFieldLabel(field)}
                        subtitle={formatFieldValue(field)}
                        checked={fieldIds.value.includes(field.id)}
                        onCheckedChange={() => fieldIds.onChange(toggleItem(fieldIds.value, field.id))}
                    />
                ))}
            </RowGroup>
        </>
    );
}
