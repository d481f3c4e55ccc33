import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDatePicker } from '../../../src/services/datePicker/nativeDatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Calendar } = createNativeDatePicker();
const DATES = { minimumDate: new Date(2027, 0, 1), value: new Date(2027, 0, 2), maximumDate: new Date(2027, 0, 30) };
const isAndroid = Platform.OS === 'android';

function getNativeProps() {
    return (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('limits the calendar to the given range', async () => {
    await render(<Calendar {...DATES} />);

    expect(getNativeProps()).toMatchObject({ mode: 'date', ...DATES });
});

test('passes on the selected date', async () => {
    const onSelect = jest.fn();
    await render(<Calendar {...DATES} onSelect={onSelect} />);

    getNativeProps().onValueChange({}, DATES.maximumDate);

    expect(onSelect).toHaveBeenCalledWith(DATES.maximumDate);
});

test('does not reopen the Android dialog when a callback changes', async () => {
    const { rerender } = await render(<Calendar {...DATES} onSelect={jest.fn()} />);

    await rerender(<Calendar {...DATES} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
