import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker } from './datePicker.ts';

function InlineCalendar({ onSelect, ...props }: CalendarProps): ReactElement {
    return <DateTimePicker {...props} mode="date" display="inline" onValueChange={(_event, date) => onSelect(date)} />;
}

/** Uses the imperative API, because the component reopens the dialog whenever a callback's identity changes. */
function DialogCalendar({ value, minimumDate, maximumDate, onSelect, onDismiss }: CalendarProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value,
            minimumDate,
            maximumDate,
            onValueChange: (_event, date) => onSelect(date),
            onDismiss,
        })
    );

    useEffect(() => {
        openDialog();

        return () => void DateTimePickerAndroid.dismiss('date');
    }, []);

    return null;
}

export function createNativeDatePicker(): DatePicker {
    return { Calendar: Platform.OS === 'android' ? DialogCalendar : InlineCalendar };
}
