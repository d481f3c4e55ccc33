import type { RatingSummary } from '@ambocard/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Avatar } from '../atoms/Avatar.tsx';
import { Column } from '../atoms/Column.tsx';
import { RatingLabel } from '../atoms/RatingLabel.tsx';
import { Row } from '../atoms/Row.tsx';
import { VerifiedBadge } from '../atoms/VerifiedBadge.tsx';
import type { PressHandler } from '../usePressGuard.ts';
import { OutlinedCard } from './OutlinedCard.tsx';

interface MemberRowProps {
    name: string;
    subtitle?: string;
    tag?: ReactNode;
    ratingSummary?: RatingSummary | null;
    isVerified?: boolean;
    trailing?: ReactNode;
    onPress?: PressHandler;
}

export function MemberRow({
    name,
    subtitle,
    tag,
    ratingSummary,
    isVerified = true,
    trailing,
    onPress,
}: MemberRowProps): ReactElement {
    return (
        <OutlinedCard onPress={onPress}>
            <Row gap="md">
                <Avatar name={isVerified ? name : null} />
                <Column grow>
                    <Row gap="xs" justify="space-between" wrap>
                        <View style={styles.name}>
                            <AppText variant="subtitle" numberOfLines={2}>
                                {name}
                            </AppText>
                            {isVerified && <VerifiedBadge />}
                        </View>
                        {ratingSummary && <RatingLabel ratingSummary={ratingSummary} />}
                    </Row>
                    <Row gap="xs" wrap>
                        {subtitle ? (
                            <AppText variant="bodySmall" color="onSurfaceVariant">
                                {subtitle}
                            </AppText>
                        ) : null}
                        {tag}
                    </Row>
                </Column>
                {trailing}
            </Row>
        </OutlinedCard>
    );
}

const styles = StyleSheet.create({
    // A long name takes the full width, and the rating wraps under it.
    name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
