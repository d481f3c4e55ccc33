export interface DeviceInfo {
    /** Returns BCP 47 tags in the user's order of preference. */
    getLanguageTags: () => string[];
    /** Returns an ISO 3166-1 alpha-2 code. */
    getRegionCode: () => string | null;
    /** Returns the model name. The user-assigned name often contains a person's name, so it is not read. */
    getDeviceName: () => string | null;
}
