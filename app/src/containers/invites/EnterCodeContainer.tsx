import { CODE_FORMATS, parseCode } from '@ambocard/core';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/errors.ts';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { CodeField } from '../../components/molecules/CodeField.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { usePressGuard } from '../../components/usePressGuard.ts';
import { formatError } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useIsOnline } from '../../store/hooks.ts';

interface EnterCodeContainerProps {
    onDirtyChange: (isDirty: boolean) => void;
    /** Called with a live code, or with an unchecked one when the API is unreachable. */
    onCodeEntered: (code: string) => void;
}

export function EnterCodeContainer({ onDirtyChange, onCodeEntered }: EnterCodeContainerProps): ReactElement {
    const { t } = useTranslation(['invites', 'common']);
    const { callApi } = useRuntime();
    const isOnline = useIsOnline();
    const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: '' } });
    const { isRunning, handlePress } = usePressGuard(handleSubmit(({ text }) => submitCode(text)));

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    async function submitCode(text: string): Promise<void> {
        const code = parseCode('invite', text);

        if (code === null) {
            setError('text', { message: t('enterCode.invalid', { length: CODE_FORMATS.invite.length }) });

            return;
        }

        try {
            await callApi('previewInvite', { params: { code } });
            onCodeEntered(code);
        } catch (error) {
            if (error instanceof NetworkError) {
                onCodeEntered(code);
            } else {
                setError('text', { message: formatError(error) });
            }
        }
    }

    return (
        <ScreenFrame footer={<Button label={t('common:actions.continue')} busy={isRunning} onPress={handlePress} />}>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('enterCode.intro')}
            </AppText>
            <CodeField control={control} kind="invite" label={t('enterCode.label')} onSubmit={handlePress} />
            {!isOnline && <InfoBox icon="offline">{t('offlineHint')}</InfoBox>}
        </ScreenFrame>
    );
}
