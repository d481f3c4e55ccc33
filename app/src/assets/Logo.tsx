import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../theme/useColors.ts';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
    const colors = useColors();

    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Rect x={5} y={12} width={40} height={27} rx={6} fill={colors.primary} transform="rotate(-10 25 25)" />
            <G transform="rotate(7 39 39)">
                <Rect
                    x={20}
                    y={26}
                    width={38}
                    height={26}
                    rx={5}
                    fill={colors.surface}
                    stroke={colors.primary}
                    strokeWidth={3}
                />
                <Circle cx={31} cy={39} r={4.5} fill={colors.primary} />
                <Rect x={39} y={34.5} width={13} height={3} rx={1.5} fill={colors.primary} />
                <Rect x={39} y={40.5} width={9} height={3} rx={1.5} fill={colors.primary} />
            </G>
        </Svg>
    );
}
