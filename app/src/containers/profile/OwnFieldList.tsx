import type { ReactElement } from 'react';
import { Icon } from '../../components/atoms/Icon.tsx';
import { FieldRow } from '../../components/molecules/FieldRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { formatFieldLabel, formatFieldValue, getCategoryIcon, sortFields } from '../../formatting/fields.ts';
import type { FieldView } from '../../sync/views.ts';

interface OwnFieldListProps {
    fields: FieldView[];
    onEditField: (fieldId: string) => void;
}

export function OwnFieldList({ fields, onEditField }: OwnFieldListProps): ReactElement {
    return (
        <RowGroup>
            {sortFields(fields).map((field) => {
                const isLocked = field.category === 'age';

                return (
                    <FieldRow
                        key={field.id}
                        icon={getCategoryIcon(field.category)}
                        label={formatFieldLabel(field)}
                        value={formatFieldValue(field)}
                        isPending={field.isPendingSync}
                        trailing={isLocked && <Icon name="lock" size={20} />}
                        onPress={isLocked ? undefined : () => onEditField(field.id)}
                    />
                );
            })}
        </RowGroup>
    );
}
