import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { expectProblem } from '../support/apiClient.ts';
import { registerPushToken } from '../support/jobs.ts';
import { setUpTestApi } from '../support/testApi.ts';

let logText = '';

const api = setUpTestApi(() => ({
    http: { log: { level: 'debug', stream: { write: (line) => (logText += line) } }, trustProxy: false },
}));

beforeEach(() => {
    logText = '';
});

function expectLogWithout(...secrets) {
    expect(logText).toContain('reqId');
    secrets.forEach((secret) => expect(logText).not.toContain(secret));
}

test('logs no name, birth date or session token', async () => {
    const member = await api.createMember({ familyName: 'Hemlighet', birthDate: '1984-06-17' });
    await member.call('getProfile');

    expectLogWithout('Hemlighet', '1984-06-17', member.token, member.person.subject);
});

test('logs no value of a saved or refused field', async () => {
    const member = await api.createMember();
    await member.createField('email', 'saved.value@example.com');
    await expectProblem(member.createField('email', 'refused.value'), 'invalid_input');

    expectLogWithout('saved.value', 'refused.value');
});

test('logs no value from a body that is not JSON', async () => {
    const member = await api.createMember();
    await member.send('putCriteria', { body: '{"a": hidden' }, { 'content-type': 'application/json' });

    expectLogWithout('hidden');
});

test('logs no value from a row that the database refuses', async () => {
    const member = await api.createMember();
    await api.queryAsOwner(`alter table card add constraint test_refusal check (name <> 'Refused name')`);
    onTestFinished(() => api.queryAsOwner('alter table card drop constraint test_refusal'));

    await expectProblem(member.createCard({ name: 'Refused name' }), 'internal_error');

    expectLogWithout('Refused name');
});

test('logs no position', async () => {
    const member = await api.createMember();
    await member.call('startNearbyVisibility');
    await member.call('sendNearbyPing', { body: { lat: 59.332651, lng: 18.064937 } });

    expectLogWithout('59.332651', '18.064937');
});

test('logs no push token', async () => {
    expectLogWithout(await registerPushToken(await api.createMember()));
});

test('logs no invite code', async () => {
    const { code } = await (await api.createMember()).createInvite();
    await (await api.createMember()).call('previewInvite', { params: { code } });
    await api.server.inject(`/i/${code}`);

    expectLogWithout(code);
});

test.each([
    '/t/7KQ4M2XD',
    '/t?code=7KQ4M2XD',
    '/v1/trust-summaries/7KQ4M2XD',
    '/v1/eid/callback?code=7KQ4M2XD&state=7KQ4M2XD',
    '/unknown/7KQ4M2XD',
    '/t/7KQ4M2XD%ZZ',
])('logs no code from the URL %s', async (url) => {
    await api.server.inject(url);

    expectLogWithout('7KQ4M2XD');
});
