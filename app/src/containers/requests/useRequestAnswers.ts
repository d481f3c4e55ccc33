import type { Card, Relation, RouteInput } from '@ambocard/core';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { formatCardName } from '../../formatting/cards.ts';
import { formatShortName } from '../../formatting/relations.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';

interface RequestAnswers {
    acceptRequest: (card: Card) => Promise<void>;
    sendCounterOffer: (card: Card) => Promise<void>;
    declineRequest: () => Promise<void>;
}

export function useRequestAnswers(
    { id, termsVersion, counterpart }: Relation,
    overrideCriteria: boolean
): RequestAnswers {
    const { t } = useTranslation('requests');
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();
    const name = formatShortName(counterpart);

    function createAnswer(card: Card): RouteInput<'acceptRelation'> {
        return {
            params: { id },
            body: { cardId: card.id, expectedFieldIds: card.fieldIds, termsVersion, overrideCriteria },
        };
    }

    return {
        async acceptRequest(card) {
            await enqueueWrite('acceptRelation', createAnswer(card));
        },
        async sendCounterOffer(card) {
            const title = t('counterOffer.title', { cardName: formatCardName(card) });

            if (
                await confirm({
                    title,
                    message: t('counterOffer.message', { name }),
                    confirmLabel: t('counterOffer.confirm'),
                })
            ) {
                await enqueueWrite('sendCounterOffer', createAnswer(card));
            }
        },
        async declineRequest() {
            if (
                await confirm({
                    title: t('decline.title'),
                    message: t('decline.message', { name }),
                    confirmLabel: t('decline.action'),
                    destructive: true,
                })
            ) {
                await enqueueWrite('declineRelation', { params: { id } });
            }
        },
    };
}
