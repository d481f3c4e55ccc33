import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { radii } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { Icon } from './Icon.tsx';

// These only draw a state. The row around an indicator is the control, with the role and the press handler.

interface IndicatorProps {
    checked: boolean;
}

/** Paper's Checkbox needs an icon font of 1.3 MB, and shows no box on iOS. */
export function CheckboxIndicator({ checked }: IndicatorProps): ReactElement {
    const colors = useColors();
    const checkedStyle = { borderColor: colors.primary, backgroundColor: colors.primary };

    return (
        <View style={[styles.mark, styles.checkbox, checked ? checkedStyle : { borderColor: colors.outline }]}>
            {checked && <Icon name="check" color="onPrimary" size={22} />}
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
    return (
        <View aria-hidden style={styles.switch}>
            <Switch value={checked} focusable={false} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
    checkbox: { borderRadius: radii.tag },
    radio: { borderRadius: radii.round },
    radioDot: { width: 12, height: 12, borderRadius: radii.round },
    switch: { pointerEvents: 'none' },
});
