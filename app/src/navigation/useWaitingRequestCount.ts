import { findUnmetRequestCriteria, isAwaitingAnswer } from '../selectors/requests.ts';
import { useProfile, useRelations } from '../store/hooks.ts';

/** Leaves out the requests that are below the member's criteria, which are delivered silently. */
export function useWaitingRequestCount(): number {
    const { criteria } = useProfile();
    const requests = useRelations().filter(isAwaitingAnswer);

    return requests.filter((request) => findUnmetRequestCriteria(request, criteria).length === 0).length;
}
