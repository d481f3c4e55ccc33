import type { Language, PushData } from '@ambocard/core';
import type { ExpoPushMessage } from 'expo-server-sdk';

/** The channel that the app creates on Android. */
const ANDROID_CHANNEL_ID = 'default';

type VisibleKind = Exclude<PushData['kind'], 'refresh'>;

/** The texts name nobody, because they pass through other companies' servers and show on a locked screen. */
const NOTICES: Record<Language, Record<VisibleKind, { title: string; body: string }>> = {
    en: {
        request: { title: 'A request is waiting', body: 'Someone wants to swap cards with you.' },
        acceptance: { title: 'Cards swapped', body: 'Your request was accepted.' },
    },
    sv: {
        request: { title: 'En förfrågan väntar', body: 'Någon vill byta kort med dig.' },
        acceptance: { title: 'Ni har bytt kort', body: 'Din förfrågan har godkänts.' },
    },
};

export function createPushMessage(token: string, language: Language, data: PushData): ExpoPushMessage {
    if (data.kind === 'refresh') {
        return { to: token, data, contentAvailable: true };
    }

    const notice = NOTICES[language][data.kind];

    return { to: token, data, ...notice, sound: 'default', priority: 'high', channelId: ANDROID_CHANNEL_ID };
}
