import type { ReactElement } from 'react';
import { CardsContainer } from '../containers/cards/CardsContainer.tsx';
import type { TabScreenProps } from '../navigation/types.ts';

export function CardsScreen({ navigation }: TabScreenProps<'Cards'>): ReactElement {
    return (
        <CardsContainer
            onOpenCardEditor={(target) => navigation.navigate('CardEditor', target)}
            onOpenFieldEditor={(target) => navigation.navigate('FieldEditor', target)}
            onOpenPendingChanges={() => navigation.navigate('PendingChanges')}
        />
    );
}
