declare namespace NodeJS {
    /** The variables that app.config.ts reads at build time. */
    interface ProcessEnv {
        APP_ENV?: string;
        EXPO_PUBLIC_API_URL?: string;
        EXPO_PUBLIC_LINK_URL?: string;
        /** Without it, the app gets no push token. */
        EAS_PROJECT_ID?: string;
        /** The path of the Firebase configuration file, which push on Android needs. */
        GOOGLE_SERVICES_JSON?: string;
    }
}
