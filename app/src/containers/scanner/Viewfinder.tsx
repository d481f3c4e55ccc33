import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { qrCodeColors } from '../../theme/colors.ts';

const CORNER_BRACKETS =
    'M2 22V8a6 6 0 0 1 6-6h14M78 2h14a6 6 0 0 1 6 6v14M98 78v14a6 6 0 0 1-6 6H78M22 98H8a6 6 0 0 1-6-6V78';

export function Viewfinder(): ReactElement {
    return (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <Svg width="64%" height="64%" viewBox="0 0 100 100">
                <Path
                    d={CORNER_BRACKETS}
                    fill="none"
                    stroke={qrCodeColors.background}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
});
