import { formatCode } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/molecules/FieldRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { useTrustShares } from '../../store/hooks.ts';
import type { TrustShareView } from '../../sync/views.ts';

function TrustShareRow({ trustShare, onPress }: { trustShare: TrustShareView; onPress: () => void }): ReactElement {
    const { t } = useTranslation('trust');
    const { code, recipientLabel, expiresAt, isRevocationPending } = trustShare;

    return isRevocationPending ? (
        <FieldRow
            icon="link"
            label={recipientLabel ?? t('revoke.pendingLabel')}
            value={t('revoke.pendingMessage')}
            isPending
        />
    ) : (
        <FieldRow
            icon="link"
            label={t('detail.expiry', { time: formatDateTime(expiresAt) })}
            value={recipientLabel ?? formatCode(code)}
            onPress={onPress}
        />
    );
}

export function TrustShareList({ onOpen }: { onOpen: (trustShareId: string) => void }): ReactElement | null {
    const { t } = useTranslation('trust');
    const trustShares = useTrustShares();

    if (trustShares.length === 0) {
        return null;
    }

    return (
        <>
            <SectionHeader title={t('share.liveLinks')} />
            <RowGroup>
                {trustShares.map((trustShare) => (
                    <TrustShareRow key={trustShare.id} trustShare={trustShare} onPress={() => onOpen(trustShare.id)} />
                ))}
            </RowGroup>
        </>
    );
}
