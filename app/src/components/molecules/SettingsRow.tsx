import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../atoms/Icon.tsx';
import type { PressHandler } from '../usePressGuard.ts';
import { ListRow, type ListRowContent } from './ListRow.tsx';

interface SettingsRowProps extends ListRowContent {
    onPress: PressHandler;
    destructive?: boolean;
    trailing?: ReactNode;
}

export function SettingsRow({ destructive, trailing, ...rowProps }: SettingsRowProps): ReactElement {
    return (
        <ListRow
            {...rowProps}
            color={destructive ? 'error' : 'onSurface'}
            trailing={trailing ?? <Icon name="chevronRight" size={20} />}
        />
    );
}
