import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RelationNoteContainer } from '../containers/relations/RelationNoteContainer.tsx';
import { RelationLoader } from '../containers/relations/RelationLoader.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function RelationNoteScreen({ route }: AppScreenProps<'RelationNote'>): ReactElement {
    const { t } = useTranslation('relations');
    const callbacks = useEditorCallbacks();

    useHeader(t('note.title'));

    return (
        <RelationLoader relationId={route.params.relationId}>
            {(relation) => <RelationNoteContainer {...callbacks} relation={relation} />}
        </RelationLoader>
    );
}
