import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/atoms/SearchField.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { listPastRelations } from '../../selectors/relationGroups.ts';
import { searchRelations } from '../../selectors/relationSearch.ts';
import { useRelations } from '../../store/hooks.ts';
import { RelationRow } from './RelationRow.tsx';

export function PastRelationsContainer({
    onOpenRelation,
}: {
    onOpenRelation: (relationId: string) => void;
}): ReactElement {
    const { t } = useTranslation('relations');
    const { refresh } = useRuntime();
    const relations = useRelations();
    const pastRelations = useMemo(() => listPastRelations(relations), [relations]);
    const [query, setQuery] = useState('');

    return (
        <ListFrame
            data={searchRelations(pastRelations, query)}
            renderItem={({ item }) => <RelationRow relation={item} onOpen={onOpenRelation} />}
            keyExtractor={(relation) => relation.id}
            onRefresh={refresh}
            header={<SearchField label={t('search')} value={query} onChangeText={setQuery} />}
            empty={<OutcomeView compact illustration="empty" title={t('noMatch.title')} message={t('past.noMatch')} />}
        />
    );
}
