import {
    normalizeSingleLineText,
    recipientLabelSchema,
    TRUST_SHARE_DURATIONS_HOURS,
    trustShareInputSchema,
} from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { ChoiceChips } from '../../components/molecules/ChoiceChips.tsx';
import { FormTextField } from '../../components/molecules/FormTextField.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { OwnSummaryPreview } from './OwnSummaryPreview.tsx';
import { TrustShareList } from './TrustShareList.tsx';

const formSchema = trustShareInputSchema.extend({ recipientLabel: recipientLabelSchema });

type FormValues = z.infer<typeof formSchema>;

function DurationChoice({ control }: { control: Control<FormValues> }): ReactElement {
    const { t } = useTranslation('trust');
    const { field } = useController({ control, name: 'durationHours' });
    const options = TRUST_SHARE_DURATIONS_HOURS.map((value) => ({ value, label: t(`share.durations.${value}`) }));

    return (
        <Row gap="md" wrap>
            <AppText aria-hidden variant="label">
                {t('share.duration')}
            </AppText>
            <ChoiceChips label={t('share.duration')} options={options} value={field.value} onChange={field.onChange} />
        </Row>
    );
}

interface ShareTrustSummaryContainerProps {
    /** The label of the rating request that opened the screen. */
    initialLabel?: string;
    onDirtyChange: (isDirty: boolean) => void;
    onOpenTrustShare: (trustShareId: string) => void;
}

export function ShareTrustSummaryContainer({
    initialLabel = '',
    onDirtyChange,
    onOpenTrustShare,
}: ShareTrustSummaryContainerProps): ReactElement {
    const { t } = useTranslation('trust');
    const mutate = useApiMutation();
    const isOnline = useIsOnline();
    const { control, handleSubmit, reset, formState } = useForm<FormValues>({
        resolver: zodResolver(formSchema),
        mode: 'onChange',
        defaultValues: { durationHours: TRUST_SHARE_DURATIONS_HOURS[0], recipientLabel: initialLabel },
    });
    const typedLabel = useWatch({ control, name: 'recipientLabel' });
    const isLabelDirty = formState.dirtyFields.recipientLabel === true;

    useEffect(() => onDirtyChange(isLabelDirty), [isLabelDirty, onDirtyChange]);

    async function createTrustShare(values: FormValues): Promise<void> {
        const result = await mutate('createTrustShare', { body: values });

        if (result) {
            reset({ ...values, recipientLabel: '' });
            onOpenTrustShare(result.data.id);
        }
    }

    return (
        <ScreenFrame
            footer={
                <Button
                    icon="link"
                    label={t('share.create')}
                    disabled={!isOnline}
                    onPress={handleSubmit(createTrustShare)}
                />
            }
        >
            {!isOnline && (
                <Banner
                    tone="warning"
                    icon="offline"
                    title={t('share.offlineTitle')}
                    message={t('share.offlineMessage')}
                />
            )}
            <FormTextField
                control={control}
                name="recipientLabel"
                label={t('labelInput')}
                hint={t('share.labelHint')}
                autoComplete="off"
                returnKeyType="done"
            />
            <DurationChoice control={control} />
            <OwnSummaryPreview recipientLabel={normalizeSingleLineText(typedLabel)} />
            <TrustShareList onOpen={onOpenTrustShare} />
        </ScreenFrame>
    );
}
