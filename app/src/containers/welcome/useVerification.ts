import type { EidCountry } from '@ambocard/core';
import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../../services/servicesContext.ts';
import type { VerificationResult } from '../../services/verification/idVerifier.ts';

interface Verification {
    isVerifying: boolean;
    lastResult: VerificationResult | null;
    /** Signs the member in when the verification succeeds. Never rejects. */
    startVerification: (eidCountry: EidCountry) => Promise<void>;
}

/** Also completes a verification whose result link launched the app, or arrives while the hook is mounted. */
export function useVerification(): Verification {
    const { idVerifier, links } = useServices();
    const { signIn, showError } = useRuntime();
    const [runningCount, setRunningCount] = useState(0);
    const [lastResult, setLastResult] = useState<VerificationResult | null>(null);

    const applyResult = useCallback(
        async (pendingResult: Promise<VerificationResult | null>) => {
            try {
                setRunningCount((count) => count + 1);
                const result = await pendingResult;
                setLastResult((previousResult) => result ?? previousResult);

                if (result?.status === 'verified') {
                    await signIn(result.credentials);
                }
            } catch (error) {
                showError(error);
            } finally {
                setRunningCount((count) => count - 1);
            }
        },
        [signIn, showError]
    );

    useEffect(() => {
        function resumeVerification(url: string | null): void {
            if (url !== null) {
                void applyResult(idVerifier.resumeVerification(url));
            }
        }

        links.getInitialUrl().then(resumeVerification, showError);

        return links.subscribe(resumeVerification);
    }, [applyResult, idVerifier, links, showError]);

    return {
        isVerifying: runningCount > 0,
        lastResult,
        startVerification: (eidCountry) => applyResult(idVerifier.verifyIdentity(eidCountry)),
    };
}
