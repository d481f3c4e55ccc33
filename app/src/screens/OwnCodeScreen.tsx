import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnCodeContainer } from '../containers/invites/OwnCodeContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function OwnCodeScreen({ navigation }: AppScreenProps<'OwnCode'>): ReactElement {
    const { t } = useTranslation('invites');
    const isFocused = useIsFocused();

    useHeader(t('ownCode.title'));

    return (
        <OwnCodeContainer
            isFocused={isFocused}
            onOpenScanner={() => navigation.replace('Scanner')}
            onOpenRelation={(relationId) => navigation.navigate('RelationDetail', { relationId })}
        />
    );
}
