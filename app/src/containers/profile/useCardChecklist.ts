import { type Card, type FieldCategory, shouldPreselectCard } from '@ambocard/core';
import { useState } from 'react';
import { useProfile, useRelations } from '../../store/hooks.ts';
import { findRelationsUsingCards, getCardCategories } from '../../selectors/cards.ts';
import type { FieldEditorTarget } from './useFieldForm.ts';

export interface CardChecklist {
    /** The cards that have the field already. */
    currentCards: Card[];
    /** The cards that the field can be added to. */
    otherCards: Card[];
    checkedCards: Card[];
    setCardChecked: (cardId: string, isChecked: boolean) => void;
}

/** Holds the "Add to" checkboxes. A checkbox follows the default for `category` until the member sets it. */
export function useCardChecklist(target: FieldEditorTarget, category: FieldCategory): CardChecklist {
    const { cards, fields } = useProfile();
    const relations = useRelations();
    const [choices, setChoices] = useState<Record<string, boolean>>(target.cardId ? { [target.cardId]: true } : {});

    function isCheckedByDefault(card: Card): boolean {
        const usage = {
            presetKey: card.presetKey,
            categories: getCardCategories(card, fields),
            isInOpenRelation: findRelationsUsingCards(relations, [card]).length > 0,
        };

        return target.fieldId === undefined && shouldPreselectCard(usage, category);
    }

    const currentCards = cards.filter((card) => card.fieldIds.some((fieldId) => fieldId === target.fieldId));
    const otherCards = target.hidesCards ? [] : cards.filter((card) => !currentCards.includes(card));

    return {
        currentCards,
        otherCards,
        checkedCards: otherCards.filter((card) => choices[card.id] ?? isCheckedByDefault(card)),
        setCardChecked: (cardId, isChecked) => setChoices({ ...choices, [cardId]: isChecked }),
    };
}
