import { formatCode } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/molecules/FieldRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { formatInviteTerms } from '../../formatting/invites.ts';
import type { InviteView } from '../../sync/views.ts';

export function InviteRow({ invite, onPress }: { invite: InviteView; onPress: () => void }): ReactElement {
    const { t } = useTranslation('invites');
    const icon = invite.kind === 'link' ? 'link' : 'qrCode';

    return (
        <RowGroup>
            {invite.isRevocationPending ? (
                <FieldRow icon={icon} label={t('revoke.pendingLabel')} value={t('revoke.pendingMessage')} isPending />
            ) : (
                <FieldRow
                    icon={icon}
                    label={formatInviteTerms(invite)}
                    value={formatCode(invite.code)}
                    onPress={onPress}
                />
            )}
        </RowGroup>
    );
}
