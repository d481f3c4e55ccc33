import { findMissingCategories } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { ButtonRow } from '../../components/molecules/ButtonRow.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatCategoryList } from '../../formatting/fields.ts';
import { formatMemberName } from '../../formatting/members.ts';
import { formatShortName } from '../../formatting/relations.ts';
import { getCardCategories } from '../../selectors/cards.ts';
import { suggestCard } from '../../selectors/cardSuggestion.ts';
import { findUnmetRequestCriteria, getRequestStage } from '../../selectors/requests.ts';
import { useProfile } from '../../store/hooks.ts';
import type { RelationView } from '../../sync/views.ts';
import { RejectionBanners } from '../relations/RejectionBanners.tsx';
import { CardSheet } from './CardSheet.tsx';
import { CriteriaOverride } from './CriteriaOverride.tsx';
import { ExpiryInfo } from './ExpiryInfo.tsx';
import { OwnCardSelect } from './OwnCardSelect.tsx';
import { OwnCardSummary } from './OwnCardSummary.tsx';
import { RequestHeader } from './RequestHeader.tsx';
import { RequestTerms } from './RequestTerms.tsx';
import { useRequestAnswers } from './useRequestAnswers.ts';

interface ReceivedRequestContainerProps {
    request: RelationView;
    onEditCard: (cardId?: string) => void;
}

/** A request that awaits the member's answer, or a counter-offer, which they answer with the card already offered. */
export function ReceivedRequestContainer({ request, onEditCard }: ReceivedRequestContainerProps): ReactElement {
    const { t } = useTranslation('requests');
    const profile = useProfile();
    const [cardId, setCardId] = useState(request.ownCardId);
    const [isOverridden, setIsOverridden] = useState(false);
    const [isCounterOfferSheetVisible, setIsCounterOfferSheetVisible] = useState(false);
    const { acceptRequest, sendCounterOffer, declineRequest } = useRequestAnswers(request, isOverridden);

    const { counterpart, counterpartOffer, requestedCategories } = request;
    const isRecipient = request.direction === 'incoming';
    const card =
        profile.cards.find(({ id }) => id === cardId) ?? suggestCard(profile, requestedCategories, request.purpose);
    const ownCategories = getCardCategories(card, profile.fields);
    const missingCategories = isRecipient ? findMissingCategories(requestedCategories, ownCategories) : [];
    const isMismatch = card !== undefined && missingCategories.length > 0;
    const unmetCriteria = findUnmetRequestCriteria(request, profile.criteria);
    const canAnswer = card !== undefined && (unmetCriteria.length === 0 || isOverridden);
    const cardChoice = { card, requiredCategories: requestedCategories, onEditCard };

    const footer = (
        <>
            <Button
                label={t('accept')}
                disabled={!canAnswer || isMismatch}
                onPress={() => card && acceptRequest(card)}
            />
            <ButtonRow>
                {isRecipient && (
                    <Button
                        variant="outlined"
                        label={t('counterOffer.action')}
                        disabled={!canAnswer}
                        onPress={() => (isMismatch ? sendCounterOffer(card) : setIsCounterOfferSheetVisible(true))}
                    />
                )}
                <Button variant="outlined" label={t('decline.action')} onPress={declineRequest} />
            </ButtonRow>
        </>
    );

    return (
        <ScreenFrame footer={footer}>
            <RejectionBanners relationId={request.id} />
            <RequestHeader
                {...request}
                title={t(`headings.${getRequestStage(request)}`, { name: formatMemberName(counterpart) })}
            />
            {isMismatch && (
                <Banner
                    tone="warning"
                    title={t('mismatch.title')}
                    message={t('mismatch.message', {
                        name: formatShortName(counterpart),
                        categories: formatCategoryList(missingCategories),
                    })}
                />
            )}
            <CriteriaOverride
                unmetCriteria={unmetCriteria}
                isOverridden={isOverridden}
                onOverriddenChange={setIsOverridden}
            />
            <RequestTerms request={request} ownCategories={ownCategories} />
            {isRecipient ? (
                <OwnCardSelect {...cardChoice} onSelect={({ id }) => setCardId(id)} />
            ) : (
                <OwnCardSummary card={card} />
            )}
            {card && counterpartOffer && <ExpiryInfo cards={[card, counterpartOffer]} />}
            <CardSheet
                {...cardChoice}
                title={t('counterOffer.choose')}
                visible={isCounterOfferSheetVisible}
                onSelect={sendCounterOffer}
                onDismiss={() => setIsCounterOfferSheetVisible(false)}
            />
        </ScreenFrame>
    );
}
