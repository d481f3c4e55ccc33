import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from './AppText.tsx';
import { Column } from './Column.tsx';
import { InputMessage, type InputMessageProps } from './InputMessage.tsx';
import { inputStyles } from './inputStyles.ts';

export type TextFieldProps = TextInputProps & InputMessageProps & { label: string; ref?: Ref<{ focus: () => void }> };

export function TextField({
    label,
    error,
    hint,
    ref,
    style,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const colors = useColors();
    const inputRef = useRef<TextInputInstance>(null);
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.primary : colors.outline;

    function focusInput(): void {
        inputRef.current?.focus();
    }

    useImperativeHandle(ref, () => ({ focus: focusInput }));

    return (
        <Column gap="xs">
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={focusInput}
                style={[inputStyles.box, { borderColor: error ? colors.error : validBorderColor }]}
            >
                <AppText aria-hidden variant="caption" color={isFocused && !error ? 'primary' : 'onSurfaceVariant'}>
                    {label}
                </AppText>
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    placeholderTextColor={colors.onSurfaceVariant}
                    cursorColor={colors.primary}
                    {...inputProps}
                    ref={inputRef}
                    style={[
                        inputStyles.text,
                        inputProps.multiline && styles.multiline,
                        { color: colors.onSurface },
                        style,
                    ]}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                />
            </Pressable>
            <InputMessage error={error} hint={hint} />
        </Column>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
