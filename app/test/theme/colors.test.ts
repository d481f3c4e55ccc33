import { darkColors, lightColors, tones } from '../../src/theme/colors.ts';

// The thresholds and formulas of WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function calculateLuminance(hexColor: string) {
    const [red, green, blue] = [1, 3, 5].map((index) => {
        const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;

        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: string[]) {
    const luminances = hexColors.map(calculateLuminance);

    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
    ['onPrimary', 'primary'],
    ['onSurface', 'surface'],
    ...Object.values(tones).flatMap(({ foreground, background }) => [
        [foreground, background],
        [foreground, 'surface'],
        [foreground, 'surfaceVariant'],
        ['onSurface', background],
    ]),
];

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('the %s theme', (_name, colors) => {
    test.each(TEXT_PAIRS)('has readable %s text on %s', (foreground, background) => {
        expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test.each(['outline', 'star'])('has a visible %s color on the surface', (name) => {
        expect(calculateContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
});
