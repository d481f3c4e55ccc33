import type { ReactElement } from 'react';
import { CheckboxIndicator } from '../atoms/SelectionIndicators.tsx';
import { ListRow, type ListRowContent } from './ListRow.tsx';

interface CheckboxRowProps extends ListRowContent {
    checked: boolean;
    onCheckedChange: (checked: boolean) => unknown;
}

export function CheckboxRow({ checked, onCheckedChange, ...content }: CheckboxRowProps): ReactElement {
    return (
        <ListRow
            {...content}
            role="checkbox"
            aria-checked={checked}
            trailing={<CheckboxIndicator checked={checked} />}
            onPress={() => onCheckedChange(!checked)}
        />
    );
}
