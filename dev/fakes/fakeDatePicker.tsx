import type { CalendarProps, DatePicker } from '@ambocard/app/services/datePicker/datePicker.ts';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

/** One button for each selectable day, named by its ISO date. */
function FakeCalendar({ value, minimumDate, maximumDate, accentColor, onSelect }: CalendarProps): ReactElement {
    return (
        <View style={styles.grid}>
            {eachDayOfInterval({ start: minimumDate, end: maximumDate }).map((day) => (
                <Pressable
                    key={day.getTime()}
                    role="button"
                    aria-label={format(day, 'yyyy-MM-dd')}
                    style={[styles.day, isSameDay(day, value) && { borderColor: accentColor }]}
                    onPress={() => onSelect(day)}
                >
                    <Text style={{ color: accentColor }}>{format(day, 'd')}</Text>
                </Pressable>
            ))}
        </View>
    );
}

export function createFakeDatePicker(): DatePicker {
    return { Calendar: FakeCalendar };
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    day: {
        width: '14.28%',
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: 8,
        borderColor: 'transparent',
    },
});
