import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { IconButton } from '../atoms/IconButton.tsx';
import { Overlay } from './Overlay.tsx';

const ENTRY_OFFSET = 96;
const ENTRY_ANIMATION_MS = 160;

interface SheetPanelProps extends PropsWithChildren {
    title: string;
    onDismiss: () => void;
    footer?: ReactNode;
}

function SheetPanel({ title, onDismiss, footer, children }: SheetPanelProps): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const maxHeight = useSafeAreaFrame().height - insets.top - spacing.xxl;
    const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));

    useEffect(() => {
        Animated.timing(translateY, { toValue: 0, duration: ENTRY_ANIMATION_MS, useNativeDriver: true }).start();
    }, [translateY]);

    return (
        <Animated.View
            role="dialog"
            aria-label={title}
            style={[
                styles.panel,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                { maxHeight, paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
        >
            <View style={styles.header}>
                <AppText role="heading" variant="title" numberOfLines={3}>
                    {title}
                </AppText>
                <IconButton icon="close" label={t('actions.close')} color="onSurface" onPress={onDismiss} />
            </View>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
                {children}
            </ScrollView>
            {footer ? <View style={styles.section}>{footer}</View> : null}
        </Animated.View>
    );
}

export function BottomSheet({ visible, ...panelProps }: SheetPanelProps & { visible: boolean }): ReactElement | null {
    if (!visible) {
        return null;
    }

    return (
        <Overlay onDismiss={panelProps.onDismiss} style={styles.overlay}>
            <SheetPanel {...panelProps} />
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'flex-end', marginBottom: 0 },
    panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderTopWidth: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingVertical: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
