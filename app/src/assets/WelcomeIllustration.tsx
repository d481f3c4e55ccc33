import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme/useColors.ts';

const ASPECT_RATIO = 300 / 240;

export function WelcomeIllustration({ height = 240 }: { height?: number }): ReactElement {
    const colors = useColors();

    return (
        <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 300 240" aria-hidden>
            <Circle cx={150} cy={120} r={118} fill={colors.surfaceVariant} />
            <G transform="rotate(-9 110 92)">
                <Rect x={22} y={36} width={176} height={112} rx={14} fill={colors.primary} />
                <Circle cx={56} cy={75} r={17} fill={colors.onPrimary} opacity={0.7} />
                <Rect x={84} y={62} width={84} height={9} rx={4.5} fill={colors.onPrimary} />
                <Rect x={84} y={80} width={56} height={7} rx={3.5} fill={colors.onPrimary} opacity={0.6} />
                <Rect x={40} y={113} width={90} height={7} rx={3.5} fill={colors.onPrimary} opacity={0.6} />
            </G>
            <G transform="rotate(7 194 158)">
                <Rect
                    x={106}
                    y={102}
                    width={176}
                    height={112}
                    rx={14}
                    fill={colors.surface}
                    stroke={colors.outlineVariant}
                    strokeWidth={2}
                />
                <Circle cx={139} cy={141} r={17} fill={colors.accent} opacity={0.3} />
                <Rect x={167} y={127} width={76} height={9} rx={4.5} fill={colors.onSurface} />
                <Rect x={167} y={145} width={52} height={7} rx={3.5} fill={colors.outlineVariant} />
                <Rect x={124} y={177} width={118} height={7} rx={3.5} fill={colors.outlineVariant} />
                <Rect x={124} y={192} width={78} height={7} rx={3.5} fill={colors.outlineVariant} />
            </G>
            <Circle cx={270} cy={111} r={22} fill={colors.success} stroke={colors.surface} strokeWidth={3} />
            <Path
                d="M260 111l7 8 13-15"
                fill="none"
                stroke={colors.surface}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
