import type { InvitePreview } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnterCodeContainer } from '../containers/invites/EnterCodeContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useDiscardGuard } from '../navigation/useDiscardGuard.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function EnterCodeScreen({ navigation }: AppScreenProps<'EnterCode'>): ReactElement {
    const { t } = useTranslation('invites');
    const { setHasUnsavedChanges, allowLeaving } = useDiscardGuard();

    useHeader(t('enterCode.title'));

    function openRequest(inviteCode: string, preview?: InvitePreview): void {
        // The member can leave this screen while the preview is loading.
        if (navigation.isFocused()) {
            allowLeaving();
            navigation.replace('SendRequest', { target: { inviteCode }, preview });
        }
    }

    return <EnterCodeContainer onDirtyChange={setHasUnsavedChanges} onCodeEntered={openRequest} />;
}
