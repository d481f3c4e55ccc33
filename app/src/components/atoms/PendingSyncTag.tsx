import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from './Tag.tsx';

export function PendingSyncTag(): ReactElement {
    const { t } = useTranslation();

    return <Tag label={t('pendingSync')} tone="warning" />;
}
