import { registerPushToken } from '../../support/jobs.ts';
import { getBirthDateForAge } from '../../support/testMember.ts';
import { CATEGORIES } from './arbitraries.ts';
import { createCard, createField } from './operations/profileOperations.ts';
import { sendWrite } from './sendWrite.ts';
import { createModelMember } from './state.ts';

/** The ages lie on both sides of adulthood, of a band boundary and of the generated minAge values. */
export const PEOPLE = [
    { givenName: 'Amira', familyName: 'Haddad', age: 18, ageBand: '18–24' },
    { givenName: 'Erik', familyName: 'Berg', age: 24, ageBand: '18–24' },
    { givenName: 'Liis', familyName: 'Kask', age: 25, ageBand: '25–34' },
    { givenName: 'Oskar', familyName: 'Dahl', age: 65, ageBand: '65+' },
    { givenName: 'Noor', familyName: 'Virta', age: 17, ageBand: '13–17' },
].map((person) => ({ ...person, subject: person.givenName, birthDate: getBirthDateForAge(person.age) }));

/** Returns a new member with a push token, a field of each category, and a card with those fields. */
export async function signUpPerson(model, api, person) {
    const client = await api.createMember(person);
    const member = createModelMember(person, client, await client.call('getProfile'));
    const cardChoices = { member, fieldIndexes: [1, 2, 3], purpose: 'business', durationDays: null };

    model.tokens.push(client.token, await registerPushToken(client));

    for (const category of CATEGORIES) {
        await sendWrite(model, member, createField.planWrite(model, { member, category }));
    }

    await sendWrite(model, member, createCard.planWrite(model, cardChoices));

    return member;
}
