import type { Invite } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { formatCountdown } from '../../formatting/dates.ts';
import { formatInviteTerms } from '../../formatting/invites.ts';
import { getServerTime } from '../../runtime/serverClock.ts';
import { useClockValue } from '../../runtime/useClockValue.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { InviteQrCode } from '../invites/InviteQrCode.tsx';
import { useOwnCode } from './useOwnCode.ts';

export function OwnCodeCard({ isActive }: { isActive: boolean }): ReactElement {
    const { t } = useTranslation(['nearby', 'common']);
    const isOnline = useIsOnline();
    const { invite, errorMessage, createCode } = useOwnCode(isActive);

    function formatCaption(shownInvite: Invite): string {
        const countdown = formatCountdown(Date.parse(shownInvite.expiresAt) - getServerTime());

        return isOnline && isActive ? t('code.renewal', { countdown }) : formatInviteTerms(shownInvite);
    }

    const caption = useClockValue(() => invite && formatCaption(invite));

    if (invite === undefined && !isOnline) {
        return (
            <OutlinedCard>
                <OutcomeView
                    compact
                    illustration="offline"
                    title={t('code.offlineTitle')}
                    message={t('code.offlineMessage')}
                />
            </OutlinedCard>
        );
    }

    if (invite === undefined && errorMessage !== null) {
        return (
            <OutlinedCard>
                <OutcomeView compact illustration="unavailable" title={t('code.errorTitle')} message={errorMessage}>
                    <Button variant="outlined" label={t('common:actions.retry')} onPress={createCode} />
                </OutcomeView>
            </OutlinedCard>
        );
    }

    return <InviteQrCode invite={invite} caption={caption} />;
}
