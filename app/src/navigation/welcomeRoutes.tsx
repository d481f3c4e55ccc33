import { WelcomeScreen } from '../screens/WelcomeScreen.tsx';
import { Stack } from './Stack.ts';

export type WelcomeParamList = {
    Welcome: undefined;
};

export const welcomeScreens = (
    <Stack.Group>
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
    </Stack.Group>
);
