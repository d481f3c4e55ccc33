import type { RequestRecipient } from '../containers/requests/SendRequestForm.tsx';
import { ChangeCardScreen } from '../screens/ChangeCardScreen.tsx';
import { PastRelationsScreen } from '../screens/PastRelationsScreen.tsx';
import { RelationDetailScreen } from '../screens/RelationDetailScreen.tsx';
import { RelationNoteScreen } from '../screens/RelationNoteScreen.tsx';
import { ReportScreen } from '../screens/ReportScreen.tsx';
import { SendRequestScreen } from '../screens/SendRequestScreen.tsx';
import { Stack } from './Stack.ts';

export type RelationParamList = {
    RelationDetail: { relationId: string };
    ChangeCard: { relationId: string };
    RelationNote: { relationId: string };
    Report: { relationId: string };
    PastRelations: undefined;
    SendRequest: RequestRecipient;
};

export const relationScreens = (
    <Stack.Group>
        <Stack.Screen
            name="RelationDetail"
            component={RelationDetailScreen}
            getId={({ params }) => params.relationId}
        />
        <Stack.Screen name="ChangeCard" component={ChangeCardScreen} />
        <Stack.Screen name="RelationNote" component={RelationNoteScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="PastRelations" component={PastRelationsScreen} />
        <Stack.Screen
            name="SendRequest"
            component={SendRequestScreen}
            getId={({ params }) => JSON.stringify(params.target)}
        />
    </Stack.Group>
);
