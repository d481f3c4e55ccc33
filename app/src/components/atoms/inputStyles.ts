import { StyleSheet } from 'react-native';
import { radii, spacing, typography } from '../../theme/tokens.ts';

export const inputStyles = StyleSheet.create({
    box: {
        minHeight: 56,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderWidth: 1,
        borderRadius: radii.control,
    },
    // No lineHeight: iOS misplaces the text of a single-line input that has one. The box shows the focus.
    text: {
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        minHeight: typography.body.lineHeight,
        padding: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
