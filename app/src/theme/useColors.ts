import { useTheme } from 'react-native-paper';
import type { Colors } from './colors.ts';
import type { PaperTheme } from './paperTheme.ts';

export function useColors(): Colors {
    return useTheme<PaperTheme>().colors;
}
