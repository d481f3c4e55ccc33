import { formatCode, type TrustShare } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { QrFrame } from '../../components/molecules/QrFrame.tsx';
import { useQrImageSharing } from '../../services/sharing/useQrImageSharing.ts';

interface TrustQrSheetProps {
    trustShare: TrustShare;
    visible: boolean;
    onDismiss: () => void;
}

export function TrustQrSheet({ trustShare, visible, onDismiss }: TrustQrSheetProps): ReactElement {
    const { t } = useTranslation('trust');
    const { getRef, shareImage } = useQrImageSharing('ambocard-trust-summary.png');

    return (
        <BottomSheet
            visible={visible}
            title={t('qrCode.title')}
            footer={<Button icon="share" label={t('qrCode.share')} onPress={shareImage} />}
            onDismiss={onDismiss}
        >
            <QrFrame
                value={trustShare.url}
                label={t('qrCode.label')}
                caption={formatCode(trustShare.code)}
                getRef={getRef}
            />
        </BottomSheet>
    );
}
