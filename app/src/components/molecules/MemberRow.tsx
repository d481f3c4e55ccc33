import type { RatingSummary } from '@ambocard/core';
import type { ReactElement, ReactNode } from 'react';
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
                    <Row gap="xs">
                        <AppText variant="subtitle" numberOfLines={2}>
                            {name}
                        </AppText>
                        {isVerified && <VerifiedBadge />}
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
                {ratingSummary && <RatingLabel ratingSummary={ratingSummary} />}
                {trailing}
            </Row>
        </OutlinedCard>
    );
}
