import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RateContainer } from '../containers/ratings/RateContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function RateScreen({ route }: AppScreenProps<'Rate'>): ReactElement {
    const { t } = useTranslation('ratings');
    const editorCallbacks = useEditorCallbacks();

    useHeader(t('form.title'));

    return <RateContainer relationId={route.params.relationId} {...editorCallbacks} />;
}
