import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldEditorContainer } from '../containers/profile/FieldEditorContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function FieldEditorScreen({ route }: AppScreenProps<'FieldEditor'>): ReactElement {
    const { t } = useTranslation('profile');
    const callbacks = useEditorCallbacks();
    const target = route.params ?? {};

    useHeader(target.fieldId ? t('editor.editTitle') : t('addField'));

    return <FieldEditorContainer target={target} {...callbacks} />;
}
