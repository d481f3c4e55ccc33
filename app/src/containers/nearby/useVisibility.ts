import { useStore } from 'zustand';
import { useNearbyStore } from '../../providers/NearbyProvider.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { HIDDEN_STATE, type NearbyState } from '../../store/nearbyStore.ts';

export interface Visibility extends NearbyState {
    startVisibility: () => Promise<void>;
    endVisibility: () => Promise<void>;
}

export function useVisibility(): Visibility {
    const store = useNearbyStore();
    const mutate = useApiMutation();

    async function startVisibility(): Promise<void> {
        const result = await mutate('startNearbyVisibility', {});

        if (result?.data.visibleUntil) {
            store.setState({ ...HIDDEN_STATE, visibleUntil: Date.parse(result.data.visibleUntil) });
        }
    }

    async function endVisibility(): Promise<void> {
        if (await mutate('endNearbyVisibility', {})) {
            store.setState(HIDDEN_STATE);
        }
    }

    return { ...useStore(store), startVisibility, endVisibility };
}
