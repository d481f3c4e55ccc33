import { formatCode, type TrustShare } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { RoundAction } from '../../components/atoms/RoundAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useCopyText } from '../../services/clipboard/useCopyText.ts';
import { useShareText } from '../../services/sharing/useShareText.ts';
import { useTrustShares } from '../../store/hooks.ts';
import { OwnSummaryPreview } from './OwnSummaryPreview.tsx';
import { TrustCodeBox } from './TrustCodeBox.tsx';
import { TrustQrSheet } from './TrustQrSheet.tsx';

interface TrustShareDetailContainerProps {
    trustShareId: string;
    onClose: () => void;
}

function RevokeButton({ trustShareId, onClose }: TrustShareDetailContainerProps): ReactElement {
    const { t } = useTranslation('trust');
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();

    async function revokeTrustShare(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('revoke.title'),
            message: t('revoke.message'),
            confirmLabel: t('revoke.action'),
            destructive: true,
        });

        if (isConfirmed && (await enqueueWrite('revokeTrustShare', { params: { id: trustShareId } }))) {
            onClose();
        }
    }

    return <Button variant="destructive" label={t('revoke.action')} onPress={revokeTrustShare} />;
}

/** Many marketplaces strip links from messages, so the code can be copied on its own. */
function CodeActions({ trustShare }: { trustShare: TrustShare }): ReactElement {
    const { t } = useTranslation('trust');
    const copyText = useCopyText();
    const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);

    return (
        <Row justify="center" align="flex-start" gap="lg" wrap>
            <RoundAction
                icon="copy"
                label={t('detail.copyCode')}
                onPress={() => copyText(formatCode(trustShare.code))}
            />
            <RoundAction icon="link" label={t('detail.copyLink')} onPress={() => copyText(trustShare.url)} />
            <RoundAction icon="qrCode" label={t('qrCode.title')} onPress={() => setIsQrSheetOpen(true)} />
            <TrustQrSheet trustShare={trustShare} visible={isQrSheetOpen} onDismiss={() => setIsQrSheetOpen(false)} />
        </Row>
    );
}

export function TrustShareDetailContainer({ trustShareId, onClose }: TrustShareDetailContainerProps): ReactElement {
    const { t } = useTranslation(['trust', 'common']);
    const shareText = useShareText();
    const trustShare = useTrustShares().find(({ id }) => id === trustShareId);

    if (!trustShare) {
        return (
            <ScreenFrame footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
                <OutcomeView
                    illustration="unavailable"
                    title={t('detail.closedTitle')}
                    message={t('detail.closedMessage')}
                />
            </ScreenFrame>
        );
    }

    return (
        <ScreenFrame
            footer={
                <>
                    <Button
                        label={t('detail.shareLink')}
                        onPress={() => shareText(t('detail.shareMessage', { url: trustShare.url }))}
                    />
                    <RevokeButton trustShareId={trustShareId} onClose={onClose} />
                </>
            }
        >
            <OwnSummaryPreview recipientLabel={trustShare.recipientLabel} />
            <TrustCodeBox trustShare={trustShare} />
            <CodeActions trustShare={trustShare} />
        </ScreenFrame>
    );
}
