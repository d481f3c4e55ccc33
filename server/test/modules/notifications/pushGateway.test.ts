import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { RECEIPT_DELAY_MINUTES } from '../../../src/modules/notifications/push/deliveryService.ts';
import { createExpoPushGateway } from '../../../src/modules/notifications/push/pushGateway.ts';
import { createJobRunner, registerPushToken } from '../../support/jobs.ts';
import { setUpTestApi } from '../../support/testApi.ts';

// expo-server-sdk reads EXPO_BASE_URL when it is imported, so the double starts before the imports above.
const pushService = await vi.hoisted(async () => {
    const { startPushServiceDouble } = await import('../../support/pushServiceDouble.ts');
    const service = await startPushServiceDouble();
    process.env.EXPO_BASE_URL = service.url;

    return service;
});

const logLines = [];
const api = setUpTestApi(() => ({
    http: { log: { level: 'error', stream: { write: (line) => logLines.push(line) } }, trustProxy: false },
}));
const pushGateway = createExpoPushGateway('test-access-token');
const jobs = createJobRunner(api, pushGateway);

beforeAll(() => {
    const realFetch = globalThis.fetch;

    // If the SDK ever ignores EXPO_BASE_URL, the test fails here instead of contacting Expo.
    vi.stubGlobal('fetch', (url, options) => {
        expect(new URL(url).origin).toBe(pushService.url);

        return realFetch(url, options);
    });
});

afterAll(() => pushService.close());

function countMessages(token) {
    return pushService.sendRequests.flatMap((request) => request.messages).filter(({ to }) => to === token).length;
}

async function createPhone(person) {
    const member = await api.createMember(person);

    return { member, token: await registerPushToken(member) };
}

async function sendRequestNotice(recipient) {
    await api.createPendingRelation({ recipient });
    await jobs.runDueJobs();
}

async function checkReceiptsAfter(duration = { minutes: RECEIPT_DELAY_MINUTES }) {
    await api.shiftTime(duration);
    await jobs.runScheduledTask('checkPushReceipts');
}

function listStoredTokens(token) {
    return api.queryAsOwner('select id from push_token where token = $1', [token]);
}

describe('sending', () => {
    test('authenticates with the access token', async () => {
        await sendRequestNotice((await createPhone()).member);

        expect(pushService.sendRequests.at(-1).headers.authorization).toBe('Bearer test-access-token');
    });

    test('puts at most 100 messages in a request', async () => {
        const member = await api.createMember();
        await api.queryAsOwner(
            `with new_session as (
                insert into session (member_id, token_hash, device_name)
                select $1, uuid_send(gen_random_uuid()), '' from generate_series(1, 250) returning id
            )
            insert into push_token (session_id, token, language, is_refresh_pending)
            select id, format('ExpoPushToken[%s]', id), 'en', true from new_session`,
            [member.id]
        );

        await jobs.runScheduledTask('enqueueDueRefreshes');

        const messageCounts = pushService.sendRequests.slice(-3).map((request) => request.messages.length);
        expect(messageCounts.sort((first, second) => first - second)).toEqual([50, 100, 100]);
    });

    test.each([429, 503])('is retried after HTTP status %i', async (status) => {
        const { member, token } = await createPhone();
        pushService.nextFailureStatuses.push(status);

        await sendRequestNotice(member);
        await jobs.retryFailedJobs();

        expect(countMessages(token)).toBe(1);
    });

    test('fails with the status of a refused request, without its tokens', async () => {
        pushService.nextFailureStatuses.push(400);

        await expect(pushGateway.sendMessages([{ to: 'ExpoPushToken[secret]' }])).rejects.toThrow(
            new Error('The push service request failed: type=Error statusCode=400 code=REQUEST_FAILED')
        );
    });
});

describe('a ticket', () => {
    test('with MessageRateExceeded repeats only that message of the batch', async () => {
        const throttledPhone = await createPhone();
        const otherPhone = await createPhone(throttledPhone.member.person);
        pushService.nextTicketErrors.set(throttledPhone.token, 'MessageRateExceeded');

        await sendRequestNotice(throttledPhone.member);
        await jobs.retryFailedJobs();

        expect([countMessages(throttledPhone.token), countMessages(otherPhone.token)]).toEqual([2, 1]);
    });

    test('with DeviceNotRegistered deletes the token', async () => {
        const { member, token } = await createPhone();
        pushService.nextTicketErrors.set(token, 'DeviceNotRegistered');

        await sendRequestNotice(member);

        expect(await listStoredTokens(token)).toEqual([]);
    });

    test('with InvalidCredentials is logged for the operator, without the token', async () => {
        const { member, token } = await createPhone();
        pushService.nextTicketErrors.set(token, 'InvalidCredentials');

        await sendRequestNotice(member);

        expect(logLines.at(-1)).toContain('InvalidCredentials');
        expect(logLines.join()).not.toContain(token);
    });
});

describe('a receipt', () => {
    async function sendWithReceiptState(state) {
        const { member, token } = await createPhone();
        pushService.receiptStates.set(token, state);
        await sendRequestNotice(member);

        return token;
    }

    function countLookups(token) {
        return pushService.receiptLookups.filter((candidate) => candidate === token).length;
    }

    test('is not requested before 15 minutes have passed', async () => {
        const token = await sendWithReceiptState(undefined);

        await checkReceiptsAfter({ minutes: RECEIPT_DELAY_MINUTES - 1 });

        expect(countLookups(token)).toBe(0);
    });

    test('is read once', async () => {
        const token = await sendWithReceiptState(undefined);

        await checkReceiptsAfter();
        await checkReceiptsAfter();

        expect(countLookups(token)).toBe(1);
    });

    test('that is not ready is requested again, for 24 hours', async () => {
        const token = await sendWithReceiptState('pending');

        await checkReceiptsAfter();
        await checkReceiptsAfter();
        await checkReceiptsAfter({ hours: 24 });

        expect(countLookups(token)).toBe(2);
    });

    test('with DeviceNotRegistered deletes the token', async () => {
        const token = await sendWithReceiptState('DeviceNotRegistered');

        await checkReceiptsAfter();

        expect(await listStoredTokens(token)).toEqual([]);
    });

    test('with MessageRateExceeded sends the message again', async () => {
        const token = await sendWithReceiptState('MessageRateExceeded');

        await checkReceiptsAfter();

        expect(countMessages(token)).toBe(2);
    });
});
