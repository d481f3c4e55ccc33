import { isOpenStatus } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/atoms/SearchField.tsx';
import { ChoiceChips } from '../../components/molecules/ChoiceChips.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { formatPurpose } from '../../formatting/cards.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useRelations } from '../../store/hooks.ts';
import { ContactSyncBanner } from '../contacts/ContactSyncBanner.tsx';
import { SyncStatusBanner } from '../sync/SyncStatusBanner.tsx';
import { BelowCriteriaToggle } from './BelowCriteriaToggle.tsx';
import { NoRelationsView } from './NoRelationsView.tsx';
import { NotificationPermissionRow } from './NotificationPermissionRow.tsx';
import { RelationRow } from './RelationRow.tsx';
import { useRelationListItems, type PurposeFilter, type RelationListItem } from './useRelationListItems.ts';

interface RelationsContainerProps {
    onOpenOwnCode: () => void;
    onOpenNearby: () => void;
    onOpenRelation: (relationId: string) => void;
    onOpenPastRelations: () => void;
    onOpenContactLinks: () => void;
    onOpenPendingChanges: () => void;
}

export function RelationsContainer({
    onOpenRelation,
    onOpenPastRelations,
    onOpenContactLinks,
    onOpenPendingChanges,
    onOpenOwnCode,
    onOpenNearby,
}: RelationsContainerProps): ReactElement {
    const { t } = useTranslation('relations');
    const { refresh } = useRuntime();
    const relations = useRelations();
    const [query, setQuery] = useState('');
    const [purpose, setPurpose] = useState<PurposeFilter>('all');
    const [isExpanded, setIsExpanded] = useState(false);
    const items = useRelationListItems(query, purpose, isExpanded);
    const pastCount = relations.filter((relation) => !isOpenStatus(relation.status)).length;

    const syncStatusBanner = <SyncStatusBanner onOpenPendingChanges={onOpenPendingChanges} />;
    const pastRow = pastCount > 0 && (
        <SettingsRow
            icon="history"
            title={t('past.title')}
            subtitle={t('past.count', { count: pastCount })}
            onPress={onOpenPastRelations}
        />
    );

    function renderItem({ item }: { item: RelationListItem }): ReactElement {
        switch (item.type) {
            case 'heading':
                return <SectionHeader title={t(`sections.${item.key}`)} />;
            case 'toggle':
                return (
                    <BelowCriteriaToggle
                        requestCount={item.requestCount}
                        isExpanded={isExpanded}
                        onExpandedChange={setIsExpanded}
                    />
                );
            case 'relation':
                return <RelationRow relation={item.relation} onOpen={onOpenRelation} />;
        }
    }

    if (relations.length === pastCount) {
        return (
            <ScreenFrame onRefresh={refresh}>
                {syncStatusBanner}
                <NoRelationsView onOpenOwnCode={onOpenOwnCode} onOpenNearby={onOpenNearby} />
                {pastRow}
            </ScreenFrame>
        );
    }

    return (
        <ListFrame
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            onRefresh={refresh}
            header={
                <>
                    {syncStatusBanner}
                    <SearchField label={t('search')} value={query} onChangeText={setQuery} />
                    <ChoiceChips<PurposeFilter>
                        label={t('filter.label')}
                        options={[
                            { value: 'all', label: t('filter.all') },
                            { value: 'personal', label: formatPurpose('personal') },
                            { value: 'business', label: formatPurpose('business') },
                        ]}
                        value={purpose}
                        onChange={setPurpose}
                    />
                    {query === '' && <ContactSyncBanner onOpenContactLinks={onOpenContactLinks} />}
                </>
            }
            empty={
                <OutcomeView compact illustration="empty" title={t('noMatch.title')} message={t('noMatch.message')} />
            }
            listFooter={
                <>
                    {pastRow}
                    {query === '' && <NotificationPermissionRow />}
                </>
            }
        />
    );
}
