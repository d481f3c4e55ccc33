import { createHmac } from 'node:crypto';
import { DEV_IDENTITY_SETTINGS } from '@ambocard/dev/server/devIdentity.ts';
import { describe, expect, test } from 'vitest';
import { expectProblem } from '../../support/apiClient.ts';
import { dumpDatabase } from '../../support/databaseDump.ts';
import { startRelyingParty, startTestEid } from '../../support/eid/testEid.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { getBirthDateForAge } from '../../support/testMember.ts';

const api = setUpTestApi();

function markSuspended(memberId) {
    return api.queryAsOwner(
        'update subject set suspended_at = now() where id = (select subject_id from member where id = $1)',
        [memberId]
    );
}

describe('a subject', () => {
    test('signs in to their existing account', async () => {
        const eid = await startTestEid(api);
        const { id } = await eid.signInPerson({ accountId: 'returning' });

        expect(await eid.signInPerson({ accountId: 'returning' })).toMatchObject({ id });
    });

    test('gets one account with one set of presets from concurrent first sign-ins', async () => {
        const devices = await Promise.all([1, 2, 3, 4].map(() => api.createMember({ subject: 'concurrent' })));

        expect(new Set(devices.map((device) => device.id)).size).toBe(1);
        expect((await devices[0].call('getProfile')).cards).toHaveLength(3);
    });

    test('differs from an equal identifier in another country', async () => {
        const swedishMember = await api.createMember({ subject: '12345', country: 'SE' });
        const norwegianMember = await api.createMember({ subject: '12345', country: 'NO' });

        expect(norwegianMember.id).not.toBe(swedishMember.id);
    });

    test('has their names refreshed at each verification', async () => {
        const member = await api.createMember();

        await api.createMember({ ...member.person, givenName: 'Mio Alex', familyName: 'Berg' });

        expect((await member.call('getProfile')).member).toMatchObject({
            legalName: 'Mio Alex Berg',
            firstName: 'Mio',
        });
    });

    test('can have a single-word name', async () => {
        const member = await api.createMember({ givenName: 'Wulandari', familyName: '' });

        expect((await member.call('getProfile')).member).toMatchObject({
            legalName: 'Wulandari',
            firstName: 'Wulandari',
        });
    });
});

describe('the minimum age', () => {
    function startEidForAge(name, age) {
        return startTestEid(api, { userinfoClaims: { name, birthdate: getBirthDateForAge(age) } });
    }

    test('admits a 13-year-old', async () => {
        const eid = await startEidForAge('Nils Ekdahl', 13);

        expect(await eid.verifyPerson()).toHaveProperty('code');
    });

    test('refuses a 12-year-old without storing their name', async () => {
        const eid = await startEidForAge('Tuva Ekdahl', 12);

        expect(await eid.verifyPerson()).toMatchObject({ error: 'underage' });
        expect(await dumpDatabase(api)).not.toContain('Tuva Ekdahl');
    });
});

describe('a suspension', () => {
    test('refuses a verification', async () => {
        const eid = await startTestEid(api);
        const member = await api.createMember();

        await markSuspended(member.id);

        expect(await eid.verifyPerson({ accountId: member.person.subject })).toMatchObject({ error: 'suspended' });
    });

    test('refuses an exchange code that was issued before it', async () => {
        const eid = await startTestEid(api);
        const member = await api.createMember();
        const result = await eid.verifyPerson({ accountId: member.person.subject });

        await markSuspended(member.id);

        await expectProblem(eid.redeemCode(result), 'member_suspended');
    });

    test('outlives the account', async () => {
        const eid = await startTestEid(api);
        const member = await api.createMember();
        await markSuspended(member.id);

        await member.call('deleteAccount');

        expect(await eid.verifyPerson({ accountId: member.person.subject })).toMatchObject({ error: 'suspended' });
    });
});

describe('the subject hash key', () => {
    test('keys an HMAC-SHA-256 of the country and the subject', async () => {
        const expectedHash = createHmac('sha256', DEV_IDENTITY_SETTINGS.subjectHashKey).update('NO:67890').digest();

        await api.createMember({ subject: '67890', country: 'NO' });

        expect(await api.queryAsOwner('select from subject where hash = $1', [expectedHash])).toHaveLength(1);
    });

    test('stops startup when it has changed', async () => {
        await expect(startRelyingParty(api, { subjectHashKey: 'another-key' })).rejects.toThrow(
            'SUBJECT_HASH_KEY differs'
        );
    });
});
