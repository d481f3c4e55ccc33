import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';

/** Returns a function that asks for confirmation, and resolves to whether the revocation was queued. */
export function useRevokeInvite(dialogKey: 'revoke' | 'replace' = 'revoke'): (code: string) => Promise<boolean> {
    const { t } = useTranslation('invites');
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();

    return async (code) => {
        const isConfirmed = await confirm({
            title: t(`${dialogKey}.title`),
            message: t(`${dialogKey}.message`),
            confirmLabel: t(`${dialogKey}.action`),
            destructive: true,
        });

        return isConfirmed && enqueueWrite('revokeInvite', { params: { code } });
    };
}
