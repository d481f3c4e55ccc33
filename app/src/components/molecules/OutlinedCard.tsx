import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { Touchable } from '../atoms/Touchable.tsx';
import type { PressHandler } from '../usePressGuard.ts';

interface OutlinedCardProps extends PropsWithChildren {
    selected?: boolean;
    onPress?: PressHandler;
}

export function OutlinedCard({ selected, onPress, children }: OutlinedCardProps): ReactElement {
    const colors = useColors();
    const style = [styles.card, { borderColor: selected ? colors.primary : colors.outlineVariant }];

    if (!onPress) {
        return <View style={style}>{children}</View>;
    }

    return (
        <Touchable onPress={onPress} style={style}>
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderWidth: 1,
        borderRadius: radii.card,
    },
});
