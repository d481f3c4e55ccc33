import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, darkColors, lightColors } from './colors.ts';
import { fontFamilies, radii, typography } from './tokens.ts';

export type PaperTheme = MD3Theme & { colors: Colors };

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): PaperTheme {
    const paperFonts = configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } });

    return {
        ...baseTheme,
        roundness: radii.control,
        fonts: { ...paperFonts, ...typography, bodySmall: { ...paperFonts.bodySmall, ...typography.bodySmall } },
        colors: {
            ...baseTheme.colors,
            ...colors,
            background: colors.surface,
            inverseSurface: colors.onSurface,
            inverseOnSurface: colors.surface,
        },
    };
}

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors);
