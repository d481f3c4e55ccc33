import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useOutbox } from '../../store/hooks.ts';

export function SignOutRow(): ReactElement {
    const { t } = useTranslation('account');
    const { signOut } = useRuntime();
    const confirm = useConfirm();
    const unsentCount = useOutbox().items.length;

    async function confirmSignOut(): Promise<void> {
        const unsentWarning = unsentCount > 0 && t('signOut.unsentWarning', { count: unsentCount });
        const isConfirmed = await confirm({
            title: t('signOut.question'),
            message: [unsentWarning, t('signOut.message')].filter(Boolean).join('\n\n'),
            confirmLabel: unsentWarning ? t('signOut.discardAndSignOut') : t('signOut.title'),
            destructive: true,
        });

        if (isConfirmed) {
            await signOut();
        }
    }

    return <SettingsRow icon="signOut" title={t('signOut.title')} onPress={confirmSignOut} />;
}
