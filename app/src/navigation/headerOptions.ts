import { typography } from '../theme/tokens.ts';

/** The header options that the stack and the tabs share. */
export const headerOptions = {
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: typography.subtitle.fontFamily, fontSize: typography.subtitle.fontSize },
} as const;
