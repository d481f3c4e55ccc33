import type { Card } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { formatCardName } from '../../formatting/cards.ts';
import { formatDuration } from '../../formatting/dates.ts';
import { formatFieldLabel, sortFields } from '../../formatting/fields.ts';
import { joinWithDots } from '../../formatting/lists.ts';
import { getCardFields } from '../../selectors/cards.ts';
import { useProfile } from '../../store/hooks.ts';

/** Lists every detail that the member's card would share. */
export function OwnCardSummary({ card, onChange }: { card: Card | undefined; onChange?: () => void }): ReactElement {
    const { t } = useTranslation(['requests', 'common']);
    const { fields } = useProfile();

    return (
        <OutlinedCard selected={onChange !== undefined}>
            <Row gap="lg">
                <Column grow>
                    <AppText variant="caption" color="onSurfaceVariant">
                        {joinWithDots([t('card.own'), card ? formatDuration(card.durationDays) : null])}
                    </AppText>
                    <AppText variant="subtitle">{card ? formatCardName(card) : t('card.none')}</AppText>
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {card
                            ? sortFields(getCardFields(card, fields)).map(formatFieldLabel).join(', ')
                            : t('card.noneHint')}
                    </AppText>
                </Column>
                {onChange && (
                    <InlineAction
                        label={t('common:actions.change')}
                        accessibilityLabel={t('card.change')}
                        onPress={onChange}
                    />
                )}
            </Row>
        </OutlinedCard>
    );
}
