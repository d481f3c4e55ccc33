import type { ReactElement } from 'react';
import { RadioIndicator } from '../atoms/SelectionIndicators.tsx';
import type { PressHandler } from '../usePressGuard.ts';
import { ListRow, type ListRowContent } from './ListRow.tsx';

interface RadioRowProps extends ListRowContent {
    checked: boolean;
    onPress: PressHandler;
}

export function RadioRow({ checked, ...rowProps }: RadioRowProps): ReactElement {
    return (
        <ListRow {...rowProps} role="radio" aria-checked={checked} trailing={<RadioIndicator checked={checked} />} />
    );
}
