import { isOpenStatus, type Criteria } from '@ambocard/core';
import type { RelationView } from '../sync/views.ts';
import { findUnmetRequestCriteria, isAwaitingAnswer } from './requests.ts';

export interface RelationGroups {
    /** Those that await the member's answer come first, then the newest. */
    pending: RelationView[];
    belowCriteria: RelationView[];
    /** By name. */
    active: RelationView[];
}

function compareRequests(first: RelationView, second: RelationView): number {
    return (
        Number(isAwaitingAnswer(second)) - Number(isAwaitingAnswer(first)) ||
        Date.parse(second.createdAt) - Date.parse(first.createdAt)
    );
}

export function groupOpenRelations(relations: RelationView[], criteria: Criteria, language: string): RelationGroups {
    const collator = new Intl.Collator(language);
    const requests = relations.filter((relation) => relation.status === 'pending').sort(compareRequests);

    function isBelowCriteria(request: RelationView): boolean {
        return (
            request.direction === 'incoming' &&
            isAwaitingAnswer(request) &&
            findUnmetRequestCriteria(request, criteria).length > 0
        );
    }

    return {
        pending: requests.filter((request) => !isBelowCriteria(request)),
        belowCriteria: requests.filter(isBelowCriteria),
        active: relations
            .filter((relation) => relation.status === 'active')
            .sort((first, second) =>
                collator.compare(first.counterpart.legalName ?? '', second.counterpart.legalName ?? '')
            ),
    };
}

/** Returns the closed relations, most recently closed first. */
export function listPastRelations(relations: RelationView[]): RelationView[] {
    return relations
        .filter((relation) => !isOpenStatus(relation.status))
        .sort(
            (first, second) =>
                Date.parse(second.endedAt ?? second.createdAt) - Date.parse(first.endedAt ?? first.createdAt)
        );
}
