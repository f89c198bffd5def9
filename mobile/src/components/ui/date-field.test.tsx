import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from './date-field';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function pick(field: string, moment: Date) {
  fireEvent.press(screen.getByRole('button', { name: field }));
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.({} as never, moment);
    return;
  }
  fireEvent(
    await waitFor(() => screen.UNSAFE_getByType(DateTimePicker)),
    'valueChange',
    {},
    moment,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('the phone’s picker gives the local day and time as text', async () => {
  const onChange = jest.fn();
  render(
    <>
      <DateField label="Date" value="2027-01-06" onChange={onChange} />
      <TimeField label="Start" value="" onChange={onChange} />
    </>,
  );
  const lateEvening = new Date(2027, 2, 9, 23, 45);
  await pick('Date: 6 Jan 2027', lateEvening);
  await pick('Start: Pick a time', lateEvening);
  expect(onChange.mock.calls).toEqual([['2027-03-09'], ['23:45']]);
});
