import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { useServices } from '../../services/servicesContext.ts';
import { useInvites, useIsOnline } from '../../store/hooks.ts';
import { qrCodeColors } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { parseScannedCode, type ScannedCode } from './scannedCode.ts';
import { Viewfinder } from './Viewfinder.tsx';

interface CodeReaderProps {
    /** Called at most once per mount. */
    onCodeScanned: (scannedCode: ScannedCode) => void;
    onCameraError: () => void;
}

export function CodeReader({ onCodeScanned, onCameraError }: CodeReaderProps): ReactElement {
    const { t } = useTranslation('invites');
    const { CameraView } = useServices().scanner;
    const colors = useColors();
    const isOnline = useIsOnline();
    const ownInvites = useInvites();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [refusal, setRefusal] = useState<'foreignCode' | 'ownCode' | null>(null);
    // The camera reports the same code again before any state change can render.
    const hasScanned = useRef(false);

    function handleScan(text: string): void {
        const scannedCode = parseScannedCode(text);

        if (scannedCode === null) {
            setRefusal('foreignCode');
        } else if (ownInvites.some((invite) => invite.code === scannedCode.code)) {
            setRefusal('ownCode');
        } else if (!hasScanned.current) {
            hasScanned.current = true;
            onCodeScanned(scannedCode);
        }
    }

    return (
        <>
            <View style={styles.camera}>
                <CameraView isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
                <Viewfinder />
                <View style={[styles.torch, { backgroundColor: colors.surface }]}>
                    <IconButton
                        icon={isTorchOn ? 'torchOff' : 'torch'}
                        label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </View>
            {refusal === null ? (
                <InfoBox icon={isOnline ? 'scan' : 'offline'}>{t(isOnline ? 'scanner.hint' : 'offlineHint')}</InfoBox>
            ) : (
                <Banner tone="warning" title={t(`scanner.${refusal}`)} message={t('scanner.hint')} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    camera: {
        flexGrow: 1,
        minHeight: 240,
        borderRadius: radii.sheet,
        overflow: 'hidden',
        backgroundColor: qrCodeColors.foreground,
    },
    torch: { position: 'absolute', top: spacing.md, right: spacing.md, borderRadius: radii.round },
});
