import { AskForRatingsScreen } from '../screens/AskForRatingsScreen.tsx';
import { MyRatingsScreen } from '../screens/MyRatingsScreen.tsx';
import { RateScreen } from '../screens/RateScreen.tsx';
import { ShareTrustSummaryScreen } from '../screens/ShareTrustSummaryScreen.tsx';
import { TrustShareDetailScreen } from '../screens/TrustShareDetailScreen.tsx';
import { TrustViewerScreen } from '../screens/TrustViewerScreen.tsx';
import { Stack } from './Stack.ts';

export type TrustParamList = {
    Rate: { relationId: string };
    MyRatings: undefined;
    ShareTrustSummary: { recipientLabel?: string } | undefined;
    TrustShareDetail: { trustShareId: string };
    AskForRatings: undefined;
    TrustViewer: { code?: string } | undefined;
};

export const trustScreens = (
    <Stack.Group>
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="MyRatings" component={MyRatingsScreen} />
        <Stack.Screen name="ShareTrustSummary" component={ShareTrustSummaryScreen} />
        <Stack.Screen name="TrustShareDetail" component={TrustShareDetailScreen} />
        <Stack.Screen name="AskForRatings" component={AskForRatingsScreen} />
    </Stack.Group>
);

/** Available with and without a session. */
export const publicTrustScreens = <Stack.Screen name="TrustViewer" component={TrustViewerScreen} />;
