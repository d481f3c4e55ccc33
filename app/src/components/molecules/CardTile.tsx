import type { Card, Field, PresetKey, Purpose } from '@ambocard/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import { formatCardName, formatCardTerms } from '../../formatting/cards.ts';
import { formatFieldLabel } from '../../formatting/fields.ts';
import { formatList, joinWithDots } from '../../formatting/lists.ts';
import { getCardFields } from '../../selectors/cards.ts';
import type { Tone } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';
import { IconCircle } from '../atoms/IconCircle.tsx';
import { PendingSyncTag } from '../atoms/PendingSyncTag.tsx';
import { Row } from '../atoms/Row.tsx';
import { RadioIndicator } from '../atoms/SelectionIndicators.tsx';
import { Tag } from '../atoms/Tag.tsx';
import { Touchable } from '../atoms/Touchable.tsx';
import type { PressHandler } from '../usePressGuard.ts';

const MAX_TAG_COUNT = 6;

const PRESET_SYMBOLS: Record<PresetKey, { icon: IconName; tone: Tone }> = {
    business: { icon: 'business', tone: 'neutral' },
    social: { icon: 'chat', tone: 'accent' },
    dating: { icon: 'heart', tone: 'warning' },
};

const PURPOSE_ICONS: Record<Purpose, IconName> = { business: 'work', personal: 'cards' };

function FieldTags({ fields }: { fields: readonly Field[] }): ReactElement {
    const { t } = useTranslation();

    return (
        <>
            {fields.slice(0, MAX_TAG_COUNT).map((field) => (
                <Tag key={field.id} label={formatFieldLabel(field)} />
            ))}
            {fields.length > MAX_TAG_COUNT && <Tag label={t('list.more', { count: fields.length - MAX_TAG_COUNT })} />}
            {fields.length === 0 && <Tag label={t('emptyCard')} tone="warning" />}
        </>
    );
}

interface CardTileProps {
    card: Card;
    /** All of the member's fields. The tile shows those that are on the card. */
    fields: readonly Field[];
    caption?: string;
    isPending?: boolean;
    /** When given, the tile is a radio button. */
    selected?: boolean;
    onPress?: PressHandler;
    /** Rendered over the top corner, outside the pressable area, so it can be a control of its own. */
    trailing?: ReactNode;
}

function CardTileContent({ card, fields, caption, isPending, selected }: CardTileProps): ReactElement {
    const symbol = card.presetKey ? PRESET_SYMBOLS[card.presetKey] : { icon: PURPOSE_ICONS[card.purpose] };

    return (
        <Column gap="md">
            <Row gap="md">
                <IconCircle {...symbol} />
                <Column grow>
                    <AppText variant="subtitle">{formatCardName(card)}</AppText>
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {formatCardTerms(card)}
                    </AppText>
                </Column>
                <View style={styles.corner}>{selected !== undefined && <RadioIndicator checked={selected} />}</View>
            </Row>
            <Row wrap>
                <FieldTags fields={fields} />
                <View style={styles.status}>
                    {isPending && <PendingSyncTag />}
                    {caption ? (
                        <AppText variant="caption" color="onSurfaceVariant">
                            {caption}
                        </AppText>
                    ) : null}
                </View>
            </Row>
        </Column>
    );
}

export function CardTile({ fields, onPress, trailing, ...contentProps }: CardTileProps): ReactElement {
    const colors = useColors();
    const { card, caption, selected } = contentProps;
    const cardFields = getCardFields(card, fields);
    const content = <CardTileContent {...contentProps} fields={cardFields} />;
    const style = [styles.tile, { borderColor: selected ? colors.primary : colors.outlineVariant }];

    return (
        <View>
            {onPress ? (
                <Touchable
                    role={selected === undefined ? 'button' : 'radio'}
                    aria-label={formatCardName(card)}
                    aria-checked={selected}
                    accessibilityHint={joinWithDots([
                        formatCardTerms(card),
                        formatList(cardFields.map(formatFieldLabel), MAX_TAG_COUNT),
                        caption,
                    ])}
                    onPress={onPress}
                    style={style}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={style}>{content}</View>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
    corner: { minWidth: spacing.xl },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%', marginLeft: 'auto' },
    trailing: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
