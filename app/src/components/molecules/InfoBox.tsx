import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { Row } from '../atoms/Row.tsx';

export function InfoBox({ icon = 'info', children }: { icon?: IconName; children: ReactNode }): ReactElement {
    const colors = useColors();

    return (
        <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
            <Row gap="md">
                <Icon name={icon} size={20} />
                <AppText variant="bodySmall" color="onSurfaceVariant">
                    {children}
                </AppText>
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { padding: spacing.md, borderRadius: radii.control },
});
