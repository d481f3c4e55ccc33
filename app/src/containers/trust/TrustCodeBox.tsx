import { formatCode, type TrustShare } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';

export function TrustCodeBox({ trustShare }: { trustShare: TrustShare }): ReactElement {
    const { t } = useTranslation('trust');
    const colors = useColors();

    return (
        <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
            <AppText variant="caption" color="onSurfaceVariant">
                {t('detail.code')}
            </AppText>
            <AppText variant="display" align="center" selectable style={styles.code}>
                {formatCode(trustShare.code)}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
                {t('detail.expiry', { time: formatDateTime(trustShare.expiresAt) })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.control },
    code: { letterSpacing: 3 },
});
