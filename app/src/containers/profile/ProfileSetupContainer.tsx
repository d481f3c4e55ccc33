import { listCategories } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { IdentityCard } from '../../components/molecules/IdentityCard.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { getCategoryIcon } from '../../formatting/fields.ts';
import { useProfile } from '../../store/hooks.ts';
import { OwnFieldList } from './OwnFieldList.tsx';
import type { FieldEditorTarget } from './useFieldForm.ts';

const SUGGESTED_CATEGORIES = ['phone', 'email', 'social'] as const;

interface ProfileSetupContainerProps {
    onOpenFieldEditor: (target: FieldEditorTarget) => void;
    onContinue: () => void;
}

export function ProfileSetupContainer({ onOpenFieldEditor, onContinue }: ProfileSetupContainerProps): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const { member, fields } = useProfile();
    const addedFields = fields.filter((field) => field.category !== 'age');
    const addedCategories = listCategories(addedFields);
    const hasAddedFields = addedFields.length > 0;

    return (
        <ScreenFrame
            footer={
                <Button
                    label={t('common:actions.continue')}
                    variant={hasAddedFields ? 'primary' : 'outlined'}
                    onPress={onContinue}
                />
            }
        >
            <IdentityCard member={member} />
            <AppText variant="caption" color="onSurfaceVariant">
                {t('setup.identityHint')}
            </AppText>
            <Column gap="xs">
                <SectionHeader title={t('setup.heading')} />
                <AppText variant="bodySmall" color="onSurfaceVariant">
                    {t('setup.message')}
                </AppText>
            </Column>
            {hasAddedFields && (
                <OwnFieldList fields={addedFields} onEditField={(fieldId) => onOpenFieldEditor({ fieldId })} />
            )}
            {SUGGESTED_CATEGORIES.filter((category) => !addedCategories.includes(category)).map((category) => (
                <SettingsRow
                    key={category}
                    icon={getCategoryIcon(category)}
                    title={t(`setup.add.${category}`)}
                    onPress={() => onOpenFieldEditor({ category })}
                />
            ))}
            <SettingsRow icon="add" title={t('setup.add.other')} onPress={() => onOpenFieldEditor({})} />
        </ScreenFrame>
    );
}
