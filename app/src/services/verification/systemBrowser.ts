import { RESULT_LINK_URL } from '@ambocard/core';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { EidBrowser } from './eidBrowser.ts';
import { parseResultLink } from './resultLink.ts';

/** For an eID that refuses WebViews. The browser itself switches to the eID's app. */
export function createSystemBrowser(): EidBrowser {
    return {
        async open({ startUrl }) {
            // An ephemeral session leaves no single sign-on cookie for the next person who uses the phone.
            const result = await openAuthSessionAsync(startUrl, RESULT_LINK_URL, { preferEphemeralSession: true });

            if (result.type !== 'success') {
                return { status: 'failed', failure: 'cancelled' };
            }

            const resultLink = parseResultLink(result.url);

            return resultLink ? { status: 'redirected', resultLink } : { status: 'pending' };
        },
        close() {
            // Android cannot close a custom tab, and dismissAuthSession throws there.
            if (Platform.OS === 'ios') {
                dismissAuthSession();
            }
        },
    };
}
