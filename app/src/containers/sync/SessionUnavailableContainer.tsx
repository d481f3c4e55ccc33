import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';

export function SessionUnavailableContainer(): ReactElement {
    const { t } = useTranslation(['sync', 'common']);
    const { sessionManager } = useRuntime();

    const actions = (
        <>
            <Button label={t('common:actions.retry')} onPress={sessionManager.restoreSession} />
            <Button
                variant="text"
                label={t('unavailable.verifyAgain')}
                onPress={() => sessionManager.endSession('tokenLost')}
            />
        </>
    );

    return (
        <ScreenFrame footer={actions}>
            <OutcomeView illustration="offline" title={t('unavailable.title')} message={t('unavailable.message')} />
        </ScreenFrame>
    );
}
