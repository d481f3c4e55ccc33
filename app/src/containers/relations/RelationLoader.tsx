import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { LoadingView } from '../../components/molecules/LoadingView.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useRelation } from '../../store/hooks.ts';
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
    children: (relation: RelationView) => ReactElement;
}

/** Renders `children` with the cached relation, or says that there is none. */
export function RelationLoader({ relationId, children }: RelationLoaderProps): ReactElement {
    const relation = useRelation(relationId);

    if (relation) {
        return children(relation);
    }

    return (
        <ScreenFrame>
            <UncachedRelationView />
        </ScreenFrame>
    );
}
