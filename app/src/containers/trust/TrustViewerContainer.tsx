import { formatCode } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { TrustCodeForm } from './TrustCodeForm.tsx';
import { TrustSummaryResult } from './TrustSummaryResult.tsx';

interface TrustViewerContainerProps {
    /** Undefined shows the code entry form. */
    code: string | undefined;
    onCodeChange: (code: string | undefined) => void;
    onDirtyChange: (isDirty: boolean) => void;
}

export function TrustViewerContainer({ code, onCodeChange, onDirtyChange }: TrustViewerContainerProps): ReactElement {
    const [initialText, setInitialText] = useState('');

    function showForm(text: string): void {
        setInitialText(text);
        onCodeChange(undefined);
    }

    return code === undefined ? (
        <TrustCodeForm initialText={initialText} onDirtyChange={onDirtyChange} onSubmit={onCodeChange} />
    ) : (
        <TrustSummaryResult
            code={code}
            onEditCode={() => showForm(formatCode(code))}
            onCheckAnotherCode={() => showForm('')}
        />
    );
}
