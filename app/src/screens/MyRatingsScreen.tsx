import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyRatingsContainer } from '../containers/ratings/MyRatingsContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function MyRatingsScreen({ navigation }: AppScreenProps<'MyRatings'>): ReactElement {
    const { t } = useTranslation('ratings');

    useHeader(t('own.title'));

    return <MyRatingsContainer onShareTrustSummary={() => navigation.navigate('ShareTrustSummary')} />;
}
