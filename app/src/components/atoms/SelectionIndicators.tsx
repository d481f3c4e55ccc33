import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Colors } from '../../theme/colors.ts';
import { radii } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { Icon } from './Icon.tsx';

// These only draw a state. The row around an indicator is the control, with the role and the press handler.

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 150;

interface IndicatorProps {
    checked: boolean;
}

function getFillStyle(checked: boolean, colors: Colors): ViewStyle {
    return checked ? { borderColor: colors.primary, backgroundColor: colors.primary } : { borderColor: colors.outline };
}

export function CheckboxIndicator({ checked }: IndicatorProps): ReactElement {
    const colors = useColors();

    return (
        <View style={[styles.mark, styles.checkbox, getFillStyle(checked, colors)]}>
            {checked && <Icon name="check" color="onPrimary" size={18} strokeWidth={2.5} />}
        </View>
    );
}

export function RadioIndicator({ checked }: IndicatorProps): ReactElement {
    const colors = useColors();

    return (
        <View style={[styles.mark, styles.radio, { borderColor: checked ? colors.primary : colors.outline }]}>
            {checked && <View style={[styles.radioDot, { backgroundColor: colors.primary }]} />}
        </View>
    );
}

export function SwitchIndicator({ checked }: IndicatorProps): ReactElement {
    const colors = useColors();
    const thumbColor = checked ? colors.onPrimary : colors.outline;
    const offset = checked ? THUMB_TRAVEL : 0;
    const [translateX] = useState(() => new Animated.Value(offset));

    useEffect(() => {
        Animated.timing(translateX, { toValue: offset, duration: THUMB_ANIMATION_MS, useNativeDriver: true }).start();
    }, [translateX, offset]);

    return (
        <View style={[styles.track, getFillStyle(checked, colors)]}>
            <Animated.View style={[styles.thumb, { backgroundColor: thumbColor, transform: [{ translateX }] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
    checkbox: { borderRadius: radii.tag },
    radio: { borderRadius: radii.round },
    radioDot: { width: 12, height: 12, borderRadius: radii.round },
    track: { width: 48, height: 28, padding: 2.5, borderWidth: 1.5, borderRadius: radii.round },
    thumb: { width: 20, height: 20, borderRadius: radii.round },
});
