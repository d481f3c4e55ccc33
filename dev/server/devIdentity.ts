import { countrySchema } from '@ambocard/core';
import { ApiError } from '@ambocard/server/http/apiError.ts';
import { runPublicRequest } from '@ambocard/server/http/requestTransaction.ts';
import { readIdentity } from '@ambocard/server/modules/identity/claims.ts';
import { createSession } from '@ambocard/server/modules/identity/sessionService.ts';
import type { IdentitySettings } from '@ambocard/server/modules/identity/settings.ts';
import { saveVerifiedMember } from '@ambocard/server/modules/identity/signIn.ts';
import { VerificationFailure } from '@ambocard/server/modules/identity/verificationFailure.ts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
    createClaims,
    createDevEidProvider,
    createDevIdentitySettings,
    DEV_ASSURANCE_LEVEL,
} from './openIdProvider/devClient.ts';
import type { TestIdentity } from './testLogins.ts';

/** fetch refuses port 1 without opening a connection. */
const UNREACHABLE_ISSUER = 'http://localhost:1';

/** For a dev API without a running OpenID provider, where people sign in through POST /dev/sessions. */
export const DEV_IDENTITY_SETTINGS = createDevIdentitySettings(UNREACHABLE_ISSUER);

const bodySchema = z.object({
    subject: z.string(),
    givenName: z.string(),
    familyName: z.string(),
    birthDate: z.iso.date(),
    country: countrySchema,
    deviceName: z.string().default(''),
}) satisfies z.ZodType<TestIdentity>;

function rethrowAsApiError(error: unknown): never {
    if (error instanceof VerificationFailure) {
        const code = error.reason === 'suspended' ? 'member_suspended' : 'invalid_input';

        throw new ApiError(code, error.message, { detail: error.message });
    }

    throw error;
}

/** Signs a person in as if a provider had returned their claims. */
export function addDevSessionRoute(server: FastifyInstance, { subjectHashKey }: IdentitySettings): void {
    server.post<{ Body: z.infer<typeof bodySchema> }>('/dev/sessions', { schema: { body: bodySchema } }, (request) => {
        const { deviceName, ...person } = request.body;
        const claims = { ...createClaims(person), acr: DEV_ASSURANCE_LEVEL };
        const provider = createDevEidProvider(UNREACHABLE_ISSUER, person.country);

        return runPublicRequest(request, async (transaction) => {
            const memberId = await saveVerifiedMember(transaction, subjectHashKey, readIdentity(claims, provider));

            return createSession(transaction, memberId, deviceName);
        }).catch(rethrowAsApiError);
    });
}
