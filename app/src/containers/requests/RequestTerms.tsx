import { listCategories, type FieldCategory, type Relation } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCardTerms } from '../../formatting/cards.ts';
import { formatShortName } from '../../formatting/relations.ts';
import { CategoryCard } from './CategoryCard.tsx';

/** Shows the counterpart's offer, and whether the recipient's card covers what the requester asked for. */
export function RequestTerms({
    request,
    ownCategories,
}: {
    request: Relation;
    ownCategories: FieldCategory[];
}): ReactElement {
    const { t } = useTranslation('requests');
    const { counterpartOffer: offer, requestedCategories } = request;
    const name = formatShortName(request.counterpart);
    const isIncoming = request.direction === 'incoming';
    const recipientCategories = isIncoming ? ownCategories : offer && listCategories(offer.categories);

    return (
        <>
            {offer && (
                <CategoryCard
                    title={t('terms.offers', { name })}
                    caption={formatCardTerms(offer)}
                    entries={offer.categories}
                />
            )}
            <CategoryCard
                title={isIncoming ? t('terms.asksFor', { name }) : t('terms.youAskedFor')}
                caption={requestedCategories.length === 0 ? t('terms.anyCard') : undefined}
                entries={requestedCategories.map((category) => ({
                    category,
                    isCovered: recipientCategories?.includes(category),
                }))}
            />
        </>
    );
}
