import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendRequestContainer } from '../containers/requests/SendRequestContainer.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function SendRequestScreen({ route, navigation }: AppScreenProps<'SendRequest'>): ReactElement {
    const { t } = useTranslation('requests');

    useHeader(t('send.title'));

    return (
        <SendRequestContainer
            {...route.params}
            onEditCard={(cardId) => navigation.navigate('CardEditor', { cardId })}
            onOpenScanner={() => navigation.replace('Scanner')}
            onSent={(relationId) => navigation.replace('RelationDetail', { relationId })}
        />
    );
}
