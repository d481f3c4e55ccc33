import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../components/molecules/ActionSheet.tsx';
import { RelationsContainer } from '../containers/relations/RelationsContainer.tsx';
import type { TabScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';

export function RelationsScreen({ navigation }: TabScreenProps<'Relations'>): ReactElement {
    const { t } = useTranslation(['relations', 'common']);
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const openOwnCode = (): void => navigation.navigate('OwnCode');

    useHeader(t('common:tabs.relations'), {
        icon: 'userAdd',
        label: t('add.title'),
        onPress: () => setIsMenuVisible(true),
    });

    return (
        <>
            <RelationsContainer
                onOpenRelation={(relationId) => navigation.navigate('RelationDetail', { relationId })}
                onOpenPastRelations={() => navigation.navigate('PastRelations')}
                onOpenContactLinks={() => navigation.navigate('ContactLinks')}
                onOpenPendingChanges={() => navigation.navigate('PendingChanges')}
                onOpenOwnCode={openOwnCode}
                onOpenNearby={() => navigation.navigate('Nearby')}
            />
            <ActionSheet
                visible={isMenuVisible}
                title={t('add.title')}
                actions={[
                    { icon: 'scan', label: t('add.scan'), onPress: () => navigation.navigate('Scanner') },
                    { icon: 'qrCode', label: t('add.showCode'), onPress: openOwnCode },
                    { icon: 'link', label: t('add.invite'), onPress: () => navigation.navigate('Invites') },
                    { icon: 'keyboard', label: t('add.enterCode'), onPress: () => navigation.navigate('EnterCode') },
                ]}
                onDismiss={() => setIsMenuVisible(false)}
            />
        </>
    );
}
