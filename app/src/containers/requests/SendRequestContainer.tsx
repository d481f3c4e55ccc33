import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors.ts';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatError } from '../../formatting/errors.ts';
import { SendRequestForm, type SendRequestFormProps } from './SendRequestForm.tsx';
import { useRecipientPreview } from './useRecipientPreview.ts';

interface SendRequestContainerProps extends SendRequestFormProps {
    onOpenScanner: () => void;
}

/** Loads the recipient's preview. Without a connection, the request can still be queued. */
export function SendRequestContainer({ onOpenScanner, ...formProps }: SendRequestContainerProps): ReactElement {
    const { t } = useTranslation(['requests', 'relations']);
    const { data, error, isLoading } = useRecipientPreview(formProps.target);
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
                    title={isExpired ? formatError(error) : t('send.unavailable')}
                    message={isExpired ? t('send.expiredCode') : formatError(error)}
                >
                    <Button icon="scan" label={t('relations:add.scan')} onPress={onOpenScanner} />
                </OutcomeView>
            </ScreenFrame>
        );
    }

    return hasLoadedOnce ? (
        <SendRequestForm {...formProps} preview={data ?? formProps.preview} />
    ) : (
        <ScreenFrame>
            <LoadingView />
        </ScreenFrame>
    );
}
