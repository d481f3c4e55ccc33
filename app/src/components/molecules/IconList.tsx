import type { ReactElement } from 'react';
import type { IconName } from '../../assets/icons.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { Row } from '../atoms/Row.tsx';
import { OutlinedCard } from './OutlinedCard.tsx';

/** A card of short statements, each with an icon as its bullet. */
export function IconList({ items }: { items: { icon: IconName; text: string }[] }): ReactElement {
    return (
        <OutlinedCard>
            <Column gap="md">
                {items.map(({ icon, text }) => (
                    <Row key={text} gap="md" align="flex-start">
                        <Icon name={icon} size={20} />
                        <AppText variant="bodySmall">{text}</AppText>
                    </Row>
                ))}
            </Column>
        </OutlinedCard>
    );
}
