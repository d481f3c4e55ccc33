import { CODE_FORMATS, parseCode, pushDataSchema } from '@ambocard/core';
import type { AppParamList } from './types.ts';

/** A screen with its parameters. */
export type Destination = {
    [Name in keyof AppParamList]: { name: Name; params: AppParamList[Name] };
}[keyof AppParamList];

export interface RoutingOptions {
    isReady: boolean;
    /** False while signed out and during profile setup. */
    areTabsOpen: boolean;
    openDestination: (destination: Destination) => void;
}

/** Captures the path and the query. In an `ambocard://` link, the host is the first path segment. */
const LINK_PATTERN = /^(?:https?:\/\/[^/?#]+|ambocard:)\/+([^?#]*)(?:\?([^#]*))?/i;

/** Returns null for a link that names no screen, such as the result of an eID verification. */
export function getLinkDestination(url: string): Destination | null {
    const [, path = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
    const [firstSegment = '', code = ''] = path.split('/');

    // A malformed code still opens its screen, which says that the code does not work.
    switch (firstSegment.toLowerCase()) {
        case CODE_FORMATS.invite.pathSegment:
            return code
                ? { name: 'SendRequest', params: { target: { inviteCode: parseCode('invite', code) ?? code } } }
                : null;
        case CODE_FORMATS.trust.pathSegment:
            return { name: 'TrustViewer', params: code ? { code: parseCode('trust', code) ?? code } : undefined };
        case 'rating-request':
            return {
                name: 'ShareTrustSummary',
                params: { recipientLabel: new URLSearchParams(query).get('label') ?? undefined },
            };
        default:
            return null;
    }
}

export function getNotificationDestination(data: unknown): Destination | null {
    const pushData = pushDataSchema.safeParse(data).data;

    if (!pushData || pushData.kind === 'refresh') {
        return null;
    }

    return { name: 'RelationDetail', params: { relationId: pushData.relationId } };
}
