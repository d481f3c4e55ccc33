import type { FieldCategory } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { Icon } from '../../components/atoms/Icon.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Tag } from '../../components/atoms/Tag.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { formatCategory, getCategoryIcon } from '../../formatting/fields.ts';

interface CategoryCardProps {
    title: string;
    caption?: string;
    entries: { category: FieldCategory; fieldCount?: number; isCovered?: boolean }[];
}

/** What one side of a request offers or asks for. */
export function CategoryCard({ title, caption, entries }: CategoryCardProps): ReactElement {
    const { t } = useTranslation('requests');

    return (
        <OutlinedCard>
            <Row justify="space-between" wrap>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {caption ? (
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {caption}
                    </AppText>
                ) : null}
            </Row>
            {entries.map(({ category, fieldCount = 1, isCovered }) => (
                <Row key={category} gap="md">
                    <Icon name={getCategoryIcon(category)} size={20} />
                    <Column grow>
                        <AppText>
                            {fieldCount > 1 ? `${formatCategory(category)} × ${fieldCount}` : formatCategory(category)}
                        </AppText>
                    </Column>
                    {isCovered === true && <Icon name="check" color="success" size={20} />}
                    {isCovered === false && <Tag tone="warning" label={t('terms.notOnCard')} />}
                </Row>
            ))}
        </OutlinedCard>
    );
}
