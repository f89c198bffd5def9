import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { Sheet } from './sheet';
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
