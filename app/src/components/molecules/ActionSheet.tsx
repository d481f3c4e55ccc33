import type { ReactElement } from 'react';
import type { IconName } from '../../assets/icons.ts';
import type { PressHandler } from '../usePressGuard.ts';
import { BottomSheet } from './BottomSheet.tsx';
import { ListRow } from './ListRow.tsx';

export interface SheetAction {
    icon: IconName;
    label: string;
    onPress: PressHandler;
    destructive?: boolean;
}

interface ActionSheetProps {
    visible: boolean;
    title: string;
    actions: SheetAction[];
    onDismiss: () => void;
}

export function ActionSheet({ visible, title, actions, onDismiss }: ActionSheetProps): ReactElement {
    return (
        <BottomSheet visible={visible} title={title} onDismiss={onDismiss}>
            {actions.map((action) => (
                <ListRow
                    key={action.label}
                    icon={action.icon}
                    title={action.label}
                    color={action.destructive ? 'error' : 'onSurface'}
                    trailing={null}
                    onPress={() => {
                        onDismiss();

                        return action.onPress();
                    }}
                />
            ))}
        </BottomSheet>
    );
}
