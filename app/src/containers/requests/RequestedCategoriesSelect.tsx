import { FIELD_CATEGORIES, type FieldCategory } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { SelectField } from '../../components/atoms/SelectField.tsx';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { CheckboxRow } from '../../components/molecules/CheckboxRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { formatCategory, getCategoryIcon } from '../../formatting/fields.ts';
import { toggleItem } from '../forms/formValues.ts';

interface RequestedCategoriesSelectProps {
    categories: FieldCategory[];
    /** The member's own required categories, which every request includes. */
    lockedCategories: FieldCategory[];
    onChange: (categories: FieldCategory[]) => void;
}

export function RequestedCategoriesSelect({
    categories,
    lockedCategories,
    onChange,
}: RequestedCategoriesSelectProps): ReactElement {
    const { t } = useTranslation(['requests', 'common']);
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const closeSheet = (): void => setIsSheetVisible(false);

    return (
        <>
            <SelectField
                label={t('send.inReturn')}
                value={categories.map(formatCategory).join(', ') || t('terms.anyCard')}
                onPress={() => setIsSheetVisible(true)}
            />
            <BottomSheet
                visible={isSheetVisible}
                title={t('send.inReturnQuestion')}
                footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
                onDismiss={closeSheet}
            >
                <RowGroup>
                    {FIELD_CATEGORIES.map((category) => (
                        <CheckboxRow
                            key={category}
                            icon={getCategoryIcon(category)}
                            title={formatCategory(category)}
                            subtitle={lockedCategories.includes(category) ? t('send.requiredByCriteria') : undefined}
                            checked={categories.includes(category)}
                            disabled={lockedCategories.includes(category)}
                            onCheckedChange={() => onChange(toggleItem(categories, category))}
                        />
                    ))}
                </RowGroup>
            </BottomSheet>
        </>
    );
}
