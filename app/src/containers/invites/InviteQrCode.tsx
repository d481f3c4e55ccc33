import { formatCode, type Invite } from '@ambocard/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { QrFrame } from '../../components/molecules/QrFrame.tsx';

interface InviteQrCodeProps extends Pick<ComponentProps<typeof QrFrame>, 'caption' | 'getRef'> {
    /** Undefined while the invite is being created. */
    invite: Invite | undefined;
}

export function InviteQrCode({ invite, caption, getRef }: InviteQrCodeProps): ReactElement {
    const { t } = useTranslation('invites');

    return (
        <QrFrame value={invite?.url ?? null} label={t('qrCode.label')} getRef={getRef}>
            <Column gap="none" align="center">
                <AppText variant="heading" align="center" selectable>
                    {invite ? formatCode(invite.code) : '…'}
                </AppText>
                <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
                    {invite ? caption : t('qrCode.creating')}
                </AppText>
            </Column>
        </QrFrame>
    );
}
