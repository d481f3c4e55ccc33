import type { ReactElement } from 'react';
import type { IconName } from '../../assets/icons.ts';
import { type Tone, tones } from '../../theme/colors.ts';
import { Icon } from './Icon.tsx';
import { TintedCircle } from './TintedCircle.tsx';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone;
    size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
    return (
        <TintedCircle tone={tone} size={size}>
            <Icon name={icon} color={tones[tone].foreground} size={Math.round(size * 0.52)} />
        </TintedCircle>
    );
}
