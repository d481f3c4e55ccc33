import type { ApiErrorCode } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatProblem } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import type { RequestRecipient } from './SendRequestForm.tsx';
import type { RequestRejection } from './useRequestRejection.ts';

/** Refusals that an override or another card resolves. A refused request does not consume its code. */
const RETRYABLE_ERROR_CODES: ApiErrorCode[] = ['criteria_not_met', 'card_changed', 'card_empty', 'card_not_found'];

interface RejectedRequestContainerProps {
    rejection: RequestRejection;
    onOpenRelation: (relationId: string) => void;
    onRetry: (recipient: RequestRecipient) => void;
    onClose: () => void;
}

/** Says why the server refused a request, and offers the next step. Each button also dismisses the notice. */
export function RejectedRequestContainer({
    rejection: { id, input, problem, recipient },
    onOpenRelation,
    onRetry,
    onClose,
}: RejectedRequestContainerProps): ReactElement {
    const { t } = useTranslation(['requests', 'common']);
    const { discardItem } = useRuntime();
    const existingRelationId = problem.relationId;
    const preview = recipient && { ...recipient, requiredCategories: [] };

    function createPressHandler(leaveScreen: () => void): () => Promise<void> {
        return () => {
            leaveScreen();

            return discardItem(id);
        };
    }

    return (
        <ScreenFrame>
            <OutcomeView illustration="unavailable" title={t('send.rejected')} message={formatProblem(problem)}>
                {existingRelationId !== undefined && (
                    <Button
                        label={t('send.openExisting')}
                        onPress={createPressHandler(() => onOpenRelation(existingRelationId))}
                    />
                )}
                {RETRYABLE_ERROR_CODES.some((code) => code === problem.code) && (
                    <Button
                        label={t('common:actions.retry')}
                        onPress={createPressHandler(() => onRetry({ target: input.body.target, preview }))}
                    />
                )}
                <Button variant="outlined" label={t('common:actions.close')} onPress={createPressHandler(onClose)} />
            </OutcomeView>
        </ScreenFrame>
    );
}
