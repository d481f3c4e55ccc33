import { AccountScreen } from '../screens/AccountScreen.tsx';
import { BlockedMembersScreen } from '../screens/BlockedMembersScreen.tsx';
import { ContactLinksScreen } from '../screens/ContactLinksScreen.tsx';
import { ContactSyncScreen } from '../screens/ContactSyncScreen.tsx';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen.tsx';
import { DevicesScreen } from '../screens/DevicesScreen.tsx';
import { Stack } from './Stack.ts';

export type AccountParamList = {
    Account: undefined;
    Devices: undefined;
    BlockedMembers: undefined;
    DeleteAccount: undefined;
    ContactSync: undefined;
    ContactLinks: undefined;
};

export const accountScreens = (
    <Stack.Group>
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="ContactSync" component={ContactSyncScreen} />
        <Stack.Screen name="ContactLinks" component={ContactLinksScreen} />
    </Stack.Group>
);
