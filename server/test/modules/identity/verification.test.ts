import { describe, expect, test } from 'vitest';
import { VERIFICATION_STARTS_PER_MINUTE } from '../../../src/modules/identity/startLimit.ts';
import { createApiClient, expectProblem } from '../../support/apiClient.ts';
import { dumpDatabase } from '../../support/databaseDump.ts';
import { startRelyingParty, startTestEid } from '../../support/eid/testEid.ts';
import { prepareVerification, submitSignInPage } from '../../support/eid/userAgent.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const PERSON = { accountId: '199205132389', acr: 'high' };

describe('a verification', () => {
    test('lists the configured countries with only the settings that the app needs', async () => {
        const eid = await startTestEid(api, { settings: { appSwitchPrefixes: ['eid:'] } });

        const { countries } = await createApiClient(eid.server).call('listEidCountries');

        expect(countries).toEqual([
            { country: 'SE', eidName: 'Test eID', browserMode: 'webview', appSwitchPrefixes: ['eid:'] },
        ]);
    });

    test('creates an account with the verified name, birth date and country', async () => {
        const eid = await startTestEid(api);

        expect(await eid.signInPerson()).toMatchObject({
            legalName: 'Maja Elisabet Lind',
            firstName: 'Maja',
            birthDate: '1992-05-13',
            country: 'SE',
        });
    });

    test("ends at the app link with only the app's state and a code", async () => {
        const eid = await startTestEid(api);
        const { location, state } = await eid.startVerification();

        const appLink = await eid.getRedirect(await submitSignInPage(location, PERSON));

        expect(appLink.href).toMatch(new RegExp(`^ambocard://verified\\?state=${state}&code=[\\w-]{43}$`));
    });

    test('ends with cancelled when the person cancels', async () => {
        const eid = await startTestEid(api);
        const { location, state } = await eid.startVerification();

        const appLink = await eid.getRedirect(await submitSignInPage(location, {}));

        expect(appLink.href).toBe(`ambocard://verified?state=${state}&error=cancelled`);
    });

    test('can complete on another server process than the one that started it', async () => {
        const eid = await startTestEid(api, { settings: { usesPar: true, usesDpop: true } });
        const otherProcess = await startRelyingParty(api, eid.identity);
        const { location } = await eid.startVerification();

        const appLink = await otherProcess.getRedirect(await submitSignInPage(location, PERSON));

        expect(appLink.searchParams.has('code')).toBe(true);
    });

    test('stores neither the national number nor the exchange code', async () => {
        const eid = await startTestEid(api);

        const { code } = await eid.verifyPerson(PERSON);

        expect(await dumpDatabase(api)).not.toMatch(new RegExp(`${PERSON.accountId}|${code}`));
    });

    test('logs no personal claim, code or token', async () => {
        const eid = await startTestEid(api);

        const result = await eid.verifyPerson(PERSON);
        const { token } = await eid.redeemCode(result);

        const secrets = [PERSON.accountId, 'Maja', '1992-05-13', result.code, result.state, result.codeVerifier, token];
        expect(secrets.filter((secret) => eid.getLog().includes(secret))).toEqual([]);
    });

    test('holds no database transaction during a call to the provider', async () => {
        const openTransactions = [];
        const eid = await startTestEid(api, {
            settings: { usesPar: true },
            async middleware(_context, next) {
                const rows = await api.queryAsOwner(
                    "select query from pg_stat_activity where datname = current_database() and state = 'idle in transaction'"
                );
                openTransactions.push(...rows);
                await next();
            },
        });

        await eid.signInPerson();

        expect(openTransactions).toEqual([]);
    });
});

describe('an exchange code', () => {
    test('is refused when it is replayed', async () => {
        const eid = await startTestEid(api);
        const result = await eid.verifyPerson();
        await eid.redeemCode(result);

        await expectProblem(eid.redeemCode(result), 'verification_invalid');
    });

    test('creates one session under concurrent use', async () => {
        const eid = await startTestEid(api);
        const result = await eid.verifyPerson();

        const outcomes = await Promise.allSettled([1, 2, 3].map(() => eid.redeemCode(result)));

        expect(outcomes.filter((outcome) => outcome.status === 'fulfilled')).toHaveLength(1);
    });

    test('is refused with a wrong verifier', async () => {
        const eid = await startTestEid(api);
        const { code } = await eid.verifyPerson();

        await expectProblem(eid.redeemCode({ code, codeVerifier: 'x'.repeat(43) }), 'verification_invalid');
    });

    test('stays valid after an attempt with a wrong verifier', async () => {
        const eid = await startTestEid(api);
        const result = await eid.verifyPerson();
        await expectProblem(eid.redeemCode({ ...result, codeVerifier: 'x'.repeat(43) }), 'verification_invalid');

        expect(await eid.redeemCode(result)).toHaveProperty('token');
    });

    test('is refused after 60 seconds', async () => {
        const eid = await startTestEid(api);
        const result = await eid.verifyPerson();

        await api.shiftTime({ seconds: 60 });

        await expectProblem(eid.redeemCode(result), 'verification_invalid');
    });

    test('names its session after the device', async () => {
        const eid = await startTestEid(api);

        const { token } = await eid.redeemCode(await eid.verifyPerson(), 'Pixel 9');

        const { sessions } = await createApiClient(eid.server, token).call('listSessions');
        expect(sessions).toMatchObject([{ deviceName: 'Pixel 9' }]);
    });
});

describe('the limit on starts', () => {
    async function exhaustStartLimit(remoteAddress) {
        const { server } = await startTestEid(api);
        const { startPath } = await prepareVerification('SE');

        for (let startCount = 0; startCount < VERIFICATION_STARTS_PER_MINUTE; startCount++) {
            await server.inject({ url: startPath, remoteAddress });
        }

        return { server, startPath };
    }

    test('refuses a further start from the same address', async () => {
        const { server, startPath } = await exhaustStartLimit('192.0.2.1');

        const response = await server.inject({ url: startPath, remoteAddress: '192.0.2.1' });

        expect(response.json()).toMatchObject({ status: 429, limit: { name: 'verificationStartsPerMinute' } });
    });

    test('does not affect another address', async () => {
        const { server, startPath } = await exhaustStartLimit('192.0.2.1');

        const response = await server.inject({ url: startPath, remoteAddress: '192.0.2.2' });

        expect(response.statusCode).toBe(302);
    });
});
