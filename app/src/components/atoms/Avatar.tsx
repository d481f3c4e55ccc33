import type { ReactElement } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { getInitials } from '../../formatting/members.ts';
import { type Tone, tones } from '../../theme/colors.ts';
import { fontFamilies } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { IconCircle } from './IconCircle.tsx';

const AVATAR_TONES: Tone[] = ['neutral', 'primary', 'accent', 'warning'];

/** Depends only on the first letter, so the color stays when a first name becomes a full name. */
function getAvatarTone(name: string): Tone {
    return AVATAR_TONES[name.charCodeAt(0) % AVATAR_TONES.length] ?? 'neutral';
}

export function Avatar({ name, size = 44 }: { name: string | null; size?: number }): ReactElement {
    const colors = useColors();

    if (!name) {
        return <IconCircle icon="profile" tone="neutral" size={size} />;
    }

    const { foreground, background } = tones[getAvatarTone(name)];

    return (
        <PaperAvatar.Text
            aria-hidden
            label={getInitials(name)}
            size={size}
            color={colors[foreground]}
            maxFontSizeMultiplier={1}
            labelStyle={{ fontFamily: fontFamilies.medium, fontSize: size * 0.36, lineHeight: size * 0.5 }}
            style={{ backgroundColor: colors[background] }}
        />
    );
}
