import type { RouteResponse } from '@ambocard/core';
import { useEffect } from 'react';
import { useApiQuery, type ApiQuery } from '../../runtime/useApiQuery.ts';

const POLL_INTERVAL_MS = 10_000;

export type NearbyMembersQuery = ApiQuery<RouteResponse<'listNearbyMembers'>>;

/** Polls the list while `isEnabled`, because no event announces that a member has come into range. */
export function useNearbyMembers(isEnabled: boolean): NearbyMembersQuery {
    const query = useApiQuery('listNearbyMembers', {}, { isEnabled });
    const { isLoading, reload } = query;

    useEffect(() => {
        if (!isEnabled || isLoading) {
            return undefined;
        }

        const timer = setInterval(() => void reload(), POLL_INTERVAL_MS);

        return () => clearInterval(timer);
    }, [isEnabled, isLoading, reload]);

    return query;
}
