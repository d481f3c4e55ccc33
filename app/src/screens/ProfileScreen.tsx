import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileContainer } from '../containers/profile/ProfileContainer.tsx';
import type { TabScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
    const { t } = useTranslation(['profile', 'common']);

    useHeader(t('common:tabs.profile'), {
        icon: 'settings',
        label: t('links.account'),
        onPress: () => navigation.navigate('Account'),
    });

    return (
        <ProfileContainer
            onOpenFieldEditor={(target) => navigation.navigate('FieldEditor', target)}
            onOpenCriteria={() => navigation.navigate('Criteria')}
            onOpenRatings={() => navigation.navigate('MyRatings')}
            onShareTrustSummary={() => navigation.navigate('ShareTrustSummary')}
            onAskForRatings={() => navigation.navigate('AskForRatings')}
            onCheckTrustCode={() => navigation.navigate('TrustViewer')}
            onOpenPendingChanges={() => navigation.navigate('PendingChanges')}
        />
    );
}
