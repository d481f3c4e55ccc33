import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** In points. Content that exactly fills the viewport can measure a fraction more. */
const ROUNDING_TOLERANCE = 1;

interface Overflow {
    isOverflowing: boolean;
    measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Tracks whether the content of the scroll view that gets `measurementProps` is taller than its viewport. */
export function useOverflow(): Overflow {
    const heights = useRef({ viewport: Infinity, content: 0 });
    const [isOverflowing, setIsOverflowing] = useState(false);

    function setHeight(key: 'viewport' | 'content', height: number): void {
        heights.current[key] = height;
        setIsOverflowing(heights.current.content > heights.current.viewport + ROUNDING_TOLERANCE);
    }

    return {
        isOverflowing,
        measurementProps: {
            onLayout: (event) => setHeight('viewport', event.nativeEvent.layout.height),
            onContentSizeChange: (_width, height) => setHeight('content', height),
        },
    };
}
