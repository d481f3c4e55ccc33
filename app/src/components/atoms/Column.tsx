import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme/tokens.ts';

interface ColumnProps extends PropsWithChildren {
    gap?: SpacingName;
    align?: ViewStyle['alignItems'];
    grow?: boolean;
}

export function Column({ gap = 'none', align, grow, children }: ColumnProps): ReactElement {
    return <View style={{ gap: spacing[gap], alignItems: align, flex: grow ? 1 : undefined }}>{children}</View>;
}
