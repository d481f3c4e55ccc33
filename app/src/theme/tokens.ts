export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { tag: 4, control: 8, card: 12, sheet: 16, round: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

export const fontFamilies = { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold' };

// Each weight is its own family. A fontWeight on top of it would make Android fall back to the system font.
export const typography = {
    display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
    headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
    title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
    subtitle: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
    bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
    captionStrong: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;
