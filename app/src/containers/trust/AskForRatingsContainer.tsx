import { buildRatingRequestUrl, recipientLabelSchema } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { ButtonRow } from '../../components/molecules/ButtonRow.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { IconList } from '../../components/molecules/IconList.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { useCopyText } from '../../services/clipboard/useCopyText.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useShareText } from '../../services/sharing/useShareText.ts';

const formSchema = z.object({ recipientLabel: recipientLabelSchema });

export function AskForRatingsContainer({ onDirtyChange }: { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
    const { t } = useTranslation('trust');
    const { config } = useServices();
    const copyText = useCopyText();
    const shareText = useShareText();
    const { control, handleSubmit, reset, formState } = useForm({
        resolver: zodResolver(formSchema),
        mode: 'onChange',
        defaultValues: { recipientLabel: '' },
    });

    useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

    function createSubmitHandler(sendUrl: (url: string) => Promise<unknown>): () => Promise<unknown> {
        return handleSubmit(async (values) => {
            await sendUrl(buildRatingRequestUrl(config.linkUrl, values.recipientLabel));
            // The label stays in the input, but no longer counts as unsaved.
            reset(values);
        });
    }

    return (
        <ScreenFrame
            footer={
                <ButtonRow>
                    <Button variant="outlined" label={t('detail.copyLink')} onPress={createSubmitHandler(copyText)} />
                    <Button
                        label={t('detail.shareLink')}
                        onPress={createSubmitHandler((url) => shareText(t('ask.shareMessage', { url })))}
                    />
                </ButtonRow>
            }
        >
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('ask.introduction')}
            </AppText>
            <FormTextField
                control={control}
                name="recipientLabel"
                label={t('labelInput')}
                hint={t('ask.labelHint')}
                autoComplete="off"
                returnKeyType="done"
            />
            <SectionHeader title={t('ask.stepsTitle')} />
            <IconList
                items={[
                    { icon: 'send', text: t('ask.sendStep') },
                    { icon: 'verified', text: t('ask.answerStep') },
                    { icon: 'checkCircle', text: t('ask.checkStep') },
                ]}
            />
        </ScreenFrame>
    );
}
