import { describe, expect, test } from 'vitest';
import examples from '../../../config/eid-providers.example.json' with { type: 'json' };
import brokerExamples from '../../../config/eid-providers.swedish-broker.example.json' with { type: 'json' };
import { providersFileSchema } from '../../../src/modules/identity/providerSchema.ts';
import { createKeyFile } from '../../support/eid/temporaryFiles.ts';
import { startTestEid } from '../../support/eid/testEid.ts';
import { rewriteIdToken } from '../../support/eid/testProvider.ts';
import { setUpTestApi } from '../../support/testApi.ts';

const api = setUpTestApi();
const { SE, NO, DK, FI, EE, BE, SG } = Object.fromEntries(examples.map((example) => [example.country, example]));
const [SWEDISH_BROKER] = brokerExamples;

/** Returns a copy of `example` whose key files exist. */
async function provideKeyFiles(example) {
    const settings = structuredClone(example);
    const keys = [settings.clientAuthentication.key, settings.requestSigningKey, settings.decryptionKeys].flat();
    const keyFiles = {};

    for (const key of keys.filter(Boolean)) {
        keyFiles[key.kid] ??= await createKeyFile(key.alg, key.kid);
        key.file = keyFiles[key.kid].file;
    }

    return settings;
}

/** startTestEid replaces the example's issuer with a provider on loopback. Every person here is invented. */
async function startExample(example, options) {
    return startTestEid(api, { settings: await provideKeyFiles(example), userinfoClaims: {}, ...options });
}

test('the example file is a valid providers file for seven countries', async () => {
    const providers = await providersFileSchema.parseAsync(await Promise.all(examples.map(provideKeyFiles)));

    expect(providers.map((provider) => provider.country)).toEqual(['SE', 'NO', 'DK', 'FI', 'EE', 'BE', 'SG']);
});

describe('Sweden', () => {
    const names = { given_name: 'Åsa Maria', family_name: 'Ek' };
    const expectedMember = { legalName: 'Åsa Maria Ek', firstName: 'Åsa', birthDate: '1985-03-09', country: 'SE' };

    function startNationalProfile(claimName, identityNumber) {
        const userinfoClaims = {
            ...names,
            birthdate: '1985-03-09',
            [`https://id.oidc.se/claim/${claimName}`]: identityNumber,
        };

        return startExample(SE, { userinfoClaims });
    }

    test.each([
        ['personalIdentityNumber', '198503090001'],
        ['coordinationNumber', '198503690001'],
    ])('identifies a person by %s', async (claimName, identityNumber) => {
        const eid = await startNationalProfile(claimName, identityNumber);

        expect(await eid.signInPerson()).toMatchObject(expectedMember);
    });

    test.each(['198503090002', '198503690002'])("reads the birth date from the broker's ssn=%s", async (ssn) => {
        const eid = await startExample(SWEDISH_BROKER, { idTokenClaims: { ...names, ssn } });

        expect(await eid.signInPerson()).toMatchObject(expectedMember);
    });

    test('keeps the account when the operator changes to the broker', async () => {
        const nationalProfile = await startNationalProfile('personalIdentityNumber', '198503090003');
        const broker = await startExample(SWEDISH_BROKER, { idTokenClaims: { ...names, ssn: '198503090003' } });
        const member = await nationalProfile.signInPerson();

        expect(await broker.signInPerson()).toMatchObject({ id: member.id });
    });
});

describe('Norway', () => {
    const idTokenClaims = {
        uniqueuserid: '9578-6000-4-000001',
        name: 'Solheim, Ingrid',
        given_name: 'Ingrid',
        family_name: 'Solheim',
        birthdate: '1971-03-24',
    };

    test('ignores a full name in the form "Family, Given"', async () => {
        const eid = await startExample(NO, { idTokenClaims });

        expect(await eid.signInPerson()).toMatchObject({ legalName: 'Ingrid Solheim', firstName: 'Ingrid' });
    });

    test('reads the assurance level from authenticationtype when there is no acr', async () => {
        const middleware = rewriteIdToken({ acr: undefined, authenticationtype: 'urn:grn:authn:no:bankid' });
        const eid = await startExample(NO, { idTokenClaims, middleware });

        expect(await eid.signInPerson()).toMatchObject({ country: 'NO' });
    });
});

