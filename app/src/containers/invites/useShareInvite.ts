import type { Invite } from '@ambocard/core';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../../services/servicesContext.ts';

export function useShareInvite(): (invite: Invite) => Promise<void> {
    const { t } = useTranslation('invites');
    const { sharing } = useServices();
    const { showError } = useRuntime();

    return ({ url }) => sharing.shareText(t('shareMessage', { url })).catch(showError);
}
