import { z } from 'zod';

export interface PageSettings {
    operatorName: string;
    operatorEmail: string;
    /** The pages link only to the stores whose URL is set. */
    appStoreUrl?: string;
    playStoreUrl?: string;
    /** "<team ID>.<bundle identifier>". Without it, iOS opens links in the browser. */
    iosAppId?: string;
    androidPackageName: string;
    /** SHA-256 fingerprints of the signing certificates. Without one, Android opens links in the browser. */
    androidCertificateFingerprints: string[];
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https URL' });

const fingerprintSchema = z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Expected 32 hexadecimal bytes, separated by colons');

export const pageEnvironmentSchema = z.object({
    OPERATOR_NAME: z.string().trim().min(1),
    OPERATOR_EMAIL: z.email(),
    APP_STORE_URL: storeUrlSchema.optional(),
    PLAY_STORE_URL: storeUrlSchema.optional(),
    IOS_APP_ID: z
        .string()
        .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'Expected "<team ID>.<bundle identifier>"')
        .optional(),
    ANDROID_PACKAGE_NAME: z.string().default('app.ambocard'),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
        .string()
        .transform((list) => list.split(','))
        .pipe(z.array(fingerprintSchema))
        .default([]),
});

export function createPageSettings(environment: z.infer<typeof pageEnvironmentSchema>): PageSettings {
    return {
        operatorName: environment.OPERATOR_NAME,
        operatorEmail: environment.OPERATOR_EMAIL,
        appStoreUrl: environment.APP_STORE_URL,
        playStoreUrl: environment.PLAY_STORE_URL,
        iosAppId: environment.IOS_APP_ID,
        androidPackageName: environment.ANDROID_PACKAGE_NAME,
        androidCertificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
    };
}
