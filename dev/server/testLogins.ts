/** The body of POST /dev/sessions. */
export interface TestIdentity {
    subject: string;
    givenName: string;
    familyName: string;
    birthDate: string;
    country: string;
}

export interface TestLogin {
    identity: TestIdentity;
    description: string;
}

/** Relative to the current year, so that the minor never comes of age. */
const MINOR_BIRTH_YEAR = new Date().getFullYear() - 16;

/** Invented people. Node and Metro both load this file, so it imports nothing. */
export const TEST_LOGINS = {
    maja: {
        identity: { subject: 'maja', givenName: 'Maja', familyName: 'Lind', birthDate: '1992-05-13', country: 'SE' },
        description: 'Has details, cards, relations and ratings',
    },
    jonas: {
        identity: {
            subject: 'jonas',
            givenName: 'Jonas',
            familyName: 'Nyberg',
            birthDate: '1988-11-02',
            country: 'SE',
        },
        description: 'Starts with an empty account',
    },
    ingrid: {
        identity: {
            subject: 'ingrid',
            givenName: 'Ingrid',
            familyName: 'Solheim',
            birthDate: '1971-03-24',
            country: 'NO',
        },
        description: 'Starts with an empty account, in Norway',
    },
    elsa: {
        identity: {
            subject: 'elsa',
            givenName: 'Elsa',
            familyName: 'Wikström',
            birthDate: `${MINOR_BIRTH_YEAR}-01-01`,
            country: 'SE',
        },
        description: 'Is 16 years old, and starts with an empty account',
    },
} as const satisfies Record<string, TestLogin>;
