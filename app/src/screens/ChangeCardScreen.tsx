import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeCardContainer } from '../containers/relations/ChangeCardContainer.tsx';
import { RelationLoader } from '../containers/relations/RelationLoader.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ChangeCardScreen({ route, navigation }: AppScreenProps<'ChangeCard'>): ReactElement {
    const { t } = useTranslation('relations');

    useHeader(t('changeCard.title'));

    return (
        <RelationLoader relationId={route.params.relationId}>
            {(relation) => (
                <ChangeCardContainer
                    relation={relation}
                    onEditCard={(cardId) => navigation.navigate('CardEditor', { cardId })}
                    onDone={() => navigation.goBack()}
                />
            )}
        </RelationLoader>
    );
}
