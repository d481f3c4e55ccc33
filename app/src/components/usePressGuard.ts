import { useRef, useState } from 'react';

/** A handler that returns a promise keeps its control busy until the promise settles. */
export type PressHandler = () => unknown;

interface PressGuard {
    isRunning: boolean;
    handlePress: () => void;
}

/** Ignores presses while the promise of the previous press is pending, so that a double tap acts once. */
export function usePressGuard(onPress: PressHandler | undefined): PressGuard {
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
            void result.finally(() => setLocked(false));
        }
    }

    return { isRunning, handlePress };
}
