import { z } from 'zod';

const DEVELOPMENT_URL = 'http://localhost:3000';

/** Names that RFC 2606 and RFC 6762 reserve for examples, tests and local networks. */
const RESERVED_HOSTNAME = /(^|\.)(localhost|local|test|invalid|example|example\.(com|net|org))$/;

function toOrigin(url: string): string {
    return new URL(url).origin;
}

const developmentUrlSchema = z.url({ protocol: /^https?$/ }).transform(toOrigin);

const publicUrlSchema = z
    .url({ protocol: /^https$/, hostname: z.regexes.domain, error: 'Expected an https URL with a domain name' })
    .transform(toOrigin)
    .pipe(z.string().refine((url) => !RESERVED_HOSTNAME.test(new URL(url).hostname), 'Expected a public domain name'));

const appConfigSchema = z.discriminatedUnion('environment', [
    z.object({
        environment: z.literal('development'),
        apiUrl: developmentUrlSchema.default(DEVELOPMENT_URL),
        linkUrl: developmentUrlSchema.optional(),
    }),
    z.object({
        environment: z.enum(['staging', 'production']),
        apiUrl: publicUrlSchema,
        linkUrl: publicUrlSchema.optional(),
    }),
]);

export interface AppConfig {
    environment: 'development' | 'staging' | 'production';
    /** The origin of the API. */
    apiUrl: string;
    /** The origin of invite links, trust links and the other public pages. It defaults to `apiUrl`. */
    linkUrl: string;
}

export function parseAppConfig(input: unknown): AppConfig {
    const result = appConfigSchema.safeParse(input);

    if (!result.success) {
        throw new Error(
            'Invalid app configuration. Check APP_ENV (environment), EXPO_PUBLIC_API_URL (apiUrl) and ' +
                `EXPO_PUBLIC_LINK_URL (linkUrl).\n${z.prettifyError(result.error)}`
        );
    }

    const { environment, apiUrl, linkUrl = apiUrl } = result.data;

    return { environment, apiUrl, linkUrl };
}
