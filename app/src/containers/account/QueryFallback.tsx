import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/errors.ts';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatError } from '../../formatting/errors.ts';

interface QueryFallbackProps {
    error: Error | null;
    onRetry: () => Promise<unknown>;
}

/** The loading, offline or error state of a screen whose query has no data. */
export function QueryFallback({ error, onRetry }: QueryFallbackProps): ReactElement {
    const { t } = useTranslation(['account', 'common']);
    const isNetworkFailure = error instanceof NetworkError;

    return (
        <ScreenFrame>
            {error ? (
                <OutcomeView
                    illustration={isNetworkFailure ? 'offline' : 'unavailable'}
                    title={isNetworkFailure ? t('list.offline') : t('list.unavailable')}
                    message={formatError(error)}
                >
                    <Button label={t('common:actions.retry')} onPress={onRetry} />
                </OutcomeView>
            ) : (
                <LoadingView />
            )}
        </ScreenFrame>
    );
}
