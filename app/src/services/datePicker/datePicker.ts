import type { ComponentType } from 'react';

export interface CalendarProps {
    value: Date;
    minimumDate: Date;
    maximumDate: Date;
    accentColor: string;
    accessibilityLabel: string;
    onSelect: (date: Date) => void;
    onDismiss: () => void;
}

export interface DatePicker {
    /** Open while mounted: inline on iOS, and a dialog on Android. Unmount it in `onSelect` and `onDismiss`. */
    Calendar: ComponentType<CalendarProps>;
}
