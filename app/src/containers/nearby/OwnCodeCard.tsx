import type { Invite } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { formatCountdown } from '../../formatting/dates.ts';
import { formatInviteTerms } from '../../formatting/invites.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { InviteQrCode } from '../invites/InviteQrCode.tsx';
import { useCountdownText } from './useCountdownText.ts';
import { useOwnCode } from './useOwnCode.ts';

export function OwnCodeCard({ isActive }: { isActive: boolean }): ReactElement {
    const { t } = useTranslation(['nearby', 'common']);
    const isOnline = useIsOnline();
    const { invite, errorMessage, createCode } = useOwnCode(isActive);

    function formatCaption(shownInvite: Invite): string {
        const countdown = formatCountdown(Date.parse(shownInvite.expiresAt) - Date.now());

        return isOnline && isActive ? t('code.renewal', { countdown }) : formatInviteTerms(shownInvite);
    }

    const caption = useCountdownText(() => invite && formatCaption(invite));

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
