import { getLanguage, i18n } from '../locales/i18n.ts';
import type { PermissionState } from '../services/permission.ts';
import type { Push } from '../services/push/push.ts';
import { coalesceCalls } from '../sync/concurrency.ts';
import type { MemberSync } from '../sync/memberSync.ts';
import { createLogger } from './logger.ts';

const log = createLogger('push');

export interface PushRegistration {
    /** Sends the push token unless the session has it already. Never rejects, because the app works without push. */
    registerPushToken: () => Promise<void>;
    /** Shows the system's permission prompt. Call it only after saying why. */
    enablePush: () => Promise<PermissionState>;
}

export function createPushRegistration(push: Push, getMemberSync: () => MemberSync | null): PushRegistration {
    const registeredBodies = new WeakMap<MemberSync, string>();

    // Background messages need no permission, so contacts stay current for a member who refuses notifications.
    async function sendToken(memberSync: MemberSync): Promise<void> {
        const body = { token: await push.getToken(), language: getLanguage() };

        if (body.token !== null && registeredBodies.get(memberSync) !== JSON.stringify(body)) {
            await memberSync.callApi('putPushToken', { body });
            registeredBodies.set(memberSync, JSON.stringify(body));
        }
    }

    const registerPushToken = coalesceCalls(async () => {
        const memberSync = getMemberSync();

        if (memberSync) {
            await sendToken(memberSync).catch((error: unknown) => log('The registration failed: %s', String(error)));
        }
    });

    return {
        registerPushToken,
        async enablePush() {
            await push.createChannel(i18n.t('sync:pushChannelName'));
            const permission = await push.requestPermission();
            void registerPushToken();

            return permission;
        },
    };
}
