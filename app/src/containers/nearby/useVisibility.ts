import { useStore } from 'zustand';
import { useNearbyStore } from '../../providers/NearbyProvider.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useOutbox } from '../../store/hooks.ts';
import { HIDDEN_STATE, type NearbyState } from '../../store/nearbyStore.ts';

interface Visibility extends NearbyState {
    /** True while the server has not yet been told that visibility is off. */
    isEndPending: boolean;
    startVisibility: () => Promise<void>;
    endVisibility: () => Promise<void>;
}

export function useVisibility(): Visibility {
    const store = useNearbyStore();
    const mutate = useApiMutation();
    const enqueueWrite = useEnqueueWrite();
    const isEndPending = useOutbox().items.some((item) => item.routeName === 'endNearbyVisibility');

    async function startVisibility(): Promise<void> {
        const result = await mutate('startNearbyVisibility', {});

        if (result?.data.visibleUntil) {
            store.setState({ ...HIDDEN_STATE, visibleUntil: Date.parse(result.data.visibleUntil) });
        }
    }

    async function endVisibility(): Promise<void> {
        if (await enqueueWrite('endNearbyVisibility', {})) {
            store.setState(HIDDEN_STATE);
        }
    }

    return { ...useStore(store), isEndPending, startVisibility, endVisibility };
}
