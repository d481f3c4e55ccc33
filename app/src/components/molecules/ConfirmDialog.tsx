import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Button } from '../atoms/Button.tsx';
import { Column } from '../atoms/Column.tsx';
import { Overlay } from './Overlay.tsx';

const MAX_HEIGHT_RATIO = 0.85;

export interface DialogContent {
    title: string;
    message: string;
    confirmLabel: string;
    /** Without it, the dialog has one button. */
    cancelLabel?: string;
    destructive?: boolean;
}

interface ConfirmDialogProps extends DialogContent {
    onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel,
    destructive,
    onClose,
}: ConfirmDialogProps): ReactElement {
    const colors = useColors();
    const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;

    return (
        <Overlay onDismiss={() => onClose(false)} style={styles.overlay}>
            <View
                role="alertdialog"
                aria-label={title}
                style={[
                    styles.dialog,
                    { maxHeight, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                ]}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    <Column gap="sm">
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        <AppText color="onSurfaceVariant">{message}</AppText>
                    </Column>
                    <Column gap="xs">
                        <Button
                            label={confirmLabel}
                            variant={destructive ? 'destructive' : 'primary'}
                            onPress={() => onClose(true)}
                        />
                        {cancelLabel ? (
                            <Button label={cancelLabel} variant="text" onPress={() => onClose(false)} />
                        ) : null}
                    </Column>
                </ScrollView>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: { paddingHorizontal: spacing.xl },
    dialog: { alignSelf: 'center', width: '100%', maxWidth: 400, borderWidth: 1, borderRadius: radii.sheet },
    content: { gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.lg },
});
