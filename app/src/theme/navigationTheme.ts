import type { Theme } from '@react-navigation/native';
import { type Colors, darkColors, lightColors } from './colors.ts';
import { fontFamilies } from './tokens.ts';

const fonts: Theme['fonts'] = {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

function getNavigationColors(colors: Colors): Theme['colors'] {
    return {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.secondaryContainer,
        notification: colors.primary,
    };
}

export const lightNavigationTheme: Theme = { dark: false, colors: getNavigationColors(lightColors), fonts };
export const darkNavigationTheme: Theme = { dark: true, colors: getNavigationColors(darkColors), fonts };
