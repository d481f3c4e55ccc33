import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeCardContainer } from '../containers/relations/ChangeCardContainer.tsx';
import { RelationLoader } from '../containers/relations/RelationLoader.tsx';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function ChangeCardScreen({ route, navigation }: AppScreenProps<'ChangeCard'>): ReactElement {
    const { t } = useTranslation('relations');
    const closeScreen = (): void => navigation.goBack();

    useHeader(t('changeCard.title'));

    return (
        <RelationLoader relationId={route.params.relationId} onClose={closeScreen}>
            {(relation) => (
                <ChangeCardContainer
                    relation={relation}
                    onEditCard={(cardId) => navigation.navigate('CardEditor', { cardId })}
                    onDone={closeScreen}
                />
            )}
        </RelationLoader>
    );
}
