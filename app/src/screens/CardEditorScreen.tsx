import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardEditorContainer } from '../containers/cards/CardEditorContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function CardEditorScreen({ route, navigation }: AppScreenProps<'CardEditor'>): ReactElement {
    const { t } = useTranslation('cards');
    const callbacks = useEditorCallbacks();
    const target = route.params ?? {};

    useHeader(target.cardId ? t('editor.editTitle') : t('newCard'));

    return (
        <CardEditorContainer
            target={target}
            onAddField={() => navigation.navigate('FieldEditor', { hidesCards: true })}
            {...callbacks}
        />
    );
}
