import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';
import type { IconName } from '../../assets/icons.ts';
import { type Tone, tones } from '../../theme/colors.ts';
import { useColors } from '../../theme/useColors.ts';
import { Icon } from './Icon.tsx';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
    const colors = useColors();
    const { foreground, background } = tones[tone];

    return (
        <Avatar.Icon
            aria-hidden
            size={size}
            icon={() => <Icon name={icon} color={foreground} size={Math.round(size * 0.52)} />}
            style={{ backgroundColor: colors[background] }}
        />
    );
}
