import { listWaitingRequests } from '../selectors/relationGroups.ts';
import { useProfile, useRelations } from '../store/hooks.ts';

export function useWaitingRequestCount(): number {
    return listWaitingRequests(useRelations(), useProfile().criteria).length;
}
