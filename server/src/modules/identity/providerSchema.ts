import { eidCountrySchema } from '@ambocard/core';
import { z } from 'zod';
import { BIRTH_DATE_FORMATS } from './birthDate.ts';
import { createKeySchema } from './providerKeys.ts';

const textSchema = z.string().min(1);

/** The property names from the top of the claims to one value. An array, because claim names can contain dots. */
const claimPathSchema = z.array(textSchema).min(1);

/** Alternatives, of which the first that has a value is used. */
const claimPathListSchema = z.array(claimPathSchema);

const claimMappingSchema = z.strictObject({
    subject: claimPathListSchema.min(1).default([['sub']]),
    /** For a provider that also identifies people of other countries. */
    requiredSubjectPrefix: z.string().default(''),
    assuranceLevel: claimPathListSchema.min(1).default([['acr']]),
    givenName: claimPathListSchema.default([['given_name']]),
    familyName: claimPathListSchema.default([['family_name']]),
    fullName: claimPathListSchema.default([['name']]),
    isGivenNameFirst: z.boolean().default(false),
    birthDate: z
        .array(z.strictObject({ path: claimPathSchema, format: z.enum(BIRTH_DATE_FORMATS).default('YYYY-MM-DD') }))
        .min(1)
        .prefault([{ path: ['birthdate'] }]),
});

const clientAuthenticationSchema = z.discriminatedUnion('method', [
    z.strictObject({ method: z.enum(['client_secret_basic', 'client_secret_post']), clientSecret: textSchema }),
    z.strictObject({
        method: z.literal('private_key_jwt'),
        key: createKeySchema('sig'),
        audience: z.enum(['issuer', 'token_endpoint']).default('issuer'),
    }),
]);

/** The slash after the host keeps the prefix from matching a longer host name. */
const appSwitchPrefixSchema = z
    .string()
    .regex(
        /^(?:(?!https?:)[a-z][a-z\d+.-]*:|https:\/\/[^/]+\/)/,
        'Must start with a custom scheme and a colon, or with https://HOST/'
    );

export const eidProviderSchema = z.strictObject({
    country: eidCountrySchema.shape.country,
    eidName: textSchema,
    browserMode: eidCountrySchema.shape.browserMode.default('webview'),
    appSwitchPrefixes: z.array(appSwitchPrefixSchema).default([]),
    issuer: z.url(),
    clientId: textSchema,
    clientAuthentication: clientAuthenticationSchema,
    scopes: z
        .array(textSchema)
        .refine((scopes) => scopes.includes('openid'), 'Must include "openid"')
        .default(['openid', 'profile']),
    /** The accepted levels. Only the first is requested, because some providers refuse a list in acr_values. */
    assuranceLevels: z.tuple([textSchema], textSchema),
    authorizationParameters: z.record(textSchema, z.string()).default({}),
    cancelErrors: z.array(textSchema).default(['access_denied']),
    requestSigningKey: createKeySchema('sig').optional(),
    decryptionKeys: z.array(createKeySchema('enc')).default([]),
    usesPar: z.boolean().default(false),
    usesDpop: z.boolean().default(false),
    usesUserinfo: z.boolean().default(true),
    claims: claimMappingSchema.prefault({}),
});

export const providersFileSchema = z
    .array(eidProviderSchema.extend({ issuer: z.url({ protocol: /^https$/, error: 'Must be an https URL' }) }))
    .min(1)
    .refine(
        (providers) => new Set(providers.map((provider) => provider.country)).size === providers.length,
        'Each country must have only one provider'
    );

export type ClaimPath = z.infer<typeof claimPathSchema>;
export type ClaimMapping = z.infer<typeof claimMappingSchema>;
export type EidProvider = z.infer<typeof eidProviderSchema>;
