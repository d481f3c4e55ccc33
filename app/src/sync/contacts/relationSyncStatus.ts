import type { Relation } from '@ambocard/core';
import type { ContactSyncState } from '../../store/contactSyncStore.ts';
import type { ContactLink } from './contactLink.ts';
import { createSyncTargets } from './syncTargets.ts';

export type RelationSyncStatus =
    | ContactLink['status']
    | 'undetermined'
    | 'denied'
    | 'blocked'
    | 'globallyDisabled'
    | 'disabled'
    | 'empty'
    | 'failed';

/** Returns why an active relation is, or is not, in the phone's contacts. */
export function getRelationSyncStatus(state: ContactSyncState, relation: Relation): RelationSyncStatus {
    const { permission, isEnabled, links, hasFailed } = state;

    if (!isEnabled) {
        return 'globallyDisabled';
    }

    if (permission === 'undetermined' || permission === 'denied' || permission === 'blocked') {
        return permission;
    }

    const [target] = createSyncTargets([relation], isEnabled).values();
    const link = target && links.get(target.contactKey);

    if (!relation.contactSyncEnabled) {
        return link?.status === 'deleted' ? 'deleted' : 'disabled';
    }

    if (!link && !target?.entries.length) {
        return 'empty';
    }

    if (link && link.targetVersion === target.version) {
        return link.status;
    }

    return hasFailed ? 'failed' : 'pending';
}
