import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { RoundAction } from '../../components/atoms/RoundAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatInviteTerms } from '../../formatting/invites.ts';
import { useCopyText } from '../../services/clipboard/useCopyText.ts';
import { useQrImageSharing } from '../../services/sharing/useQrImageSharing.ts';
import { useInvites } from '../../store/hooks.ts';
import { InviteQrCode } from './InviteQrCode.tsx';
import { useRevokeInvite } from './useRevokeInvite.ts';
import { useShareInvite } from './useShareInvite.ts';

export function InviteDetailContainer({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
    const { t } = useTranslation(['invites', 'common']);
    const invite = useInvites().find((candidate) => candidate.code === code && !candidate.isRevocationPending);
    const revokeInvite = useRevokeInvite();
    const copyText = useCopyText();
    const shareInvite = useShareInvite();
    const { getRef, shareImage } = useQrImageSharing('ambocard-invite.png');

    async function revokeAndClose(): Promise<void> {
        if (await revokeInvite(code)) {
            onClose();
        }
    }

    if (invite === undefined) {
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
                    <Button label={t('detail.shareLink')} onPress={() => shareInvite(invite)} />
                    <Button variant="destructive" label={t('revoke.action')} onPress={revokeAndClose} />
                </>
            }
        >
            <InviteQrCode invite={invite} caption={formatInviteTerms(invite)} getRef={getRef} />
            <Row justify="center" gap="lg" wrap>
                <RoundAction icon="copy" label={t('detail.copyLink')} onPress={() => copyText(invite.url)} />
                <RoundAction icon="qrCode" label={t('detail.shareImage')} onPress={shareImage} />
            </Row>
            <InfoBox>{t(invite.kind === 'reusable' ? 'detail.reusableHint' : 'detail.singleUseHint')}</InfoBox>
        </ScreenFrame>
    );
}
