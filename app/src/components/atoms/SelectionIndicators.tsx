import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { Icon } from './Icon.tsx';

// These only draw a state. The row around an indicator is the control, with the role and the press handler.

const THUMB_TRAVEL = 20;
const THUMB_ANIMATION_MS = 150;

interface IndicatorProps {
    checked: boolean;
}

export function CheckboxIndicator({ checked }: IndicatorProps): ReactElement {
    const colors = useColors();
    const checkedStyle = { borderColor: colors.primary, backgroundColor: colors.primary };

    return (
        <View style={[styles.mark, styles.checkbox, checked ? checkedStyle : { borderColor: colors.outline }]}>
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
    const offset = checked ? THUMB_TRAVEL : 0;
    const [translateX] = useState(() => new Animated.Value(offset));

    useEffect(() => {
        Animated.timing(translateX, { toValue: offset, duration: THUMB_ANIMATION_MS, useNativeDriver: true }).start();
    }, [translateX, offset]);

    return (
        <View style={[styles.track, { backgroundColor: checked ? colors.primary : colors.outline }]}>
            <Animated.View style={[styles.thumb, { backgroundColor: colors.surface, transform: [{ translateX }] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
    checkbox: { borderRadius: radii.tag },
    radio: { borderRadius: radii.round },
    radioDot: { width: 12, height: 12, borderRadius: radii.round },
    track: { width: 48, height: 28, padding: 3, borderRadius: radii.round },
    thumb: { width: 22, height: 22, borderRadius: radii.round },
});
