import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskForRatingsContainer } from '../containers/trust/AskForRatingsContainer.tsx';
import { useDiscardGuard } from '../navigation/useDiscardGuard.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function AskForRatingsScreen(): ReactElement {
    const { t } = useTranslation('trust');
    const { setHasUnsavedChanges } = useDiscardGuard();

    useHeader(t('ask.title'));

    return <AskForRatingsContainer onDirtyChange={setHasUnsavedChanges} />;
}
