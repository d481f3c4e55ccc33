import { SUBJECT_RETENTION_MONTHS } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { IconList } from '../../components/molecules/IconList.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { ExportDataRow } from './ExportDataRow.tsx';

export function DeleteAccountContainer(): ReactElement {
    const { t } = useTranslation('account');
    const { clearDeletedAccount, showError } = useRuntime();
    const confirm = useConfirm();
    const mutate = useApiMutation();
    const showSnackbar = useSnackbar();
    const isOnline = useIsOnline();

    async function deleteAccount(): Promise<void> {
        const isConfirmed = await confirm({ ...t('deletion.dialog', { returnObjects: true }), destructive: true });

        if (isConfirmed && (await mutate('deleteAccount', {}))) {
            await clearDeletedAccount().catch(showError);
            showSnackbar(t('deletion.completed'));
        }
    }

    return (
        <ScreenFrame
            footer={
                <Button
                    label={t('deletion.action')}
                    variant="destructive"
                    disabled={!isOnline}
                    onPress={deleteAccount}
                />
            }
        >
            {!isOnline && <Banner tone="warning" icon="offline" title={t('deletion.offline')} />}
            <AppText role="heading" variant="title">
                {t('deletion.heading')}
            </AppText>
            <IconList
                items={[
                    { icon: 'delete', text: t('deletion.effects.data') },
                    { icon: 'userRemove', text: t('deletion.effects.relations') },
                    { icon: 'contacts', text: t('deletion.effects.contacts') },
                    { icon: 'star', text: t('deletion.effects.ratingsGiven') },
                    {
                        icon: 'history',
                        text: t('deletion.effects.retention', { monthCount: SUBJECT_RETENTION_MONTHS }),
                    },
                ]}
            />
            <ExportDataRow />
        </ScreenFrame>
    );
}
