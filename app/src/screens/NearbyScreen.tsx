import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NearbyContainer } from '../containers/nearby/NearbyContainer.tsx';
import type { TabScreenProps } from '../navigation/types.ts';

export function NearbyScreen({ navigation }: TabScreenProps<'Nearby'>): ReactElement {
    const isFocused = useIsFocused();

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