test('Denmark takes the first name from the full name', async () => {
    const idTokenClaims = {
        uuid: '0b6f2f0e-5a51-4f0c-9d0a-3c1d7e8f9a10',
        name: 'Søren Bech Holm',
        birthdate: '1964-12-01',
    };
    const eid = await startExample(DK, { idTokenClaims });

    expect(await eid.signInPerson()).toMatchObject({ legalName: 'Søren Bech Holm', firstName: 'Søren' });
});

describe('Finland', () => {
    const client = { require_signed_request_object: true, id_token_encrypted_response_alg: 'RSA-OAEP-256' };
    const namelessClaims = { hetu: '150690-900X', name: '_4be0643f1d98573b97cdca98a65347dd', birthdate: '1990-06-15' };
    const idTokenClaims = { ...namelessClaims, given_name: 'Aino', family_name: 'Järvelä' };

    test('keeps the account when sub changes', async () => {
        const eid = await startExample(FI, { client, idTokenClaims });
        const { id } = await eid.signInPerson({ accountId: 'transient-1' });

        expect(await eid.signInPerson({ accountId: 'transient-2' })).toMatchObject({ id, legalName: 'Aino Järvelä' });
    });

    test('never takes the opaque name claim as a name', async () => {
        const eid = await startExample(FI, { client, idTokenClaims: namelessClaims });

        expect(await eid.verifyPerson()).toMatchObject({ error: 'failed' });
    });
});

describe('Estonia', () => {
    const idTokenClaims = {
        profile_attributes: { given_name: 'MARI-LIIS', family_name: 'ÕUNAPUU', date_of_birth: '1994-08-30' },
    };

    test('keeps the capitals of the nested names', async () => {
        const eid = await startExample(EE, { idTokenClaims });

        const member = await eid.signInPerson({ accountId: 'EE49408300000' });

        expect(member).toMatchObject({
            legalName: 'MARI-LIIS ÕUNAPUU',
            firstName: 'MARI-LIIS',
            birthDate: '1994-08-30',
        });
    });

    test('refuses a person of another country', async () => {
        const eid = await startExample(EE, { idTokenClaims });

        expect(await eid.verifyPerson({ accountId: 'SE199408300000' })).toMatchObject({ error: 'failed' });
    });
});

describe('Belgium', () => {
    const client = {
        id_token_encrypted_response_alg: 'RSA-OAEP',
        userinfo_signed_response_alg: 'RS256',
        userinfo_encrypted_response_alg: 'RSA-OAEP',
    };

    test('reads birthdate_as_string when there is no birthdate', async () => {
        const userinfoClaims = {
            name: 'Lotte Maes',
            'http://itsme.services/v2/claim/birthdate_as_string': '02.11.1981',
        };
        const eid = await startExample(BE, { client, userinfoClaims });

        expect(await eid.signInPerson()).toMatchObject({ birthDate: '1981-11-02' });
    });

    test('accepts a person without a given name', async () => {
        const eid = await startExample(BE, {
            client,
            userinfoClaims: { family_name: 'Maes', birthdate: '1981-11-02' },
        });

        expect(await eid.signInPerson()).toMatchObject({ legalName: 'Maes', firstName: null });
    });
});

test('Singapore gives no first name, because the family name can come first', async () => {
    const eid = await startExample(SG, {
        client: {
            require_pushed_authorization_requests: true,
            dpop_bound_access_tokens: true,
            id_token_encrypted_response_alg: 'ECDH-ES+A256KW',
            userinfo_signed_response_alg: 'RS256',
            userinfo_encrypted_response_alg: 'ECDH-ES+A256KW',
        },
        userinfoClaims: { person_info: { name: { value: 'TAN MEI LING' }, dob: { value: '1998-06-06' } } },
    });

    expect(await eid.signInPerson()).toMatchObject({
        legalName: 'TAN MEI LING',
        firstName: null,
        birthDate: '1998-06-06',
    });
});
