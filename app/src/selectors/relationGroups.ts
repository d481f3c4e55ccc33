import { isOpenStatus, type Criteria } from '@ambocard/core';
import type { RelationView } from '../sync/views.ts';
import { isAwaitingAnswer, isBelowCriteria } from './requests.ts';

interface RelationGroups {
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

    return {
        pending: requests.filter((request) => !isBelowCriteria(request, criteria)),
        belowCriteria: requests.filter((request) => isBelowCriteria(request, criteria)),
        active: relations
            .filter((relation) => relation.status === 'active')
            .sort((first, second) =>
                collator.compare(first.counterpart.legalName ?? '', second.counterpart.legalName ?? '')
            ),
    };
}

/** Returns the requests and counter-offers that await the member's answer and are not delivered silently. */
export function listWaitingRequests(relations: RelationView[], criteria: Criteria): RelationView[] {
    return relations
        .filter((relation) => isAwaitingAnswer(relation) && !isBelowCriteria(relation, criteria))
        .sort(compareRequests);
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
