import type { ReactElement } from 'react';
import { AppText } from './AppText.tsx';

export interface InputMessageProps {
    error?: string;
    hint?: string;
}

/** The line under an input: its error if it has one, otherwise its hint. */
export function InputMessage({ error, hint }: InputMessageProps): ReactElement | null {
    if (error) {
        return (
            <AppText role="alert" aria-live="polite" variant="bodySmall" color="error">
                {error}
            </AppText>
        );
    }

    return hint ? (
        <AppText variant="caption" color="onSurfaceVariant">
            {hint}
        </AppText>
    ) : null;
}
