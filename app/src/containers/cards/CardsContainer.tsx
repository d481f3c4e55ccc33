import { type Card, type Field, type FieldCategory, LIMITS, PRESETS } from '@ambocard/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { IconButton } from '../../components/atoms/IconButton.tsx';
import { CardTile } from '../../components/molecules/CardTile.tsx';
import { useAlert } from '../../components/molecules/DialogProvider.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatCardName, formatCardUsage } from '../../formatting/cards.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useProfile, useRelations } from '../../store/hooks.ts';
import type { CardView } from '../../sync/views.ts';
import type { FieldEditorTarget } from '../profile/useFieldForm.ts';
import { SyncStatusBanner } from '../sync/SyncStatusBanner.tsx';
import { CardActionSheet } from './CardActionSheet.tsx';
import { findRelationsUsingCards } from '../../selectors/cards.ts';
import type { CardEditorTarget } from './useCardForm.ts';

/** Returns the category to prompt for when `card` is an empty preset that none of `fields` suits. */
function findPromptCategory(card: Card, fields: Field[]): FieldCategory | undefined {
    if (card.presetKey === null || card.fieldIds.length > 0) {
        return undefined;
    }

    const { categories } = PRESETS[card.presetKey];

    return fields.some((field) => categories.includes(field.category)) ? undefined : categories[0];
}

interface CardsContainerProps {
    onOpenCardEditor: (target: CardEditorTarget) => void;
    onOpenFieldEditor: (target: FieldEditorTarget) => void;
    onOpenPendingChanges: () => void;
}

export function CardsContainer({
    onOpenCardEditor,
    onOpenFieldEditor,
    onOpenPendingChanges,
}: CardsContainerProps): ReactElement {
    const { t } = useTranslation(['cards', 'errors']);
    const showAlert = useAlert();
    const { refresh } = useRuntime();
    const { cards, fields } = useProfile();
    const relations = useRelations();
    const [menuCard, setMenuCard] = useState<Card | null>(null);
    const customCards = cards.filter((card) => !card.preset);

    async function openCardEditor(target: CardEditorTarget): Promise<void> {
        if (target.cardId === undefined && cards.length >= LIMITS.cardsPerMember) {
            await showAlert({
                title: t('limitReached'),
                message: t('errors:limits.cardsPerMember', { limit: LIMITS.cardsPerMember }),
            });
        } else {
            onOpenCardEditor(target);
        }
    }

    function renderCard(card: CardView): ReactElement {
        const category = findPromptCategory(card, fields);
        const usage = formatCardUsage(findRelationsUsingCards(relations, [card]).length);

        return (
            <CardTile
                key={card.id}
                card={card}
                fields={fields}
                caption={card.fieldIds.length === 0 ? t('emptyPrompt') : usage}
                isPending={card.isPendingSync}
                trailing={
                    <IconButton
                        icon="more"
                        color="onSurfaceVariant"
                        label={t('options', { name: formatCardName(card) })}
                        onPress={() => setMenuCard(card)}
                    />
                }
                onPress={() =>
                    category ? onOpenFieldEditor({ category, cardId: card.id }) : onOpenCardEditor({ cardId: card.id })
                }
            />
        );
    }

    return (
        <ScreenFrame
            onRefresh={refresh}
            footer={<Button icon="add" label={t('newCard')} onPress={() => openCardEditor({})} />}
        >
            <SyncStatusBanner onOpenPendingChanges={onOpenPendingChanges} />
            {customCards.length > 0 ? (
                <SectionHeader title={t('customCards')} />
            ) : (
                <InfoBox>{t('introduction')}</InfoBox>
            )}
            {customCards.map(renderCard)}
            <SectionHeader title={t('presets')} />
            {cards.filter((card) => card.preset).map(renderCard)}
            {menuCard && (
                <CardActionSheet
                    card={menuCard}
                    onOpenCardEditor={openCardEditor}
                    onDismiss={() => setMenuCard(null)}
                />
            )}
        </ScreenFrame>
    );
}
