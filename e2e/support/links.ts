import { TEST_LOGINS, type TestIdentity } from '@ambocard/dev/server/testLogins.ts';
import { signInToApi } from './api.ts';

export async function createInviteUrl(owner: TestIdentity): Promise<string> {
    const callApi = await signInToApi(owner);
    const invite = await callApi('createInvite', { body: { kind: 'link' } });

    return invite.url;
}

/** Returns a link to the summary of Maja, whom the seed has given ratings. */
export async function createTrustSummaryUrl(): Promise<string> {
    const callApi = await signInToApi(TEST_LOGINS.maja.identity);
    const body = { durationHours: 24, recipientLabel: 'Blue city bike' } as const;
    const trustShare = await callApi('createTrustShare', { body });

    return trustShare.url;
}
