import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme/useColors.ts';
import { usePressGuard } from './usePressGuard.ts';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const colors = useColors();
    const { isRunning, handlePress } = usePressGuard(onRefresh);

    if (!onRefresh) {
        return undefined;
    }

    return (
        <RefreshControl
            refreshing={isRunning}
            onRefresh={handlePress}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surfaceVariant}
        />
    );
}
