import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { LoadingView } from '../components/molecules/LoadingView.tsx';
import { ScreenFrame } from '../components/molecules/ScreenFrame.tsx';
import { SessionUnavailableContainer } from '../containers/sync/SessionUnavailableContainer.tsx';
import { startSyncTriggers } from '../runtime/syncTriggers.ts';
import { useServices } from '../services/servicesContext.ts';
import { useSession } from '../store/hooks.ts';
import { ErrorDialog } from './ErrorDialog.tsx';

/** Runs the sync while it is mounted, and renders its children once it is known whether a member is signed in. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
    const services = useServices();
    const { status } = useSession();

    useEffect(() => startSyncTriggers(services), [services]);

    return (
        <>
            {status === 'loading' && (
                <ScreenFrame>
                    <LoadingView />
                </ScreenFrame>
            )}
            {status === 'unavailable' && <SessionUnavailableContainer />}
            {(status === 'signedIn' || status === 'signedOut') && children}
            <ErrorDialog />
        </>
    );
}
