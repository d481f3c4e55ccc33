import type { ReactElement } from 'react';
import { useColors } from '../../theme/useColors.ts';
import type { PressHandler } from '../usePressGuard.ts';
import { AppText } from './AppText.tsx';
import { Column } from './Column.tsx';
import { Icon } from './Icon.tsx';
import { InputMessage } from './InputMessage.tsx';
import { inputStyles } from './inputStyles.ts';
import { Row } from './Row.tsx';
import { Touchable } from './Touchable.tsx';

interface SelectFieldProps {
    label: string;
    value: string;
    onPress: PressHandler;
    error?: string;
}

export function SelectField({ label, value, onPress, error }: SelectFieldProps): ReactElement {
    const colors = useColors();

    return (
        <Column gap="xs">
            <Touchable
                aria-label={`${label}, ${value}`}
                onPress={onPress}
                style={[inputStyles.box, { borderColor: error ? colors.error : colors.outline }]}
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
            <InputMessage error={error} />
        </Column>
    );
}
