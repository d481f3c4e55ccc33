import type { Session } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { IconCircle } from '../../components/atoms/IconCircle.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Tag } from '../../components/atoms/Tag.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { formatDate, formatTimeAgo } from '../../formatting/dates.ts';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useApiQuery } from '../../runtime/useApiQuery.ts';
import { QueryFallback } from './QueryFallback.tsx';

export function DevicesContainer(): ReactElement {
    const { t } = useTranslation('account');
    const { data, error, reload } = useApiQuery('listSessions', {});

    if (!data || error) {
        return <QueryFallback error={error} onRetry={reload} />;
    }

    return (
        <ScreenFrame onRefresh={reload}>
            <InfoBox>{data.sessions.length > 1 ? t('devices.explanation') : t('devices.noOthers')}</InfoBox>
            {[...data.sessions].sort(compareSessions).map((session) => (
                <DeviceCard key={session.id} session={session} onSignedOut={reload} />
            ))}
        </ScreenFrame>
    );
}

/** This phone first, then the most recently used. */
function compareSessions(left: Session, right: Session): number {
    return (
        Number(right.isCurrent) - Number(left.isCurrent) || Date.parse(right.lastUsedAt) - Date.parse(left.lastUsedAt)
    );
}

function DeviceCard({ session, onSignedOut }: { session: Session; onSignedOut: () => Promise<unknown> }): ReactElement {
    const { t } = useTranslation('account');
    const confirm = useConfirm();
    const mutate = useApiMutation();
    const showSnackbar = useSnackbar();
    const name = session.deviceName || t('devices.unnamed');

    async function signOutDevice(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('devices.signOutQuestion', { name }),
            message: t('devices.signOutMessage'),
            confirmLabel: t('signOut.title'),
            destructive: true,
        });

        if (isConfirmed && (await mutate('deleteSession', { params: { id: session.id } }))) {
            showSnackbar(t('devices.signedOut', { name }));
            await onSignedOut();
        }
    }

    return (
        <OutlinedCard>
            <Row gap="md">
                <IconCircle icon="device" tone={session.isCurrent ? 'primary' : 'neutral'} />
                <Column grow gap="xs" align="flex-start">
                    <AppText variant="subtitle">{name}</AppText>
                    <AppText variant="caption" color="onSurfaceVariant">
                        {t('devices.signedIn', { date: formatDate(session.createdAt) })}
                    </AppText>
                    {session.isCurrent ? (
                        <Tag label={t('devices.current')} tone="primary" />
                    ) : (
                        <AppText variant="caption" color="onSurfaceVariant">
                            {t('devices.lastUsed', { time: formatTimeAgo(session.lastUsedAt) })}
                        </AppText>
                    )}
                </Column>
                {!session.isCurrent && (
                    <InlineAction
                        label={t('signOut.title')}
                        accessibilityLabel={t('devices.signOutDevice', { name })}
                        color="error"
                        onPress={signOutDevice}
                    />
                )}
            </Row>
        </OutlinedCard>
    );
}
