import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { Icon } from '../components/atoms/Icon.tsx';
import type { ColorName } from '../theme/colors.ts';
import { radii } from '../theme/tokens.ts';
import { useColors } from '../theme/useColors.ts';
import type { IconName } from './icons.ts';

const badges = {
    empty: { icon: 'add', color: 'primary' },
    offline: { icon: 'offline', color: 'onSurfaceVariant' },
    denied: { icon: 'lock', color: 'warning' },
    location: { icon: 'location', color: 'primary' },
    camera: { icon: 'camera', color: 'primary' },
    success: { icon: 'check', color: 'success' },
    unavailable: { icon: 'close', color: 'onSurfaceVariant' },
} as const satisfies Record<string, { icon: IconName; color: ColorName }>;

export type IllustrationName = keyof typeof badges;

/** The two cards of the logo, with a badge that names the outcome. */
export function OutcomeIllustration({ name, size }: { name: IllustrationName; size: number }): ReactElement {
    const colors = useColors();
    const badge = badges[name];
    const badgeSize = size * 0.32;
    const iconSize = badgeSize * 0.54;

    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 160 160">
                <Circle cx={80} cy={80} r={78} fill={colors.surfaceVariant} />
                <G transform="rotate(-9 62 64)">
                    <Rect x={16} y={35} width={92} height={60} rx={9} fill={colors.primaryContainer} />
                    <Circle cx={35} cy={55} r={9} fill={colors.primary} opacity={0.45} />
                    <Rect x={50} y={49} width={42} height={5} rx={2.5} fill={colors.primary} opacity={0.45} />
                </G>
                <G transform="rotate(7 96 100)">
                    <Rect
                        x={50}
                        y={70}
                        width={92}
                        height={60}
                        rx={9}
                        fill={colors.surface}
                        stroke={colors.outlineVariant}
                        strokeWidth={1.5}
                    />
                    <Circle cx={69} cy={90} r={9} fill={colors.outlineVariant} />
                    <Rect x={84} y={88} width={30} height={5} rx={2.5} fill={colors.outlineVariant} />
                    <Rect x={60} y={108} width={62} height={4} rx={2} fill={colors.outlineVariant} />
                    <Rect x={60} y={117} width={40} height={4} rx={2} fill={colors.outlineVariant} />
                </G>
            </Svg>
            <View
                style={[
                    styles.badge,
                    { width: badgeSize, height: badgeSize },
                    { backgroundColor: colors[badge.color], borderColor: colors.surface },
                ]}
            >
                <Icon name={badge.icon} color="surface" size={iconSize} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: '29%',
        right: 0,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        borderWidth: 3,
    },
});
