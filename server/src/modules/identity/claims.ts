import { normalizeSingleLineText } from '@ambocard/core';
import { parseBirthDate } from './birthDate.ts';
import type { ClaimMapping, ClaimPath, EidProvider } from './providerSchema.ts';
import { VerificationFailure } from './verificationFailure.ts';

export type Claims = Record<string, unknown>;

export interface VerifiedIdentity {
    /** Often a national identity number. Only its keyed hash may be stored, and it is never logged. */
    subject: string;
    country: string;
    legalName: string;
    firstName: string | null;
    birthDate: string;
}

function isObject(value: unknown): value is Claims {
    return typeof value === 'object' && value !== null;
}

/** Returns an empty string when the claim is missing or is not text. */
function readClaim(claims: Claims, path: ClaimPath): string {
    const value = path.reduce<unknown>((parent, name) => (isObject(parent) ? parent[name] : undefined), claims);

    return typeof value === 'string' ? value : '';
}

function readFirstClaim(claims: Claims, paths: ClaimPath[]): string {
    return paths.map((path) => readClaim(claims, path)).find((value) => value.trim() !== '') ?? '';
}

function getFirstWord(name: string): string | null {
    return /[^\s,]+/.exec(name)?.[0] ?? null;
}

function readSubject(claims: Claims, { subject: paths, requiredSubjectPrefix }: ClaimMapping): string {
    const subject = readFirstClaim(claims, paths);

    if (subject === '') {
        throw new VerificationFailure('failed', 'No path in claims.subject has a value');
    }

    if (!subject.startsWith(requiredSubjectPrefix)) {
        throw new VerificationFailure('failed', `The subject lacks requiredSubjectPrefix=${requiredSubjectPrefix}`);
    }

    return subject;
}

function readNames(claims: Claims, mapping: ClaimMapping): Pick<VerifiedIdentity, 'legalName' | 'firstName'> {
    const givenName = normalizeSingleLineText(readFirstClaim(claims, mapping.givenName));
    const familyName = normalizeSingleLineText(readFirstClaim(claims, mapping.familyName));
    const fullName = normalizeSingleLineText(readFirstClaim(claims, mapping.fullName));

    // The two parts are preferred, because a full name can be "Family, Given".
    const legalName = givenName && familyName ? `${givenName} ${familyName}` : fullName || givenName || familyName;

    if (legalName === '') {
        throw new VerificationFailure('failed', 'No path in claims.givenName, familyName or fullName has a value');
    }

    const firstName = getFirstWord(givenName) ?? (mapping.isGivenNameFirst ? getFirstWord(fullName) : null);

    return { legalName, firstName };
}

function readBirthDate(claims: Claims, mapping: ClaimMapping): string {
    const birthDate = mapping.birthDate
        .map(({ path, format }) => parseBirthDate(readClaim(claims, path), format))
        .find((date) => date !== undefined);

    if (birthDate === undefined) {
        throw new VerificationFailure('failed', 'No path in claims.birthDate has a complete date');
    }

    return birthDate;
}

/** Maps the claims of a validated response to an identity, provided that its assurance level is accepted. */
export function readIdentity(claims: Claims, provider: EidProvider): VerifiedIdentity {
    const { country, assuranceLevels, claims: mapping } = provider;
    const assuranceLevel = readFirstClaim(claims, mapping.assuranceLevel);

    if (!assuranceLevels.includes(assuranceLevel)) {
        throw new VerificationFailure('failed', `assuranceLevel="${assuranceLevel}" is not in assuranceLevels`);
    }

    return {
        subject: readSubject(claims, mapping),
        country,
        ...readNames(claims, mapping),
        birthDate: readBirthDate(claims, mapping),
    };
}
