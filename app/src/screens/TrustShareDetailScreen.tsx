import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TrustShareDetailContainer } from '../containers/trust/TrustShareDetailContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function TrustShareDetailScreen({ route, navigation }: AppScreenProps<'TrustShareDetail'>): ReactElement {
    const { t } = useTranslation('trust');

    useHeader(t('detail.title'));

    return <TrustShareDetailContainer trustShareId={route.params.trustShareId} onClose={() => navigation.goBack()} />;
}
