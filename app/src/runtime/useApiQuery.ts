import type { RouteInput, RouteName, RouteResponse } from '@ambocard/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ApiError, NetworkError } from '../api/errors.ts';
import { useServices } from '../services/servicesContext.ts';
import { useRuntime } from './useRuntime.ts';

interface QueryState<Data> {
    /** The last result for the current input. It stays during a reload, and after a failed one. */
    data: Data | undefined;
    error: ApiError | NetworkError | null;
    isLoading: boolean;
}

export interface ApiQuery<Data> extends QueryState<Data> {
    /** Never rejects. */
    reload: () => Promise<void>;
}

/** Loads data that is not cached: on mount, when `input` changes, and on reconnect. */
export function useApiQuery<Name extends RouteName>(
    routeName: Name,
    input: RouteInput<Name>,
    { isEnabled = true }: { isEnabled?: boolean } = {}
): ApiQuery<RouteResponse<Name>> {
    type State = QueryState<RouteResponse<Name>>;

    const { connectivity } = useServices();
    const { callApi } = useRuntime();
    // Callers pass a new object on each render, so its JSON is the dependency.
    const inputJson = JSON.stringify(input);
    const [stored, setStored] = useState<{ inputJson: string; state: State } | null>(null);
    const lastRequestNumber = useRef(0);

    const reload = useCallback(async () => {
        const requestNumber = ++lastRequestNumber.current;

        function updateState(changes: Partial<State>): void {
            if (requestNumber === lastRequestNumber.current) {
                setStored((previous) => {
                    const data = previous?.inputJson === inputJson ? previous.state.data : undefined;

                    return { inputJson, state: { data, error: null, isLoading: false, ...changes } };
                });
            }
        }

        try {
            updateState({ isLoading: true });
            updateState({ data: await callApi(routeName, JSON.parse(inputJson) as RouteInput<Name>) });
        } catch (error) {
            updateState({ error: error as ApiError | NetworkError });
        }
    }, [callApi, routeName, inputJson]);

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }

        void reload();

        return connectivity.subscribe((isOnline) => isOnline && void reload());
    }, [connectivity, isEnabled, reload]);

    const state =
        stored?.inputJson === inputJson ? stored.state : { data: undefined, error: null, isLoading: isEnabled };

    return { ...state, reload };
}
