import { countrySchema } from '@ambocard/core';
import { runPublicRequest } from '@ambocard/server/http/requestTransaction.ts';
import type { IdentitySettings } from '@ambocard/server/modules/identity/settings.ts';
import { signIn } from '@ambocard/server/modules/identity/signIn.ts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

export const DEV_IDENTITY_SETTINGS: IdentitySettings = { subjectHashKey: 'development-only-subject-hash-key' };

const personSchema = z.object({
    subject: z.string(),
    givenName: z.string(),
    familyName: z.string(),
    birthDate: z.iso.date(),
    country: countrySchema,
});

export function addDevSessionRoute(server: FastifyInstance, settings: IdentitySettings): void {
    server.post<{ Body: z.infer<typeof personSchema> }>(
        '/dev/sessions',
        { schema: { body: personSchema } },
        (request) => {
            const { givenName, familyName, ...person } = request.body;
            const identity = { ...person, legalName: `${givenName} ${familyName}`, firstName: givenName };

            return runPublicRequest(request, (transaction) => signIn(transaction, settings.subjectHashKey, identity));
        }
    );
}
