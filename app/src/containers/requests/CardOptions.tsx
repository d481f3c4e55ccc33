import { findMissingCategories, type Card, type FieldCategory } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { CardTile } from '../../components/molecules/CardTile.tsx';
import { formatCategoryList } from '../../formatting/fields.ts';
import { getCardCategories } from '../../selectors/cards.ts';
import { useProfile } from '../../store/hooks.ts';

export interface CardOptionsProps {
    card: Card | undefined;
    /** A card that lacks one of these says so. */
    requiredCategories: readonly FieldCategory[];
    onSelect: (card: Card) => void;
    /** Opens the editor for an empty card, or for a new one. */
    onEditCard: (cardId?: string) => void;
}

export function CardOptions({
    card: selectedCard,
    requiredCategories,
    onSelect,
    onEditCard,
}: CardOptionsProps): ReactElement {
    const { t } = useTranslation(['requests', 'cards']);
    const { cards, fields } = useProfile();

    function renderCard(card: Card): ReactElement {
        const isEmpty = card.fieldIds.length === 0;
        const missingCategories = findMissingCategories(requiredCategories, getCardCategories(card, fields));
        const warning =
            missingCategories.length > 0
                ? t('card.lacks', { categories: formatCategoryList(missingCategories) })
                : undefined;

        return (
            <CardTile
                key={card.id}
                card={card}
                fields={fields}
                caption={isEmpty ? t('cards:emptyPrompt') : warning}
                selected={card.id === selectedCard?.id}
                onPress={() => (isEmpty ? onEditCard(card.id) : onSelect(card))}
            />
        );
    }

    return (
        <>
            {cards.filter((card) => !card.preset).map(renderCard)}
            {cards.filter((card) => card.preset).map(renderCard)}
            <Button variant="outlined" icon="add" label={t('cards:newCard')} onPress={() => onEditCard()} />
        </>
    );
}
