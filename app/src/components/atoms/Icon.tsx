import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getIconSvg, type IconName } from '../../assets/icons.ts';
import type { ColorName } from '../../theme/colors.ts';
import { useColors } from '../../theme/useColors.ts';

interface IconProps {
    name: IconName;
    color?: ColorName;
    size?: number;
}

export function Icon({ name, color = 'onSurfaceVariant', size = 24 }: IconProps): ReactElement {
    const colors = useColors();

    return (
        <View aria-hidden>
            <SvgXml xml={getIconSvg(name)} override={{ width: size, height: size, color: colors[color] }} />
        </View>
    );
}
