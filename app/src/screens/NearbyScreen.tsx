import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyContainer } from '../containers/nearby/NearbyContainer.tsx';
import type { TabScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function NearbyScreen({ navigation }: TabScreenProps<'Nearby'>): ReactElement {
    const { t } = useTranslation(['nearby', 'invites']);
    const isFocused = useIsFocused();

    useHeader(t('title'), {
        icon: 'keyboard',
        label: t('invites:enterCode.title'),
        onPress: () => navigation.navigate('EnterCode'),
    });

    return (
        <NearbyContainer
            isFocused={isFocused}
            onOpenScanner={() => navigation.navigate('Scanner')}
            onOpenInvites={() => navigation.navigate('Invites')}
            onSelectMember={({ nearbyHandle, ...preview }) =>
                navigation.navigate('SendRequest', { target: { nearbyHandle }, preview })
            }
        />
    );
}
