import { NavigationContainer, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { useColorScheme } from 'react-native';
import { NearbyProvider } from '../providers/NearbyProvider.tsx';
import { useProfile, useSession } from '../store/hooks.ts';
import { darkNavigationTheme, lightNavigationTheme } from '../theme/navigationTheme.ts';
import { accountScreens } from './accountRoutes.tsx';
import type { Destination } from './destinations.ts';
import { headerOptions } from './headerOptions.ts';
import { inviteScreens } from './inviteRoutes.tsx';
import { MainTabs } from './MainTabs.tsx';
import { profileScreens } from './profileRoutes.tsx';
import { relationScreens } from './relationRoutes.tsx';
import { Stack } from './Stack.ts';
import { syncScreens } from './syncRoutes.tsx';
import { publicTrustScreens, trustScreens } from './trustRoutes.tsx';
import { useLinkRouting } from './useLinkRouting.ts';
import { useNotificationRouting } from './useNotificationRouting.ts';
import { welcomeScreens } from './welcomeRoutes.tsx';

// Each screen sets its own title. Without a default, the route name would show until it has.
const stackOptions: NativeStackNavigationOptions = {
    ...headerOptions,
    title: '',
    headerBackButtonDisplayMode: 'minimal',
};

function SignedOutStack(): ReactElement {
    return (
        <Stack.Navigator screenOptions={stackOptions}>
            {welcomeScreens}
            {publicTrustScreens}
        </Stack.Navigator>
    );
}

function SignedInStack(): ReactElement {
    const { isNewSignIn } = useSession();
    const { fields } = useProfile();
    const needsSetup = isNewSignIn && fields.every((field) => field.category === 'age');

    return (
        <NearbyProvider>
            <Stack.Navigator screenOptions={stackOptions} initialRouteName={needsSetup ? 'ProfileSetup' : 'Tabs'}>
                <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
                {profileScreens}
                {relationScreens}
                {inviteScreens}
                {trustScreens}
                {publicTrustScreens}
                {accountScreens}
                {syncScreens}
            </Stack.Navigator>
        </NearbyProvider>
    );
}

export function AppNavigator(): ReactElement {
    const { status } = useSession();
    const theme = useColorScheme() === 'dark' ? darkNavigationTheme : lightNavigationTheme;
    const navigationRef = useNavigationContainerRef();
    const [rootRouteName, setRootRouteName] = useState<string>();

    const openDestination = useCallback(
        ({ name, params }: Destination) => navigationRef.dispatch(StackActions.push(name, params)),
        [navigationRef]
    );

    function updateRootRouteName(): void {
        setRootRouteName(navigationRef.getRootState()?.routes[0]?.name);
    }

    const routingOptions = {
        isReady: rootRouteName !== undefined,
        areTabsOpen: status === 'signedIn' && rootRouteName === 'Tabs',
        openDestination,
    };

    useLinkRouting(routingOptions);
    useNotificationRouting(routingOptions);

    // The key discards the navigation history when the session starts or ends.
    return (
        <NavigationContainer
            key={status}
            ref={navigationRef}
            theme={theme}
            onReady={updateRootRouteName}
            onStateChange={updateRootRouteName}
        >
            {status === 'signedIn' ? <SignedInStack /> : <SignedOutStack />}
        </NavigationContainer>
    );
}
