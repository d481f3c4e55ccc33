import type { ReactElement } from 'react';
import { SwitchIndicator } from '../atoms/SelectionIndicators.tsx';
import { ListRow, type ListRowContent } from './ListRow.tsx';

interface SwitchRowProps extends ListRowContent {
    value: boolean;
    onValueChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps): ReactElement {
    return (
        <ListRow
            {...content}
            role="switch"
            aria-checked={value}
            trailing={<SwitchIndicator checked={value} />}
            onPress={() => onValueChange(!value)}
        />
    );
}
