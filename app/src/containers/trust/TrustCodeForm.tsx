import { CODE_FORMATS, parseCode } from '@ambocard/core';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { TextField } from '../../components/atoms/TextField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';

interface TrustCodeFormProps {
    initialText: string;
    onDirtyChange: (isDirty: boolean) => void;
    onSubmit: (code: string) => void;
}

export function TrustCodeForm({ initialText, onDirtyChange, onSubmit }: TrustCodeFormProps): ReactElement {
    const { t } = useTranslation('trust');
    const { control, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } });
    const { field, fieldState } = useController({ control, name: 'text' });

    useEffect(() => {
        onDirtyChange(fieldState.isDirty);

        return () => onDirtyChange(false);
    }, [fieldState.isDirty, onDirtyChange]);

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
            <TextField
                label={t('viewer.label')}
                placeholder="XXXX-XXXX"
                value={field.value}
                error={fieldState.error?.message}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                returnKeyType="go"
                onChangeText={field.onChange}
                onSubmitEditing={() => submitCode()}
            />
        </ScreenFrame>
    );
}
