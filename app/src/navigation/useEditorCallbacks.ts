import { useNavigation } from '@react-navigation/native';
import type { EditorCallbacks } from '../containers/forms/editorCallbacks.ts';
import { useDiscardGuard } from './useDiscardGuard.ts';

/** Returns the callbacks of a form screen that asks before discarding changes, and closes after a save. */
export function useEditorCallbacks(): EditorCallbacks {
    const navigation = useNavigation();
    const { setHasUnsavedChanges, allowLeaving } = useDiscardGuard();

    return {
        onDirtyChange: setHasUnsavedChanges,
        onDone() {
            allowLeaving();
            navigation.goBack();
        },
    };
}
