import { type Card, type CardInput, cardInputSchema, MAX_LENGTHS } from '@ambocard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatCardName } from '../../formatting/cards.ts';
import { i18n } from '../../locales/i18n.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useProfile, useRelations } from '../../store/hooks.ts';
import { parseDecimal } from '../forms/formValues.ts';
import { findEndingRelations } from '../../selectors/cards.ts';
import { useEndingConfirmation } from './useEndingConfirmation.ts';

const DEFAULT_DURATION_DAYS = 30;

const cardFormSchema = z
    .object({
        name: z.string(),
        purpose: cardInputSchema.shape.purpose,
        isTemporary: z.boolean(),
        durationDays: z.string(),
        fieldIds: z.array(z.string()),
    })
    .transform(({ isTemporary, durationDays, ...values }) => ({
        ...values,
        durationDays: isTemporary ? parseDecimal(durationDays) : null,
    }))
    .pipe(cardInputSchema);

type CardFormValues = z.input<typeof cardFormSchema>;

export type CardFormControl = Control<CardFormValues, unknown, CardInput>;

export interface CardEditorTarget {
    /** Without it, the editor creates a card. */
    cardId?: string;
    /** The card that a new card starts as a copy of. */
    sourceCardId?: string;
}

interface CardForm {
    /** The edited card as it was when the form opened. */
    card: Card | undefined;
    form: UseFormReturn<CardFormValues, unknown, CardInput>;
    /** Resolves to whether the card was queued. Asks first when the change would end relations. */
    saveCard: (input: CardInput) => Promise<boolean>;
}

function createCopy(card: Card): Card {
    const name = i18n.t('cards:copyName', { name: formatCardName(card) });

    return { ...card, presetKey: null, name: [...name].slice(0, MAX_LENGTHS.cardName).join('') };
}

function getDefaultValues(card: Card | undefined): CardFormValues {
    return {
        name: card ? formatCardName(card) : '',
        purpose: card?.purpose ?? 'personal',
        isTemporary: card !== undefined && card.durationDays !== null,
        durationDays: String(card?.durationDays ?? DEFAULT_DURATION_DAYS),
        fieldIds: card?.fieldIds ?? [],
    };
}

export function useCardForm(target: CardEditorTarget): CardForm {
    const { cryptography } = useServices();
    const enqueueWrite = useEnqueueWrite();
    const confirmEnding = useEndingConfirmation();
    const { cards, fields } = useProfile();
    const relations = useRelations();
    const [card] = useState(cards.find(({ id }) => id === target.cardId));
    const [cardId] = useState(() => card?.id ?? cryptography.createUuid());
    const sourceCard = cards.find(({ id }) => id === target.sourceCardId);

    const form = useForm({
        resolver: zodResolver(cardFormSchema),
        defaultValues: getDefaultValues(sourceCard ? createCopy(sourceCard) : card),
    });

    async function saveCard(input: CardInput): Promise<boolean> {
        const endingRelations = findEndingRelations(relations, [{ id: cardId, fieldIds: input.fieldIds }], fields);

        if (endingRelations.length > 0 && !(await confirmEnding(endingRelations, 'save'))) {
            return false;
        }

        // Storing a preset's translated name would stop it from following the language.
        const name = card && input.name === formatCardName(card) ? card.name : input.name;
        const endRelationIds = endingRelations.map((relation) => relation.id);

        return enqueueWrite('putCard', {
            params: { id: cardId },
            body: { ...input, name, baseVersion: card?.version, endRelationIds },
        });
    }

    return { card, form, saveCard };
}
