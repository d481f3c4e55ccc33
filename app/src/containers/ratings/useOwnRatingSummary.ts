import type { RatingSummary } from '@ambocard/core';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useProfile } from '../../store/hooks.ts';

/** Returns the cached summary and refreshes it on mount, because a new rating sends the ratee no refresh event. */
export function useOwnRatingSummary(): RatingSummary {
    const { refresh } = useRuntime();

    useEffect(() => {
        void refresh();
    }, [refresh]);

    return useProfile().ratingSummary;
}
