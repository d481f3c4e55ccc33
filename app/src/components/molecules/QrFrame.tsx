import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import { qrCodeColors } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Spinner } from '../atoms/Spinner.tsx';
import { OutlinedCard } from './OutlinedCard.tsx';

const QR_CODE_SIZE = 200;
/** Leaves room for the controls under the code in a window lower than `COMPACT_WINDOW_HEIGHT` points. */
const COMPACT_QR_CODE_SIZE = 144;
const COMPACT_WINDOW_HEIGHT = 640;

interface QrFrameProps extends PropsWithChildren, Pick<QRCodeProps, 'getRef'> {
    /** Null while the value is loading. */
    value: string | null;
    label: string;
    caption?: string;
}

export function QrFrame({ value, label, caption, getRef, children }: QrFrameProps): ReactElement {
    const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE;

    return (
        <OutlinedCard>
            <View style={[styles.code, { width: size, height: size }]}>
                {value === null ? (
                    <Spinner />
                ) : (
                    <View accessible role="img" aria-label={label}>
                        <QRCode
                            value={value}
                            size={size}
                            quietZone={spacing.lg}
                            color={qrCodeColors.foreground}
                            backgroundColor={qrCodeColors.background}
                            getRef={getRef}
                        />
                    </View>
                )}
            </View>
            {caption ? (
                <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
                    {caption}
                </AppText>
            ) : null}
            {children}
        </OutlinedCard>
    );
}

const styles = StyleSheet.create({
    code: {
        alignSelf: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        overflow: 'hidden',
    },
});
