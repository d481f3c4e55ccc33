import { CODE_FORMATS, parseCode } from '@ambocard/core';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { CodeField } from '../../components/molecules/CodeField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';

interface TrustCodeFormProps {
    initialText: string;
    onDirtyChange: (isDirty: boolean) => void;
    onSubmit: (code: string) => void;
}

export function TrustCodeForm({ initialText, onDirtyChange, onSubmit }: TrustCodeFormProps): ReactElement {
    const { t } = useTranslation('trust');
    const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } });

    useEffect(() => {
        onDirtyChange(formState.isDirty);

        return () => onDirtyChange(false);
    }, [formState.isDirty, onDirtyChange]);

    const submitCode = handleSubmit(({ text }) => {
        const code = parseCode('trust', text);

        if (code === null) {
            setError('text', { message: t('viewer.invalid', { length: CODE_FORMATS.trust.length }) });
        } else {
            onSubmit(code);
        }
    });

    return (
        <ScreenFrame footer={<Button label={t('viewer.submit')} onPress={submitCode} />}>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('viewer.introduction')}
            </AppText>
            <CodeField control={control} kind="trust" label={t('viewer.label')} onSubmit={submitCode} />
        </ScreenFrame>
    );
}
