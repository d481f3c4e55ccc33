import { PendingChangesScreen } from '../screens/PendingChangesScreen.tsx';
import { Stack } from './Stack.ts';

export type SyncParamList = {
    PendingChanges: undefined;
};

export const syncScreens = (
    <Stack.Group>
        <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
    </Stack.Group>
);
