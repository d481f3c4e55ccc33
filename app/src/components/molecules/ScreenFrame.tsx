import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { useOverflow } from '../useOverflow.ts';
import { useRefreshControl } from '../useRefreshControl.tsx';

export interface ScreenFrameProps extends PropsWithChildren {
    /** Pinned under the body, and above the keyboard. */
    footer?: ReactNode;
    onRefresh?: () => Promise<unknown>;
    /** With false, the children fill the body, without a gutter. */
    scrollable?: boolean;
    /** By default, the divider shows when the scrollable body overflows. */
    hasFooterDivider?: boolean;
}

export function ScreenFrame({
    footer,
    onRefresh,
    scrollable = true,
    hasFooterDivider,
    children,
}: ScreenFrameProps): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const headerHeight = use(HeaderHeightContext) ?? 0;
    const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
    const refreshControl = useRefreshControl(onRefresh);
    const { isOverflowing, measurementProps } = useOverflow();
    const borderTopColor = (hasFooterDivider ?? isOverflowing) ? colors.outlineVariant : 'transparent';

    // The header and the tab bar apply their own insets.
    const safeAreaStyle = {
        paddingTop: headerHeight > 0 ? 0 : insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    // Android needs the padding behavior too: an edge-to-edge window does not resize for the keyboard.
    return (
        <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.surface }]}>
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
                {scrollable ? (
                    <ScrollView
                        {...measurementProps}
                        contentContainerStyle={styles.body}
                        keyboardShouldPersistTaps="handled"
                        refreshControl={refreshControl}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer ? <View style={[styles.footer, { borderTopColor }]}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
