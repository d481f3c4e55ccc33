import { z } from 'zod';
import { identityEnvironmentSchema } from './modules/identity/settings.ts';
import { pageEnvironmentSchema } from './pages/settings.ts';

function isOrigin(url: string): boolean {
    const { href, origin } = new URL(url);

    return href === `${origin}/`;
}

const publicUrlSchema = z
    .url({ protocol: /^https$/, error: 'Must be an https URL', abort: true })
    .refine(isOrigin, 'Must be an origin, without credentials, a path or a query')
    .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A range of every address would let any client choose the address under which it is rate limited. */
function isProxyAddress(address: string): boolean {
    return proxyAddressSchema.safeParse(address).success && !address.endsWith('/0');
}

const trustedProxiesSchema = z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',').map((address) => address.trim())))
    .refine(
        (addresses) => addresses.every(isProxyAddress),
        'Must be "none", or comma-separated IP addresses and CIDR ranges other than /0'
    );

/** The settings of the migrate and admin commands. */
export const databaseEnvironmentSchema = z.object({
    DATABASE_URL: z.url({
        protocol: /^postgres(ql)?$/,
        error: 'Must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
    }),
});

export const serverEnvironmentSchema = z.object({
    ...databaseEnvironmentSchema.shape,
    PUBLIC_URL: publicUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('Must be a port number').int().min(1).max(65_535).default(3000),
    TRUSTED_PROXIES: trustedProxiesSchema,
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    ...identityEnvironmentSchema.shape,
    ...pageEnvironmentSchema.shape,
});

/** An empty variable counts as unset. The error names each invalid setting, and never quotes a value. */
export function parseEnvironment<Settings>(schema: z.ZodType<Settings>, variables: NodeJS.ProcessEnv): Settings {
    const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
    const result = schema.safeParse(setVariables);

    if (!result.success) {
        const lines = result.error.issues.map(({ path, message }) => {
            const name = String(path[0]);

            return `  ${name}: ${name in setVariables ? message : 'Must be set'}`;
        });

        throw new Error(['The configuration is invalid. .env.example describes each setting.', ...lines].join('\n'));
    }

    return result.data;
}
