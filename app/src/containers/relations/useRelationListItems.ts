import type { Purpose } from '@ambocard/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { groupOpenRelations } from '../../selectors/relationGroups.ts';
import { searchRelations } from '../../selectors/relationSearch.ts';
import { useProfile, useRelations } from '../../store/hooks.ts';
import type { RelationView } from '../../sync/views.ts';

export type PurposeFilter = Purpose | 'all';

export type RelationListItem =
    | { type: 'heading'; key: 'pending' | 'active' }
    | { type: 'toggle'; key: 'belowCriteria'; requestCount: number }
    | { type: 'relation'; key: string; relation: RelationView };

export function useRelationListItems(
    query: string,
    purpose: PurposeFilter,
    isBelowCriteriaExpanded: boolean
): RelationListItem[] {
    const { language } = useTranslation().i18n;
    const { criteria } = useProfile();
    const relations = useRelations();
    const groups = useMemo(() => groupOpenRelations(relations, criteria, language), [relations, criteria, language]);

    return useMemo(() => {
        function createRows(group: RelationView[]): RelationListItem[] {
            return searchRelations(group, query)
                .filter((relation) => purpose === 'all' || relation.purpose === purpose)
                .map((relation) => ({ type: 'relation', key: relation.id, relation }));
        }

        function addHeading(key: 'pending' | 'active', rows: RelationListItem[]): RelationListItem[] {
            return rows.length === 0 ? [] : [{ type: 'heading', key }, ...rows];
        }

        const requestRows = createRows(groups.pending);
        const belowCriteriaRows = createRows(groups.belowCriteria);

        if (belowCriteriaRows.length > 0) {
            requestRows.push({ type: 'toggle', key: 'belowCriteria', requestCount: belowCriteriaRows.length });
        }

        return [
            ...addHeading('pending', requestRows),
            ...(isBelowCriteriaExpanded ? belowCriteriaRows : []),
            ...addHeading('active', createRows(groups.active)),
        ];
    }, [groups, query, purpose, isBelowCriteriaExpanded]);
}
