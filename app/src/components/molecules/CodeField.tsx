import { CODE_FORMATS, formatCode, type CodeKind } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../atoms/TextField.tsx';

interface CodeFieldProps {
    control: Control<{ text: string }>;
    kind: CodeKind;
    label: string;
    onSubmit: () => void;
}

/** The input for a typed code or a pasted link. */
export function CodeField({ control, kind, label, onSubmit }: CodeFieldProps): ReactElement {
    const { field, fieldState } = useController({ control, name: 'text' });

    return (
        <TextField
            label={label}
            placeholder={formatCode('X'.repeat(CODE_FORMATS[kind].length))}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            returnKeyType="go"
            onChangeText={field.onChange}
            onSubmitEditing={() => onSubmit()}
        />
    );
}
