import { isOpenStatus } from '@ambocard/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingSyncTag } from '../../components/atoms/PendingSyncTag.tsx';
import { Tag } from '../../components/atoms/Tag.tsx';
import { MemberRow } from '../../components/molecules/MemberRow.tsx';
import { formatCardName, formatCardTerms } from '../../formatting/cards.ts';
import { formatTimeLeft } from '../../formatting/dates.ts';
import { joinWithDots } from '../../formatting/lists.ts';
import { formatMemberName } from '../../formatting/members.ts';
import { formatClosure, formatExpiry } from '../../formatting/relations.ts';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useClockValue } from '../../runtime/useClockValue.ts';
import { getRequestStage, isCounterpartUnknown } from '../../selectors/requests.ts';
import { useProfile } from '../../store/hooks.ts';
import type { RelationView } from '../../sync/views.ts';

function useSubtitle(relation: RelationView): string {
    const { t } = useTranslation('requests');
    const card = useProfile().cards.find(({ id }) => id === relation.ownCardId);
    const cardName = card ? formatCardName(card) : null;
    const timeLeft = useClockValue(() => relation.status === 'pending' && formatTimeLeft(relation.lapsesAt));

    if (!isOpenStatus(relation.status)) {
        return formatClosure(relation);
    }

    if (relation.status === 'active') {
        return joinWithDots([cardName, formatExpiry(relation.expiresAt)]);
    }

    const progress = joinWithDots([t(`stages.${getRequestStage(relation)}`), timeLeft]);
    const terms = cardName ?? (relation.counterpartOffer && formatCardTerms(relation.counterpartOffer));

    return terms ? `${progress}\n${terms}` : progress;
}

function StatusTag({ relation }: { relation: RelationView }): ReactElement | null {
    const { t } = useTranslation('relations');

    if (relation.isPendingSync) {
        return <PendingSyncTag />;
    }

    if (relation.status !== 'active' || relation.expiresAt === null) {
        return null;
    }

    const dayCount = differenceInCalendarDays(relation.expiresAt, getServerDate());

    return dayCount > 1 ? null : <Tag tone="warning" label={t(dayCount === 1 ? 'endsTomorrow' : 'endsToday')} />;
}

interface RelationRowProps {
    relation: RelationView;
    onOpen: (relationId: string) => void;
}

export function RelationRow({ relation, onOpen }: RelationRowProps): ReactElement {
    const { t } = useTranslation('requests');
    const { counterpart } = relation;
    const subtitle = useSubtitle(relation);
    const isUnknown = isCounterpartUnknown(relation);
    const isVerified = !isUnknown && !counterpart.isDeleted;

    return (
        <MemberRow
            name={isUnknown ? t('unknownRecipient') : formatMemberName(counterpart)}
            subtitle={subtitle}
            tag={<StatusTag relation={relation} />}
            ratingSummary={isVerified ? counterpart.ratingSummary : null}
            isVerified={isVerified}
            onPress={() => onOpen(relation.id)}
        />
    );
}
