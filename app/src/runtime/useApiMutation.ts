import { getRoute, type RouteInput, type RouteName, type RouteResponse } from '@ambocard/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../api/errors.ts';
import { useConfirm } from '../components/molecules/DialogProvider.tsx';
import { useServices } from '../services/servicesContext.ts';
import { useRuntime } from './useRuntime.ts';

type Mutate = <Name extends RouteName>(
    routeName: Name,
    input: RouteInput<Name>
) => Promise<{ data: RouteResponse<Name> } | null>;

/**
 * Returns a function for a call that needs a connection. It offers a retry after a network error, and resolves to null
 * once the member has seen that the call failed.
 */
export function useApiMutation(): Mutate {
    const { t } = useTranslation(['errors', 'common']);
    const { cryptography } = useServices();
    const { callApi, showError } = useRuntime();
    const confirm = useConfirm();

    const offerRetry = useCallback(
        async (error: unknown) => {
            if (error instanceof NetworkError) {
                return confirm({
                    title: t('network.title'),
                    message: t('network.message'),
                    confirmLabel: t('common:actions.retry'),
                });
            }

            showError(error);

            return false;
        },
        [confirm, showError, t]
    );

    return useCallback<Mutate>(
        async (routeName, input) => {
            const idempotencyKey = getRoute(routeName).method === 'GET' ? undefined : cryptography.createUuid();
            let shouldAttempt = true;

            while (shouldAttempt) {
                try {
                    return { data: await callApi(routeName, input, idempotencyKey) };
                } catch (error) {
                    shouldAttempt = await offerRetry(error);
                }
            }

            return null;
        },
        [callApi, cryptography, offerRetry]
    );
}
