import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { formatInputError } from '../../formatting/inputErrors.ts';
import { TextField, type TextFieldProps } from '../atoms/TextField.tsx';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
    control: Control<Values, unknown, Output>;
    name: FieldPathByValue<Values, string | undefined>;
};

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <TextField
                    {...textFieldProps}
                    ref={field.ref}
                    value={field.value ?? ''}
                    error={fieldState.error && formatInputError(fieldState.error.message)}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                />
            )}
        />
    );
}
