import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useServices } from '../../services/servicesContext.ts';
import { usePermission } from '../../services/usePermission.ts';
import { CameraPermissionView } from './CameraPermissionView.tsx';
import { CodeReader } from './CodeReader.tsx';
import type { ScannedCode } from './scannedCode.ts';

interface ScannerContainerProps {
    /** The camera runs only while this is true. */
    isFocused: boolean;
    onCodeScanned: (scannedCode: ScannedCode) => void;
    onEnterCode: () => void;
}

export function ScannerContainer({ isFocused, onCodeScanned, onEnterCode }: ScannerContainerProps): ReactElement {
    const { t } = useTranslation(['invites', 'common']);
    const { permission, requestPermission } = usePermission(useServices().scanner);
    const [hasCameraError, setHasCameraError] = useState(false);

    function renderBody(): ReactNode {
        if (permission === null) {
            return <LoadingView />;
        }

        if (permission !== 'granted') {
            return <CameraPermissionView permission={permission} onRequestPermission={requestPermission} />;
        }

        if (hasCameraError) {
            return (
                <OutcomeView
                    illustration="unavailable"
                    title={t('camera.errorTitle')}
                    message={t('camera.errorMessage')}
                >
                    <Button label={t('common:actions.retry')} onPress={() => setHasCameraError(false)} />
                </OutcomeView>
            );
        }

        return isFocused && <CodeReader onCodeScanned={onCodeScanned} onCameraError={() => setHasCameraError(true)} />;
    }

    return (
        <ScreenFrame
            footer={<Button variant="outlined" icon="keyboard" label={t('enterCode.title')} onPress={onEnterCode} />}
        >
            {renderBody()}
        </ScreenFrame>
    );
}
