import type { ReactElement } from 'react';
import { WelcomeContainer } from '../containers/welcome/WelcomeContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';

export function WelcomeScreen({ navigation }: AppScreenProps<'Welcome'>): ReactElement {
    return <WelcomeContainer onCheckTrustCode={() => navigation.navigate('TrustViewer')} />;
}
