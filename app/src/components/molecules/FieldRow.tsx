import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { PendingSyncTag } from '../atoms/PendingSyncTag.tsx';
import { Row } from '../atoms/Row.tsx';
import { Touchable } from '../atoms/Touchable.tsx';
import type { PressHandler } from '../usePressGuard.ts';

interface FieldRowProps {
    icon: IconName;
    label: string;
    value: string;
    isPending?: boolean;
    onPress?: PressHandler;
    /** Rendered beside the pressable area, so it can be a control of its own. */
    trailing?: ReactNode;
}

export function FieldRow({ icon, label, value, isPending, onPress, trailing }: FieldRowProps): ReactElement {
    const { t } = useTranslation();
    const style = [styles.main, !trailing && styles.endPadding];
    const content = (
        <>
            <Icon name={icon} size={22} />
            <Row grow wrap gap="xs" justify="space-between">
                <View style={styles.text}>
                    <AppText variant="caption" color="onSurfaceVariant">
                        {label}
                    </AppText>
                    <AppText selectable={!onPress}>{value}</AppText>
                </View>
                {isPending && <PendingSyncTag />}
            </Row>
        </>
    );

    return (
        <Row gap="none">
            {onPress ? (
                <Touchable
                    aria-label={`${label}, ${value}`}
                    accessibilityHint={isPending ? t('pendingSync') : undefined}
                    onPress={onPress}
                    style={style}
                >
                    {content}
                    {!trailing && <Icon name="chevronRight" size={20} />}
                </Touchable>
            ) : (
                <View style={style}>{content}</View>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </Row>
    );
}

const styles = StyleSheet.create({
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { maxWidth: '100%' },
    endPadding: { paddingRight: spacing.lg },
    trailing: { alignItems: 'center', minWidth: TOUCH_TARGET_SIZE, marginRight: 2 },
});
