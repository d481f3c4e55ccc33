import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatDate } from '../../formatting/dates.ts';
import { formatShortName } from '../../formatting/relations.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { getCardCategories } from '../../selectors/cards.ts';
import { getRequestStage } from '../../selectors/requests.ts';
import { useProfile } from '../../store/hooks.ts';
import type { RelationView } from '../../sync/views.ts';
import { NotificationPermissionRow } from '../relations/NotificationPermissionRow.tsx';
import { OwnCardSummary } from './OwnCardSummary.tsx';
import { RequestHeader } from './RequestHeader.tsx';
import { RequestTerms } from './RequestTerms.tsx';

interface SentRequestContainerProps {
    request: RelationView;
    /** A request that is withdrawn while still queued leaves no relation to show. */
    onDiscarded: () => void;
}

/** A request or counter-offer that awaits the counterpart, or an answer that is still in the outbox. */
export function SentRequestContainer({ request, onDiscarded }: SentRequestContainerProps): ReactElement {
    const { t } = useTranslation('requests');
    const { refresh } = useRuntime();
    const { cards, fields } = useProfile();
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();
    const card = cards.find(({ id }) => id === request.ownCardId);
    const name = formatShortName(request.counterpart);
    const stage = getRequestStage(request);

    async function withdrawRequest(): Promise<void> {
        const isQueued = request.pendingWrites.includes('createRelation');
        const isConfirmed = await confirm({
            title: t('withdraw.title'),
            message: isQueued ? t('withdraw.queuedMessage') : t('withdraw.message', { name }),
            confirmLabel: t('withdraw.action'),
            destructive: true,
        });

        if (isConfirmed && (await enqueueWrite('endRelation', { params: { id: request.id } })) && isQueued) {
            onDiscarded();
        }
    }

    return (
        <ScreenFrame
            onRefresh={refresh}
            footer={<Button variant="destructive" label={t('withdraw.action')} onPress={withdrawRequest} />}
        >
            <RequestHeader {...request} title={t(`headings.${stage}`, { name })} />
            <OwnCardSummary card={card} />
            <RequestTerms request={request} ownCategories={getCardCategories(card, fields)} />
            <InfoBox icon="hourglass">
                {stage === 'accepted' || stage === 'queued'
                    ? t(`waiting.${stage}`)
                    : t('waiting.answer', { date: formatDate(request.lapsesAt) })}
            </InfoBox>
            <NotificationPermissionRow />
        </ScreenFrame>
    );
}
