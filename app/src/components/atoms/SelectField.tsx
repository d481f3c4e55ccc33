import type { ReactElement } from 'react';
import { useColors } from '../../theme/useColors.ts';
import type { PressHandler } from '../usePressGuard.ts';
import { AppText } from './AppText.tsx';
import { Column } from './Column.tsx';
import { Icon } from './Icon.tsx';
import { inputStyles } from './inputStyles.ts';
import { Row } from './Row.tsx';
import { Touchable } from './Touchable.tsx';

interface SelectFieldProps {
    label: string;
    value: string;
    onPress: PressHandler;
}

export function SelectField({ label, value, onPress }: SelectFieldProps): ReactElement {
    const colors = useColors();

    return (
        <Touchable
            aria-label={`${label}, ${value}`}
            onPress={onPress}
            style={[inputStyles.box, { borderColor: colors.outline }]}
        >
            <Row>
                <Column grow>
                    <AppText variant="caption" color="onSurfaceVariant">
                        {label}
                    </AppText>
                    <AppText>{value}</AppText>
                </Column>
                <Icon name="chevronDown" color="onSurface" />
            </Row>
        </Touchable>
    );
}
