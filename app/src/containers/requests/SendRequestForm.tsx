import {
    findMissingCategories,
    findUnmetCriteria,
    sortCategories,
    type Card,
    type FieldCategory,
    type MemberPreview,
    type RecipientPreview,
    type RequestTarget,
} from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatCategoryList } from '../../formatting/fields.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { getCardCategories } from '../../selectors/cards.ts';
import { suggestCard } from '../../selectors/cardSuggestion.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useProfile } from '../../store/hooks.ts';
import { CriteriaOverride } from './CriteriaOverride.tsx';
import { OwnCardSelect } from './OwnCardSelect.tsx';
import { RequestedCategoriesSelect } from './RequestedCategoriesSelect.tsx';
import { RequestHeader } from './RequestHeader.tsx';

export interface RequestRecipient {
    target: RequestTarget;
    /** A Nearby row and a cached relation have no meetsMinAge. The server checks it again at sending. */
    preview?: MemberPreview & Partial<RecipientPreview>;
}

export interface SendRequestFormProps extends RequestRecipient {
    onEditCard: (cardId?: string) => void;
    onSent: (relationId: string) => void;
}

export function SendRequestForm({ target, preview, onEditCard, onSent }: SendRequestFormProps): ReactElement {
    const { t } = useTranslation('requests');
    const { cryptography } = useServices();
    const profile = useProfile();
    const enqueueWrite = useEnqueueWrite();
    const [cardId, setCardId] = useState<string | null>(null);
    const [chosenCategories, setChosenCategories] = useState<FieldCategory[]>([]);
    const [overrideCriteria, setOverrideCriteria] = useState(false);

    const { criteria, fields, member } = profile;
    const requiredCategories = preview?.requiredCategories ?? [];
    const card = profile.cards.find(({ id }) => id === cardId) ?? suggestCard(profile, requiredCategories);
    const missingCategories = card ? findMissingCategories(requiredCategories, getCardCategories(card, fields)) : [];
    const requestedCategories = sortCategories([...chosenCategories, ...criteria.requiredCategories]);
    const unmetCriteria = preview
        ? findUnmetCriteria(criteria, { offeredCategories: null, meetsMinAge: true, ...preview })
        : [];
    const canSend = card !== undefined && (unmetCriteria.length === 0 || overrideCriteria);

    async function sendRequest(offeredCard: Card): Promise<void> {
        const id = cryptography.createUuid();
        const body = {
            id,
            target,
            cardId: offeredCard.id,
            expectedFieldIds: offeredCard.fieldIds,
            requestedCategories,
            overrideCriteria,
        };

        if (await enqueueWrite('createRelation', { body }, preview)) {
            onSent(id);
        }
    }

    return (
        <ScreenFrame
            footer={<Button label={t('send.action')} disabled={!canSend} onPress={() => card && sendRequest(card)} />}
        >
            <RequestHeader
                counterpart={preview}
                title={preview?.firstName ? t('send.heading', { name: preview.firstName }) : t('send.anonymousHeading')}
            />
            {!preview && (
                <Banner
                    tone="neutral"
                    icon="offline"
                    title={t('send.offline.title')}
                    message={t('send.offline.message')}
                />
            )}
            <CriteriaOverride
                unmetCriteria={unmetCriteria}
                isOverridden={overrideCriteria}
                onOverriddenChange={setOverrideCriteria}
            />
            <OwnCardSelect
                card={card}
                requiredCategories={requiredCategories}
                onSelect={({ id }) => setCardId(id)}
                onEditCard={onEditCard}
            />
            {missingCategories.length > 0 && (
                <Banner
                    tone="warning"
                    title={t('send.missing.title', { categories: formatCategoryList(missingCategories) })}
                    message={t('send.missing.message')}
                />
            )}
            <RequestedCategoriesSelect
                categories={requestedCategories}
                lockedCategories={criteria.requiredCategories}
                onChange={setChosenCategories}
            />
            <InfoBox icon="eye">{t('send.disclosure', { legalName: member.legalName })}</InfoBox>
        </ScreenFrame>
    );
}
