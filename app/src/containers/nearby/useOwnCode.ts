import { useCallback, useEffect, useState } from 'react';
import { formatError } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useInvites, useIsOnline } from '../../store/hooks.ts';
import type { InviteView } from '../../sync/views.ts';

interface OwnCode {
    invite: InviteView | undefined;
    errorMessage: string | null;
    createCode: () => Promise<void>;
}

/** Returns the invite to show as a QR code. While `isActive`, it creates another when one is used or expires. */
export function useOwnCode(isActive: boolean): OwnCode {
    const { callApi } = useRuntime();
    const isOnline = useIsOnline();
    const invites = useInvites().filter((invite) => !invite.isRevocationPending);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);

    const qrInvite = invites.find((invite) => invite.kind === 'qr');
    const reusableInvite = invites.find((invite) => invite.kind === 'reusable');
    const needsCode = isActive && isOnline && qrInvite === undefined;

    const createCode = useCallback(async () => {
        try {
            setErrorMessage(null);
            await callApi('createInvite', { body: { kind: 'qr' } });
        } catch (error) {
            setErrorMessage(formatError(error));
        }
    }, [callApi]);

    useEffect(() => {
        if (needsCode) {
            void createCode();
        }
    }, [createCode, needsCode]);

    // Offline, the app cannot learn that a single-use code has been used.
    return { invite: isOnline ? qrInvite : (reusableInvite ?? qrInvite), errorMessage, createCode };
}
