import { NEARBY } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import type { LocationPermission } from '../../services/location/location.ts';
import { useServices } from '../../services/servicesContext.ts';

type UnavailableReason = 'offline' | 'denied' | 'blocked' | 'approximate';

/** Returns why the member cannot use the list, or null when they can. */
export function getUnavailableReason(
    isOnline: boolean,
    permission: LocationPermission | null
): UnavailableReason | null {
    if (!isOnline) {
        return 'offline';
    }

    return permission === 'granted' || permission === 'undetermined' ? null : permission;
}

interface UnavailableBannerProps {
    reason: UnavailableReason;
    onRequestPermission: () => Promise<unknown>;
}

export function UnavailableBanner({ reason, onRequestPermission }: UnavailableBannerProps): ReactElement {
    const { t } = useTranslation(['nearby', 'common']);
    const { links } = useServices();

    if (reason === 'offline') {
        return <Banner tone="warning" icon="offline" title={t('offline.title')} message={t('offline.message')} />;
    }

    const textKey = reason === 'approximate' ? 'approximate' : 'denied';
    const action =
        reason === 'denied'
            ? { label: t('denied.action'), onPress: onRequestPermission }
            : { label: t('common:actions.openSettings'), onPress: links.openSettings };

    return (
        <Banner
            tone="warning"
            icon="location"
            title={t(`${textKey}.title`)}
            message={t(`${textKey}.message`, { meters: NEARBY.radiusMeters })}
            action={action}
        />
    );
}
