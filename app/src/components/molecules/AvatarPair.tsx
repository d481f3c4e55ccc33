import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/useColors.ts';
import { Avatar } from '../atoms/Avatar.tsx';
import { Row } from '../atoms/Row.tsx';

const AVATAR_SIZE = 52;
const DOT_OFFSETS = [3, 13, 23, 33];

export function AvatarPair({
    leftName,
    rightName,
}: {
    leftName: string | null;
    rightName: string | null;
}): ReactElement {
    const colors = useColors();

    return (
        <Row gap="md" justify="center">
            <Avatar name={leftName} size={AVATAR_SIZE} />
            <Svg width={36} height={4} aria-hidden>
                {DOT_OFFSETS.map((offset) => (
                    <Circle key={offset} cx={offset} cy={2} r={2} fill={colors.outline} />
                ))}
            </Svg>
            <Avatar name={rightName} size={AVATAR_SIZE} />
        </Row>
    );
}
