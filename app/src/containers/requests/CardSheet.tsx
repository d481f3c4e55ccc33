import { findMissingCategories, listCategories, type Card, type FieldCategory } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { CardTile } from '../../components/molecules/CardTile.tsx';
import { formatCategoryList } from '../../formatting/fields.ts';
import { getCardFields } from '../../selectors/cards.ts';
import { useProfile } from '../../store/hooks.ts';

export interface CardChoiceProps {
    card: Card | undefined;
    /** A card that lacks one of these says so. */
    requiredCategories: readonly FieldCategory[];
    onSelect: (card: Card) => void;
    /** Opens the editor for an empty card, or for a new one. */
    onEditCard: (cardId?: string) => void;
}

interface CardSheetProps extends CardChoiceProps {
    visible: boolean;
    title: string;
    onDismiss: () => void;
}

export function CardSheet({
    card: selectedCard,
    requiredCategories,
    onSelect,
    onEditCard,
    ...sheetProps
}: CardSheetProps): ReactElement {
    const { t } = useTranslation(['requests', 'cards']);
    const { cards, fields } = useProfile();
    const orderedCards = [...cards.filter((card) => !card.preset), ...cards.filter((card) => card.preset)];

    function getCaption(card: Card): string | undefined {
        const missingCategories = findMissingCategories(
            requiredCategories,
            listCategories(getCardFields(card, fields))
        );

        if (card.fieldIds.length === 0) {
            return t('cards:emptyPrompt');
        }

        return missingCategories.length > 0
            ? t('card.lacks', { categories: formatCategoryList(missingCategories) })
            : undefined;
    }

    function chooseCard(card?: Card): void {
        sheetProps.onDismiss();

        if (card && card.fieldIds.length > 0) {
            onSelect(card);
        } else {
            onEditCard(card?.id);
        }
    }

    return (
        <BottomSheet
            {...sheetProps}
            footer={<Button variant="outlined" icon="add" label={t('cards:newCard')} onPress={() => chooseCard()} />}
        >
            {orderedCards.map((card) => (
                <CardTile
                    key={card.id}
                    card={card}
                    fields={fields}
                    caption={getCaption(card)}
                    selected={card.id === selectedCard?.id}
                    onPress={() => chooseCard(card)}
                />
            ))}
        </BottomSheet>
    );
}
