import { LINK_INVITE_LIFETIME_DAYS } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useInvites, useIsOnline } from '../../store/hooks.ts';
import { InviteRow } from './InviteRow.tsx';
import { ReusableInviteForm } from './ReusableInviteForm.tsx';
import { useShareInvite } from './useShareInvite.ts';

export function InvitesContainer({ onOpenInvite }: { onOpenInvite: (code: string) => void }): ReactElement {
    const { t } = useTranslation('invites');
    const { refresh } = useRuntime();
    const mutate = useApiMutation();
    const shareInvite = useShareInvite();
    const isOnline = useIsOnline();
    // OwnCodeCard shows and renews the `qr` invite.
    const invites = useInvites().filter((invite) => invite.kind !== 'qr');
    const [isFormOpen, setIsFormOpen] = useState(false);

    async function shareNewLink(): Promise<void> {
        const result = await mutate('createInvite', { body: { kind: 'link' } });

        if (result) {
            await shareInvite(result.data);
        }
    }

    async function createReusableInvite(expiresAt: Date): Promise<void> {
        const result = await mutate('createInvite', { body: { kind: 'reusable', expiresAt: expiresAt.toISOString() } });

        if (result) {
            setIsFormOpen(false);
            onOpenInvite(result.data.code);
        }
    }

    return (
        <>
            <ListFrame
                data={invites}
                keyExtractor={(invite) => invite.code}
                renderItem={({ item }) => <InviteRow invite={item} onPress={() => onOpenInvite(item.code)} />}
                header={
                    isOnline ? (
                        <InfoBox>{t('list.intro')}</InfoBox>
                    ) : (
                        <Banner
                            tone="warning"
                            icon="offline"
                            title={t('list.offlineTitle')}
                            message={t('list.offlineMessage')}
                        />
                    )
                }
                empty={
                    <OutcomeView
                        compact
                        illustration="empty"
                        title={t('list.emptyTitle')}
                        message={t('list.emptyMessage', { days: LINK_INVITE_LIFETIME_DAYS })}
                    />
                }
                footer={
                    <>
                        <Button
                            icon="share"
                            label={t('list.shareNewLink')}
                            disabled={!isOnline}
                            onPress={shareNewLink}
                        />
                        <Button
                            variant="outlined"
                            icon="qrCode"
                            label={t('reusable.title')}
                            disabled={!isOnline}
                            onPress={() => setIsFormOpen(true)}
                        />
                    </>
                }
                onRefresh={refresh}
            />
            <BottomSheet visible={isFormOpen} title={t('reusable.title')} onDismiss={() => setIsFormOpen(false)}>
                <ReusableInviteForm onSubmit={createReusableInvite} />
            </BottomSheet>
        </>
    );
}
