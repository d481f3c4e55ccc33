import { EnterCodeScreen } from '../screens/EnterCodeScreen.tsx';
import { InviteDetailScreen } from '../screens/InviteDetailScreen.tsx';
import { InvitesScreen } from '../screens/InvitesScreen.tsx';
import { OwnCodeScreen } from '../screens/OwnCodeScreen.tsx';
import { ScannerScreen } from '../screens/ScannerScreen.tsx';
import { Stack } from './Stack.ts';

export type InviteParamList = {
    OwnCode: undefined;
    Scanner: undefined;
    EnterCode: undefined;
    Invites: undefined;
    InviteDetail: { code: string };
};

export const inviteScreens = (
    <Stack.Group>
        <Stack.Screen name="OwnCode" component={OwnCodeScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="Invites" component={InvitesScreen} />
        <Stack.Screen name="InviteDetail" component={InviteDetailScreen} />
    </Stack.Group>
);
