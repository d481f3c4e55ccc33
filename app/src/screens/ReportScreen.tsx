import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportContainer } from '../containers/moderation/ReportContainer.tsx';
import { RelationLoader } from '../containers/relations/RelationLoader.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useEditorCallbacks } from '../navigation/useEditorCallbacks.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ReportScreen({ route }: AppScreenProps<'Report'>): ReactElement {
    const { t } = useTranslation('moderation');
    const callbacks = useEditorCallbacks();

    useHeader(t('report.title'));

    return (
        <RelationLoader relationId={route.params.relationId}>
            {(relation) => <ReportContainer {...callbacks} relation={relation} />}
        </RelationLoader>
    );
}
