import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSetupContainer } from '../containers/profile/ProfileSetupContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ProfileSetupScreen({ navigation }: AppScreenProps<'ProfileSetup'>): ReactElement {
    const { t } = useTranslation('profile');

    useHeader(t('setup.title'));

    return (
        <ProfileSetupContainer
            onOpenFieldEditor={(target) => navigation.navigate('FieldEditor', target)}
            onContinue={() => navigation.replace('Tabs')}
        />
    );
}
