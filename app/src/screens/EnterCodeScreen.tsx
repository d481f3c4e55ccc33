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

    function openRequest(inviteCode: string): void {
        // The member can leave this screen while the code is being checked.
        if (navigation.isFocused()) {
            allowLeaving();
            navigation.replace('SendRequest', { target: { inviteCode } });
        }
    }

    return <EnterCodeContainer onDirtyChange={setHasUnsavedChanges} onCodeEntered={openRequest} />;
}
