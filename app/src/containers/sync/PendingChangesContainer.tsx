import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useIsOnline, useOutbox } from '../../store/hooks.ts';
import type { OutboxItem } from '../../sync/outbox/outboxItem.ts';
import { PendingChangeCard } from './PendingChangeCard.tsx';

/** A string is a section title. */
type ListRow = OutboxItem | string;

function buildSection(title: string, items: OutboxItem[]): ListRow[] {
    return items.length === 0 ? [] : [title, ...items];
}

export function PendingChangesContainer({
    onOpenRequest,
}: {
    onOpenRequest: (relationId: string) => void;
}): ReactElement {
    const { t } = useTranslation('sync', { keyPrefix: 'pendingChanges' });
    const { refresh } = useRuntime();
    const { items, notices } = useOutbox();
    const isOnline = useIsOnline();
    const hasItems = items.length > 0;

    function renderRow({ item }: { item: ListRow }): ReactElement {
        return typeof item === 'string' ? (
            <SectionHeader title={item} />
        ) : (
            <PendingChangeCard item={item} onOpenRequest={onOpenRequest} />
        );
    }

    return (
        <ListFrame
            data={[...buildSection(t('notices'), notices), ...buildSection(t('items'), items)]}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={renderRow}
            header={hasItems && !isOnline && <InfoBox icon="offline">{t('offline')}</InfoBox>}
            empty={<OutcomeView illustration="success" title={t('emptyTitle')} message={t('emptyMessage')} />}
            footer={hasItems && isOnline && <Button icon="sync" label={t('sendNow')} onPress={refresh} />}
            onRefresh={refresh}
        />
    );
}
