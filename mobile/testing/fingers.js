/* global jest */
// What a coach does to the screen. Each waits for its control, as a coach would.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** The topmost button of this name: a sheet's comes after that of the screen beneath. */
export async function button(name) {
  return (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
}

export async function press(...names) {
  for (const name of names) fireEvent.press(await button(name));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The tile for `level` among the five that `group` names: a pillar or a player. */
export async function band(group, level) {
  const tiles = within(await screen.findByLabelText(group));
  return tiles.getByRole('radio', { name: new RegExp(`^${level},`) });
}

/** Chooses `moment` in Android's dialog, or on the wheel of iOS. */
export async function pick(label, moment) {
  const dialog = jest
    .spyOn(DateTimePickerAndroid ?? { open() {} }, 'open')
    .mockImplementation(() => {});
  await press(new RegExp(`^${label}:`));
  if (Platform.OS === 'android')
    return act(() => dialog.mock.lastCall[0].onValueChange({}, moment));
  fireEvent(
    await waitFor(() => screen.UNSAFE_getByType(DateTimePicker)),
    'valueChange',
    {},
    moment,
  );
  await press('Done');
}
