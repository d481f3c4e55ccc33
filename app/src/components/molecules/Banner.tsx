import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../assets/icons.ts';
import { type Tone, tones } from '../../theme/colors.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { InlineAction, type InlineActionProps } from '../atoms/InlineAction.tsx';

const defaultIcons: Record<Tone, IconName> = {
    neutral: 'info',
    primary: 'info',
    accent: 'info',
    success: 'checkCircle',
    warning: 'warning',
    error: 'warning',
};

interface BannerProps {
    tone: Tone;
    title: string;
    message?: string;
    icon?: IconName;
    action?: InlineActionProps;
}

export function Banner({ tone, title, message, icon = defaultIcons[tone], action }: BannerProps): ReactElement {
    const colors = useColors();
    const { foreground, background } = tones[tone];

    return (
        <View style={[styles.banner, action && styles.withAction, { backgroundColor: colors[background] }]}>
            <Icon name={icon} color={foreground} size={20} />
            <Column grow>
                <View accessible role="alert" aria-live="polite">
                    <AppText variant="label" color={foreground}>
                        {title}
                    </AppText>
                    {message ? <AppText variant="bodySmall">{message}</AppText> : null}
                </View>
                {action && (
                    <Column align="flex-start">
                        <InlineAction {...action} />
                    </Column>
                )}
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
    withAction: { paddingBottom: 0 },
});
