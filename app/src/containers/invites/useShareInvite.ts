import type { Invite } from '@ambocard/core';
import { useTranslation } from 'react-i18next';
import { useShareText } from '../../services/sharing/useShareText.ts';

export function useShareInvite(): (invite: Invite) => Promise<void> {
    const { t } = useTranslation('invites');
    const shareText = useShareText();

    return ({ url }) => shareText(t('shareMessage', { url }));
}
