import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type IconName, icons } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { useColors } from '../../theme/useColors.ts';

interface IconProps {
    name: IconName;
    color?: ColorName;
    size?: number;
    strokeWidth?: number;
}

export function Icon({ name, color = 'onSurfaceVariant', size = 24, strokeWidth = 1.5 }: IconProps): ReactElement {
    const colors = useColors();
    const Glyph = icons[name];

    return (
        <View aria-hidden>
            <Glyph width={size} height={size} color={colors[color]} strokeWidth={strokeWidth} />
        </View>
    );
}
