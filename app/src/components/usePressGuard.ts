import { createContext, use, useRef, useState } from 'react';

/** A handler that returns a promise keeps its control busy until the promise settles. */
export type PressHandler = () => unknown;

/** Receives the rejection of a press handler. */
export const PressErrorContext = createContext<(error: unknown) => void>((error) => {
    throw error;
});

interface PressGuard {
    isRunning: boolean;
    handlePress: () => void;
}

/** Ignores presses while the promise of the previous press is pending, so that a double tap acts once. */
export function usePressGuard(onPress: PressHandler | undefined): PressGuard {
    const onError = use(PressErrorContext);
    const [isRunning, setIsRunning] = useState(false);
    // The second tap can arrive before the state above has rendered.
    const isLocked = useRef(false);

    function setLocked(value: boolean): void {
        isLocked.current = value;
        setIsRunning(value);
    }

    function handlePress(): void {
        if (isLocked.current) {
            return;
        }

        const result = onPress?.();

        if (result instanceof Promise) {
            setLocked(true);
            result.finally(() => setLocked(false)).catch(onError);
        }
    }

    return { isRunning, handlePress };
}
