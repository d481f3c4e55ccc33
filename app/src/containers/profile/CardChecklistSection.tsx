import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/molecules/CheckboxRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatCardName, formatCardUsage } from '../../formatting/cards.ts';
import { useRelations } from '../../store/hooks.ts';
import { findRelationsUsingCards } from '../../selectors/cards.ts';
import type { CardChecklist } from './useCardChecklist.ts';

export function CardChecklistSection({ checklist }: { checklist: CardChecklist }): ReactElement | null {
    const { t } = useTranslation('profile');
    const relations = useRelations();

    if (checklist.otherCards.length === 0) {
        return null;
    }

    return (
        <>
            <SectionHeader title={t('editor.addTo')} />
            <RowGroup>
                {checklist.otherCards.map((card) => (
                    <CheckboxRow
                        key={card.id}
                        icon="cards"
                        title={formatCardName(card)}
                        subtitle={formatCardUsage(findRelationsUsingCards(relations, [card]).length)}
                        checked={checklist.checkedCards.includes(card)}
                        onCheckedChange={(isChecked) => checklist.setCardChecked(card.id, isChecked)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
