import type { ReactElement } from 'react';
import { getInitials } from '../../formatting/members.ts';
import { type Tone, tones } from '../../theme/colors.ts';
import { AppText } from './AppText.tsx';
import { IconCircle } from './IconCircle.tsx';
import { TintedCircle } from './TintedCircle.tsx';

const AVATAR_TONES: Tone[] = ['neutral', 'primary', 'accent', 'warning'];

/** Depends only on the first letter, so the color stays when a first name becomes a full name. */
function getAvatarTone(name: string): Tone {
    return AVATAR_TONES[name.charCodeAt(0) % AVATAR_TONES.length] ?? 'neutral';
}

export function Avatar({ name, size = 44 }: { name: string | null; size?: number }): ReactElement {
    if (!name) {
        return <IconCircle icon="profile" tone="neutral" size={size} />;
    }

    const tone = getAvatarTone(name);

    return (
        <TintedCircle tone={tone} size={size}>
            <AppText
                variant="subtitle"
                color={tones[tone].foreground}
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {getInitials(name)}
            </AppText>
        </TintedCircle>
    );
}
