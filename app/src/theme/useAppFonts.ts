import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './tokens.ts';

/** Returns whether loading has finished. After a failure, text renders in the system font. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts({
        [fontFamilies.regular]: Roboto_400Regular,
        [fontFamilies.medium]: Roboto_500Medium,
        [fontFamilies.bold]: Roboto_700Bold,
    });

    return isLoaded || error !== null;
}
