import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';
import { qrCodeColors } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Spinner } from '../atoms/Spinner.tsx';
import { OutlinedCard } from './OutlinedCard.tsx';

const QR_CODE_SIZE = 200;

interface QrFrameProps extends PropsWithChildren, Pick<QRCodeProps, 'getRef'> {
    /** Null while the value is loading. */
    value: string | null;
    label: string;
    caption?: string;
}

export function QrFrame({ value, label, caption, getRef, children }: QrFrameProps): ReactElement {
    return (
        <OutlinedCard>
            <View style={styles.code}>
                {value === null ? (
                    <Spinner />
                ) : (
                    <View accessible role="img" aria-label={label}>
                        <QRCode
                            value={value}
                            size={QR_CODE_SIZE}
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
        width: QR_CODE_SIZE,
        height: QR_CODE_SIZE,
        borderRadius: radii.control,
        overflow: 'hidden',
    },
});
