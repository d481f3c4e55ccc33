import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrustViewerContainer } from '../containers/trust/TrustViewerContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useDiscardGuard } from '../navigation/useDiscardGuard.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function TrustViewerScreen({ route, navigation }: AppScreenProps<'TrustViewer'>): ReactElement {
    const { t } = useTranslation('trust');
    const { setHasUnsavedChanges } = useDiscardGuard();
    const code = route.params?.code;

    useHeader(t(code === undefined ? 'viewer.entryTitle' : 'viewer.title'));

    return (
        <TrustViewerContainer
            code={code}
            onCodeChange={(newCode) => navigation.setParams({ code: newCode })}
            onDirtyChange={setHasUnsavedChanges}
        />
    );
}
