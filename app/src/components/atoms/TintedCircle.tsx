import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, tones } from '../../theme/colors.ts';
import { radii } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';

export function TintedCircle({ tone, size, children }: PropsWithChildren<{ tone: Tone; size: number }>): ReactElement {
    const backgroundColor = useColors()[tones[tone].background];

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
