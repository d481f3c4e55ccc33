import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatProblem } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useOutbox, useRelation } from '../../store/hooks.ts';
import { getRecordId } from '../../sync/outbox/outboxItem.ts';
import type { RelationView } from '../../sync/views.ts';

/** A notification can name a relation before the refresh that downloads it. */
function UncachedRelationView(): ReactElement {
    const { t } = useTranslation(['relations', 'common']);
    const { refresh } = useRuntime();
    const [hasRefreshed, setHasRefreshed] = useState(false);

    useEffect(() => {
        void refresh().then(() => setHasRefreshed(true));
    }, [refresh]);

    return hasRefreshed ? (
        <OutcomeView illustration="unavailable" title={t('missing.title')} message={t('missing.message')}>
            <Button label={t('common:actions.retry')} onPress={refresh} />
        </OutcomeView>
    ) : (
        <LoadingView />
    );
}

interface RelationLoaderProps {
    relationId: string;
    onClose: () => void;
    children: (relation: RelationView) => ReactElement;
}

/** Renders `children` with the cached relation, or says why there is none. */
export function RelationLoader({ relationId, onClose, children }: RelationLoaderProps): ReactElement {
    const { t } = useTranslation(['requests', 'common']);
    const { discardItem } = useRuntime();
    const relation = useRelation(relationId);
    const rejection = useOutbox().notices.find((notice) => getRecordId(notice) === relationId);

    if (relation) {
        return children(relation);
    }

    return (
        <ScreenFrame>
            {rejection ? (
                <OutcomeView
                    illustration="unavailable"
                    title={t('send.rejected')}
                    message={formatProblem(rejection.problem)}
                >
                    <Button label={t('common:actions.ok')} onPress={() => discardItem(rejection.id).then(onClose)} />
                </OutcomeView>
            ) : (
                <UncachedRelationView />
            )}
        </ScreenFrame>
    );
}
