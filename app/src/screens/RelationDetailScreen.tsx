import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModerationSheet } from '../containers/moderation/ModerationSheet.tsx';
import { ActiveRelationContainer } from '../containers/relations/ActiveRelationContainer.tsx';
import { ClosedRelationContainer } from '../containers/relations/ClosedRelationContainer.tsx';
import { RelationLoader } from '../containers/relations/RelationLoader.tsx';
import { ReceivedRequestContainer } from '../containers/requests/ReceivedRequestContainer.tsx';
import { RejectedRequestContainer } from '../containers/requests/RejectedRequestContainer.tsx';
import { SentRequestContainer } from '../containers/requests/SentRequestContainer.tsx';
import { useRequestRejection } from '../containers/requests/useRequestRejection.ts';
import type { AppScreenProps } from '../navigation/types.ts';
import { useHeader } from '../navigation/useHeader.tsx';
import { isAwaitingAnswer, isCounterpartUnknown } from '../selectors/requests.ts';
import { useRelation } from '../store/hooks.ts';
import type { RelationView } from '../sync/views.ts';

/** One screen follows a relation through every status, because the other member can change it at any time. */
export function RelationDetailScreen({ route, navigation }: AppScreenProps<'RelationDetail'>): ReactElement {
    const { t } = useTranslation(['relations', 'requests', 'common']);
    const { relationId } = route.params;
    const cachedRelation = useRelation(relationId);
    const rejection = useRequestRejection(relationId);
    const hasMenu = cachedRelation !== undefined && !isCounterpartUnknown(cachedRelation);
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const sharedActions = {
        onRate: () => navigation.navigate('Rate', { relationId }),
        onEditNote: () => navigation.navigate('RelationNote', { relationId }),
    };

    useHeader(
        rejection || cachedRelation?.status === 'pending' ? t('requests:title') : t('detail.title'),
        hasMenu
            ? { icon: 'more', label: t('common:actions.moreOptions'), onPress: () => setIsMenuVisible(true) }
            : undefined
    );

    function renderContainer(relation: RelationView): ReactElement {
        switch (relation.status) {
            case 'pending':
                // The key resets the member's choices when the terms that they were made for change.
                return isAwaitingAnswer(relation) ? (
                    <ReceivedRequestContainer
                        key={relation.termsVersion}
                        request={relation}
                        onEditCard={(cardId) => navigation.navigate('CardEditor', { cardId })}
                    />
                ) : (
                    <SentRequestContainer request={relation} onDiscarded={() => navigation.goBack()} />
                );
            case 'active':
                return (
                    <ActiveRelationContainer
                        {...sharedActions}
                        relation={relation}
                        onChangeCard={() => navigation.navigate('ChangeCard', { relationId })}
                        onOpenContactLinks={() => navigation.navigate('ContactLinks')}
                    />
                );
            default:
                return (
                    <ClosedRelationContainer
                        {...sharedActions}
                        relation={relation}
                        onRequestAgain={(preview) =>
                            navigation.replace('SendRequest', { target: { relationId }, preview })
                        }
                    />
                );
        }
    }

    if (rejection) {
        return (
            <RejectedRequestContainer
                rejection={rejection}
                onOpenRelation={(existingId) => navigation.replace('RelationDetail', { relationId: existingId })}
                onRetry={(recipient) => navigation.replace('SendRequest', recipient)}
                onClose={() => navigation.goBack()}
            />
        );
    }

    return (
        <RelationLoader relationId={relationId}>
            {(relation) => (
                <>
                    {renderContainer(relation)}
                    <ModerationSheet
                        relation={relation}
                        visible={isMenuVisible}
                        onReport={() => navigation.navigate('Report', { relationId })}
                        onDismiss={() => setIsMenuVisible(false)}
                    />
                </>
            )}
        </RelationLoader>
    );
}
