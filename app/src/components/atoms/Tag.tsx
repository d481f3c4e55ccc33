import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, tones } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from './AppText.tsx';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
    const colors = useColors();
    const { foreground, background } = tones[tone];

    return (
        <View style={[styles.tag, { backgroundColor: colors[background] }]}>
            <AppText variant="captionStrong" color={foreground}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.tag },
});
