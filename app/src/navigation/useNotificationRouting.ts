import { useEffect } from 'react';
import { useServices } from '../services/servicesContext.ts';
import { getNotificationDestination, type RoutingOptions } from './destinations.ts';

/** Opens the request or relation of a tapped notification. */
export function useNotificationRouting({ areTabsOpen, openDestination }: RoutingOptions): void {
    const { push } = useServices();

    useEffect(() => {
        if (!areTabsOpen) {
            return;
        }

        return push.subscribeToTaps((data) => {
            const destination = getNotificationDestination(data);

            if (destination) {
                openDestination(destination);
            }
        });
    }, [areTabsOpen, openDestination, push]);
}
