import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CriteriaContainer } from '../containers/criteria/CriteriaContainer.tsx';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function CriteriaScreen(): ReactElement {
    const { t } = useTranslation('criteria');
    const callbacks = useEditorCallbacks();

    useHeader(t('title'));

    return <CriteriaContainer {...callbacks} />;
}
