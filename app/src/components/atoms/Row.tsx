import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme/tokens.ts';

interface RowProps extends PropsWithChildren {
    gap?: SpacingName;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    wrap?: boolean;
    grow?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, grow, children }: RowProps): ReactElement {
    const style: ViewStyle = {
        flexDirection: 'row',
        gap: spacing[gap],
        alignItems: align,
        justifyContent: justify,
        flexWrap: wrap ? 'wrap' : 'nowrap',
        flex: grow ? 1 : undefined,
    };

    return <View style={style}>{children}</View>;
}
