import { TEST_LOGINS } from '../testLogins.ts';
import type { SeedPerson } from './seedMember.ts';

/** Sweden reserves 070-174 06 05 to 070-174 06 99 for fiction. */
const PHONE_PREFIX = '+467017406';

function createPerson(fullName: string, age: number, country: string, phoneSuffix: number): SeedPerson {
    const [givenName = '', familyName = ''] = fullName.split(' ');
    const userName = givenName.toLowerCase();
    const birthDate = `${new Date().getFullYear() - age}-01-01`;

    return {
        identity: { subject: `seed-${userName}`, givenName, familyName, birthDate, country },
        fields: [
            { category: 'phone', label: 'Mobile', value: `${PHONE_PREFIX}${phoneSuffix}` },
            { category: 'email', label: 'Work', value: `${userName}@${familyName.toLowerCase()}.example` },
            { category: 'social', label: 'Photo page', value: `https://social.example/${userName}` },
        ],
    };
}

export const MAJA: SeedPerson = {
    identity: TEST_LOGINS.maja.identity,
    fields: [
        { category: 'phone', label: 'Mobile', value: `${PHONE_PREFIX}05` },
        { category: 'email', label: 'Work e-mail', value: 'maja@lind.example' },
        { category: 'social', label: 'Photo page', value: 'https://social.example/maja' },
        { category: 'address', label: 'Home', value: 'Lindvägen 4, Exempelby' },
    ],
    customCards: [
        { name: 'Work', purpose: 'business', durationDays: 30, categories: ['phone', 'email'] },
        { name: 'Family', purpose: 'personal', durationDays: null, categories: ['phone', 'address'] },
    ],
};

export const COUNTERPARTS = {
    amira: createPerson('Amira Haddad', 38, 'SE', 21),
    erik: createPerson('Erik Berg', 41, 'SE', 22),
    liis: createPerson('Liis Kask', 29, 'EE', 23),
    tuomas: createPerson('Tuomas Virta', 47, 'FI', 24),
    viktor: createPerson('Viktor Sandell', 31, 'SE', 25),
    kim: createPerson('Kim Dahl', 23, 'NO', 26),
    freja: createPerson('Freja Holm', 33, 'DK', 27),
};

/** Their earlier relations give the other members their ratings. */
export const RATERS = [
    createPerson('Anna Ek', 52, 'SE', 31),
    createPerson('David Falk', 36, 'SE', 32),
    createPerson('Hanna Strand', 27, 'SE', 33),
    createPerson('Lucas Peeters', 44, 'BE', 34),
    createPerson('Mei Tan', 30, 'SG', 35),
    createPerson('Nils Hagen', 66, 'NO', 36),
    createPerson('Rana Aziz', 39, 'SE', 37),
    createPerson('Simon Blom', 25, 'SE', 38),
];

export const NEARBY_PEOPLE = {
    sofia: createPerson('Sofia Norberg', 28, 'SE', 41),
    oskar: createPerson('Oskar Hedlund', 37, 'SE', 42),
    noor: createPerson('Noor Rahimi', 22, 'SE', 43),
};
