import type { Card } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { formatCounterpartNames } from '../../formatting/members.ts';
import { useRelations } from '../../store/hooks.ts';
import { findRelationsUsingCards } from '../../selectors/cards.ts';

const AUDIENCE_STATUSES = ['active', 'pending'] as const;

/** Says who will see a change to `cards`, or to a field on them. */
export function AudienceInfo({ subject, cards }: { subject: 'field' | 'card'; cards: Card[] }): ReactElement {
    const { t } = useTranslation('cards');
    const audience = findRelationsUsingCards(useRelations(), cards);

    if (audience.length === 0) {
        return <InfoBox icon="lock">{t(`audience.nobody.${subject}`)}</InfoBox>;
    }

    const sentences = AUDIENCE_STATUSES.flatMap((status) => {
        const relations = audience.filter((relation) => relation.status === status);

        return relations.length > 0 ? t(`audience.${status}`, { names: formatCounterpartNames(relations) }) : [];
    });

    return <InfoBox icon="eye">{sentences.join(' ')}</InfoBox>;
}
