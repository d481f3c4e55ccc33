export const lightColors = {
    primary: '#5136C2',
    onPrimary: '#FFFFFF',
    primaryContainer: '#EEEBFB',
    surface: '#FFFFFF',
    surfaceVariant: '#F6F9FB',
    secondaryContainer: '#EDF2F9',
    onSurface: '#14161F',
    onSurfaceVariant: '#566B89',
    outline: '#7A8FAD',
    outlineVariant: '#D2DDEC',
    accent: '#0B6B6B',
    accentContainer: '#E0F4F4',
    success: '#256B29',
    successContainer: '#E8F5E9',
    warning: '#8A5A00',
    warningContainer: '#FFF4E5',
    error: '#C62828',
    errorContainer: '#FDECEA',
    star: '#B87400',
    backdrop: '#14161F80',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
    primary: '#B7A8FF',
    onPrimary: '#1D1150',
    primaryContainer: '#2B2452',
    surface: '#11131A',
    surfaceVariant: '#1A1E28',
    secondaryContainer: '#222938',
    onSurface: '#ECEFF6',
    onSurfaceVariant: '#A3B2C9',
    outline: '#74859F',
    outlineVariant: '#313B4E',
    accent: '#7FD6D2',
    accentContainer: '#123233',
    success: '#8FD694',
    successContainer: '#17301B',
    warning: '#F2C069',
    warningContainer: '#372A10',
    error: '#FF9C94',
    errorContainer: '#3F1B1A',
    star: '#F2C069',
    backdrop: '#000000B3',
};

/** The same in both themes, because many scanners cannot read an inverted QR code. */
export const qrCodeColors = { foreground: lightColors.onSurface, background: lightColors.surface };

/** The color pairs of tinted elements: tags, banners, avatars and icon circles. */
export const tones = {
    neutral: { foreground: 'onSurfaceVariant', background: 'secondaryContainer' },
    primary: { foreground: 'primary', background: 'primaryContainer' },
    accent: { foreground: 'accent', background: 'accentContainer' },
    success: { foreground: 'success', background: 'successContainer' },
    warning: { foreground: 'warning', background: 'warningContainer' },
    error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
