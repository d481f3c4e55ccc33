import {
    calculateExpiry,
    findMissingCategories,
    getOfferedExpiries,
    wouldEndRelation,
    type Card,
    type Relation,
} from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatDate } from '../../formatting/dates.ts';
import { formatCategoryList } from '../../formatting/fields.ts';
import { formatShortName } from '../../formatting/relations.ts';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { getCardCategories } from '../../selectors/cards.ts';
import { useProfile } from '../../store/hooks.ts';
import { useEndingConfirmation } from '../cards/useEndingConfirmation.ts';
import { CardOptions } from '../requests/CardOptions.tsx';
import { ExpiryInfo } from '../requests/ExpiryInfo.tsx';

/** The relation ends at the earlier of the two sides' expiries, so more time is only an offer. */
function ResultingExpiry({ relation, card }: { relation: Relation; card: Card }): ReactElement {
    const { t } = useTranslation('relations');
    const counterpartExpiry = getOfferedExpiries(relation).counterpart;
    const ownExpiry = calculateExpiry(getServerDate(), [card]);

    if (counterpartExpiry === null || (ownExpiry !== null && ownExpiry <= new Date(counterpartExpiry))) {
        return <ExpiryInfo cards={[card]} />;
    }

    return (
        <InfoBox icon="clock">
            {t('changeCard.offersMoreTime', {
                name: formatShortName(relation.counterpart),
                date: formatDate(counterpartExpiry),
            })}
        </InfoBox>
    );
}

interface ChangeCardContainerProps {
    relation: Relation;
    onEditCard: (cardId?: string) => void;
    onDone: () => void;
}

export function ChangeCardContainer({ relation, onEditCard, onDone }: ChangeCardContainerProps): ReactElement {
    const { t } = useTranslation('relations');
    const { cards, fields } = useProfile();
    const enqueueWrite = useEnqueueWrite();
    const confirmEnding = useEndingConfirmation();
    const [cardId, setCardId] = useState(relation.ownCardId);
    const card = cards.find(({ id }) => id === cardId);
    const name = formatShortName(relation.counterpart);
    const categories = getCardCategories(card, fields);
    const isEnding = wouldEndRelation(relation, categories);

    async function changeCard(): Promise<void> {
        if (!card || (isEnding && !(await confirmEnding([relation], 'save')))) {
            return;
        }

        const body = {
            cardId: card.id,
            expectedFieldIds: card.fieldIds,
            endRelationIds: isEnding ? [relation.id] : [],
        };

        if (await enqueueWrite('changeRelationCard', { params: { id: relation.id }, body })) {
            onDone();
        }
    }

    if (relation.status !== 'active') {
        return (
            <ScreenFrame>
                <InfoBox icon="eyeOff">{t('closed.relation.summary')}</InfoBox>
            </ScreenFrame>
        );
    }

    return (
        <ScreenFrame footer={<Button label={t('changeCard.action')} disabled={!card} onPress={changeCard} />}>
            {isEnding ? (
                <Banner
                    tone="warning"
                    title={t('changeCard.endsRelation')}
                    message={t('changeCard.missingCategories', {
                        name,
                        categories: formatCategoryList(findMissingCategories(relation.ownAgreedCategories, categories)),
                    })}
                />
            ) : (
                <>
                    <InfoBox icon="eye">{t('changeCard.audience', { name })}</InfoBox>
                    {card && <ResultingExpiry relation={relation} card={card} />}
                </>
            )}
            <CardOptions
                card={card}
                requiredCategories={relation.ownAgreedCategories}
                onSelect={({ id }) => setCardId(id)}
                onEditCard={onEditCard}
            />
        </ScreenFrame>
    );
}
