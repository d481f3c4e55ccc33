import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScannedCode } from '../containers/scanner/scannedCode.ts';
import { ScannerContainer } from '../containers/scanner/ScannerContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ScannerScreen({ navigation }: AppScreenProps<'Scanner'>): ReactElement {
    const { t } = useTranslation('invites');
    const isFocused = useIsFocused();

    useHeader(t('scanner.title'));

    function openScannedCode({ kind, code }: ScannedCode): void {
        if (kind === 'invite') {
            navigation.replace('SendRequest', { target: { inviteCode: code } });
        } else {
            navigation.replace('TrustViewer', { code });
        }
    }

    return (
        <ScannerContainer
            isFocused={isFocused}
            onCodeScanned={openScannedCode}
            onEnterCode={() => navigation.replace('EnterCode')}
        />
    );
}
