import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { WelcomeIllustration } from '../../assets/WelcomeIllustration.tsx';
import { AppText } from '../../components/atoms/AppText.tsx';
import { spacing } from '../../theme/tokens.ts';

/** The height in points that the screen needs for everything but the illustration. */
const CONTENT_HEIGHT = 560;
const MIN_ILLUSTRATION_HEIGHT = 80;
const MAX_ILLUSTRATION_HEIGHT = 240;

export function WelcomeIntroduction(): ReactElement {
    const { t } = useTranslation('welcome');
    const illustrationHeight = Math.min(useSafeAreaFrame().height - CONTENT_HEIGHT, MAX_ILLUSTRATION_HEIGHT);

    return (
        <View style={styles.introduction}>
            <AppText variant="headline" color="primary">
                {t('appName')}
            </AppText>
            {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && <WelcomeIllustration height={illustrationHeight} />}
            <AppText role="heading" variant="display" align="center">
                {t('title')}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
                {t('message')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
