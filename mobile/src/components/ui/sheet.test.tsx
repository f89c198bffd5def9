import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput, View } from 'react-native';
import { Sheet } from './sheet';
import { TextField } from './text-field';
import { showToast, ToastHost } from './toast';

const letLastSheetGo = () => jest.advanceTimersByTime(200);

jest.useFakeTimers();
beforeEach(letLastSheetGo);

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

test('the back button and the backdrop both close a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Add a player" onClose={onClose} />);
  pressAndroidBack();
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('a sheet with typed text asks before it closes', () => {
  const onClose = jest.fn();
  render(<Sheet dirty title="Add a player" onClose={onClose} />);
  pressAndroidBack();
  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(onClose).not.toHaveBeenCalled();

  pressAndroidBack();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast shows once over a sheet, and outlasts it', () => {
  const app = (visible: boolean) => (
    <>
      <ToastHost />
      <Sheet visible={visible} title="Add a player" onClose={jest.fn()} />
    </>
  );
  render(app(true));
  act(() => showToast('Player added'));
  expect(screen.getAllByText('Player added')).toHaveLength(1);
  screen.rerender(app(false));
  expect(screen.getAllByText('Player added')).toHaveLength(1);
});

test('on iOS, a sheet that takes the place of another waits until that one has gone', () => {
  const app = (title: string) => (
    <View>
      <Sheet key={title} title={title} onClose={jest.fn()} />
    </View>
  );
  render(app('Clock'));
  expect(screen.getByText('Clock')).toBeTruthy();

  screen.rerender(app('End the match?'));
  expect(screen.queryByText('End the match?') === null).toBe(Platform.OS === 'ios');
  act(letLastSheetGo);
  expect(screen.getByText('End the match?')).toBeTruthy();
});

test('on Android, a field takes its first focus only once the sheet is on show', () => {
  render(
    <Sheet title="New block" onClose={jest.fn()}>
      <TextField autoFocus label="Block name" value="" onChange={jest.fn()} />
    </Sheet>,
  );
  const waits = Platform.OS === 'android';
  const { props, instance } = screen.UNSAFE_getByType(TextInput);
  expect(props.autoFocus).toBe(!waits);
  expect(instance.focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(instance.focus).toHaveBeenCalledTimes(waits ? 1 : 0);
});
