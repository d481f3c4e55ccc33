import { randomUUID } from 'node:crypto';
import type { FieldCategory } from '@ambocard/core';
import { createDevSession } from '@ambocard/dev/fakes/fakeIdVerifier.ts';
import { swapCards } from '@ambocard/dev/server/seed/relations.ts';
import { fillAccount, type SeedPerson } from '@ambocard/dev/server/seed/seedMember.ts';
import type { TestIdentity } from '@ambocard/dev/server/testLogins.ts';
import { createApiClient } from '../../../src/api/apiClient.ts';
import { getRuntime } from '../../../src/runtime/runtime.ts';
import { createAppProcess } from '../../support/appProcess.ts';
import { closeApp, createPhone, openApp, waitForContactValues } from './phones.tsx';

export const ALVA_PHONE_NUMBER = '+46701740610';
export const ALVA_EMAIL = 'alva@work.example';
export const BO_PHONE_NUMBER = '+46701740620';
export const NEW_PHONE_NUMBER = '+46701740699';

/** Each identity has a new subject, so the tests of one file share no account. */
export function buildIdentity(givenName: string, familyName: string): TestIdentity {
    return { subject: randomUUID(), givenName, familyName, birthDate: '1992-05-13', country: 'SE' };
}

/** Returns a new phone on which `identity` is signed in, and a function that calls the API with its session. */
export async function signInOnNewPhone(identity: TestIdentity) {
    const phone = createPhone();
    const credentials = await createDevSession(phone, identity);
    // Node's fetch reaches the server while the phone is offline.
    const { callApi } = createApiClient({ ...phone, fetch }, credentials);

    await getRuntime(createAppProcess(phone).services).signIn(credentials);

    return { phone, call: callApi };
}

export async function createMember(person: SeedPerson) {
    const { phone, call } = await signInOnNewPhone(person.identity);

    return { ...(await fillAccount(call, person)), identity: person.identity, phone };
}

export type Member = Awaited<ReturnType<typeof createMember>>;

/** Her "Work" card holds her phone number and e-mail address, and not her postal address. */
export function createAlva() {
    return createMember({
        identity: buildIdentity('Alva', 'Lindqvist'),
        fields: [
            { category: 'phone', label: 'Mobile', value: ALVA_PHONE_NUMBER },
            { category: 'email', label: 'Office', value: ALVA_EMAIL },
            { category: 'address', label: 'Home', value: 'Lindvägen 4, Exempelby' },
        ],
        customCards: [
            { name: 'Work', purpose: 'business', durationDays: 30, categories: ['phone', 'email'] },
            { name: 'E-mail only', purpose: 'business', durationDays: null, categories: ['email'] },
        ],
    });
}

/** His "Social" card holds his phone number, and not his e-mail address. */
export function createBo() {
    return createMember({
        identity: buildIdentity('Bo', 'Sandberg'),
        fields: [
            { category: 'phone', label: 'Mobile', value: BO_PHONE_NUMBER },
            { category: 'email', label: 'Private', value: 'bo@home.example' },
        ],
    });
}

/** Alva shares "Work" and Bo shares "Social". */
export async function createActiveRelation() {
    const [alva, bo] = await Promise.all([createAlva(), createBo()]);

    await swapCards(alva, 'Work', bo, 'Social');

    return { alva, bo };
}

/** Leaves the member's phone with contact sync on, `expectedValues` in its contacts and the app closed. */
export async function syncContacts({ phone }: Member, expectedValues: string[]) {
    phone.addressBook.setPermission('granted');
    await openApp(phone);
    await waitForContactValues(phone, expectedValues);
    await closeApp();
}

export async function fetchOwnField({ call }: Member, category: FieldCategory) {
    const { fields } = await call('getProfile', {});

    return fields.find((field) => field.category === category);
}

/** Calls the API, so that another member's app can stay open meanwhile. */
export async function putPhoneNumber(member: Member, value: string) {
    const { id, category, label, version } = await fetchOwnField(member, 'phone');

    await member.call('putField', { params: { id }, body: { category, label, value, baseVersion: version } });
}

/** Returns the member's relations as the server gives them out. */
export async function fetchRelations({ call }: Member) {
    const { versions } = await call('getRelationVersions', {});
    const { relations } = await call('getRelationBatch', { body: { relationIds: Object.keys(versions) } });

    return relations;
}
