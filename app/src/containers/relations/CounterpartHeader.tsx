import type { Counterpart } from '@ambocard/core';
import type { ReactElement } from 'react';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Avatar } from '../../components/atoms/Avatar.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { PendingSyncTag } from '../../components/atoms/PendingSyncTag.tsx';
import { RatingLabel } from '../../components/atoms/RatingLabel.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { VerifiedBadge } from '../../components/atoms/VerifiedBadge.tsx';
import { formatMemberName } from '../../formatting/members.ts';

interface CounterpartHeaderProps {
    counterpart: Counterpart;
    subtitle: string;
    isPendingSync: boolean;
}

export function CounterpartHeader({ counterpart, subtitle, isPendingSync }: CounterpartHeaderProps): ReactElement {
    const name = formatMemberName(counterpart);

    return (
        <Column align="center" gap="sm">
            <Avatar name={counterpart.isDeleted ? null : name} size={64} />
            <Row gap="xs">
                <AppText role="heading" variant="title" align="center">
                    {name}
                </AppText>
                {!counterpart.isDeleted && <VerifiedBadge />}
            </Row>
            <Row gap="xs" justify="center" wrap>
                <AppText variant="bodySmall" color="onSurfaceVariant">
                    {counterpart.isDeleted ? subtitle : `${subtitle} ·`}
                </AppText>
                {!counterpart.isDeleted && <RatingLabel ratingSummary={counterpart.ratingSummary} />}
                {isPendingSync && <PendingSyncTag />}
            </Row>
        </Column>
    );
}
