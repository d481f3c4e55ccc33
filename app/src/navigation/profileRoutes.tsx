import type { CardEditorTarget } from '../containers/cards/useCardForm.ts';
import type { FieldEditorTarget } from '../containers/profile/useFieldForm.ts';
import { CardEditorScreen } from '../screens/CardEditorScreen.tsx';
import { CriteriaScreen } from '../screens/CriteriaScreen.tsx';
import { FieldEditorScreen } from '../screens/FieldEditorScreen.tsx';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen.tsx';
import { Stack } from './Stack.ts';

export type ProfileParamList = {
    ProfileSetup: undefined;
    FieldEditor: FieldEditorTarget | undefined;
    CardEditor: CardEditorTarget | undefined;
    Criteria: undefined;
};

export const profileScreens = (
    <Stack.Group>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
        <Stack.Screen name="CardEditor" component={CardEditorScreen} />
        <Stack.Screen name="Criteria" component={CriteriaScreen} />
    </Stack.Group>
);
