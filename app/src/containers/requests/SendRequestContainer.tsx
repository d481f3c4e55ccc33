import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors.ts';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatError } from '../../formatting/errors.ts';
import { useApiQuery } from '../../runtime/useApiQuery.ts';
import { SendRequestForm, type SendRequestFormProps } from './SendRequestForm.tsx';

interface SendRequestContainerProps extends SendRequestFormProps {
    onOpenScanner: () => void;
}

/** Loads the preview of an invite's owner. Without a connection, the request can still be queued. */
export function SendRequestContainer({ onOpenScanner, ...formProps }: SendRequestContainerProps): ReactElement {
    const { t } = useTranslation(['requests', 'relations']);
    const { target, preview } = formProps;
    const code = 'inviteCode' in target && !preview ? target.inviteCode : '';
    const { data, error, isLoading } = useApiQuery('previewInvite', { params: { code } }, { isEnabled: code !== '' });
    // A reload after a reconnect must not unmount the form, which holds the member's choices.
    const [hasLoadedOnce, setHasLoadedOnce] = useState(false);

    if (!isLoading && !hasLoadedOnce) {
        setHasLoadedOnce(true);
    }

    if (error instanceof ApiError && error.problem.status < 500) {
        const isExpired = error.code === 'code_expired';

        return (
            <ScreenFrame>
                <OutcomeView
                    illustration="unavailable"
                    title={isExpired ? formatError(error) : t('send.unusableCode')}
                    message={isExpired ? t('send.expiredCode') : formatError(error)}
                >
                    <Button icon="scan" label={t('relations:add.scan')} onPress={onOpenScanner} />
                </OutcomeView>
            </ScreenFrame>
        );
    }

    return hasLoadedOnce ? (
        <SendRequestForm {...formProps} preview={preview ?? data} />
    ) : (
        <ScreenFrame>
            <LoadingView />
        </ScreenFrame>
    );
}
