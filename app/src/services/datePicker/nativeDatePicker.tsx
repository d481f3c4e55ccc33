import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CalendarProps, DatePicker } from './datePicker.ts';

function NativeCalendar({ onSelect, ...props }: CalendarProps): ReactElement {
    return (
        <DateTimePicker
            {...props}
            mode="date"
            display={Platform.OS === 'ios' ? 'inline' : 'default'}
            onValueChange={(_event, date) => onSelect(date)}
        />
    );
}

export function createNativeDatePicker(): DatePicker {
    return { Calendar: NativeCalendar };
}
