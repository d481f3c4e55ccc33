import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/atoms/Spinner.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { formatError } from '../../formatting/errors.ts';
import type { NearbyState } from '../../store/nearbyStore.ts';
import type { NearbyMembersQuery } from './useNearbyMembers.ts';

interface MemberListStatusProps extends Pick<NearbyState, 'visibleUntil' | 'positionStatus'> {
    query: NearbyMembersQuery;
}

/** Says why the list has no rows. */
export function MemberListStatus({ visibleUntil, positionStatus, query }: MemberListStatusProps): ReactElement {
    const { t } = useTranslation(['nearby', 'common']);

    if (visibleUntil === null) {
        return <InfoBox icon="nearby">{t('list.hidden')}</InfoBox>;
    }

    if (positionStatus === 'noFix' || positionStatus === 'sendFailed') {
        return (
            <Banner
                tone="warning"
                icon="location"
                title={t(`${positionStatus}.title`)}
                message={t(`${positionStatus}.message`)}
            />
        );
    }

    if (positionStatus === 'stored' && query.error !== null) {
        const action = { label: t('common:actions.retry'), onPress: query.reload };

        return <Banner tone="error" title={t('list.errorTitle')} message={formatError(query.error)} action={action} />;
    }

    if (positionStatus === 'locating' || query.data === undefined) {
        return <Spinner label={t('list.searching')} />;
    }

    return (
        <OutcomeView compact illustration="location" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    );
}
