import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressAgain, pressBeside } from '../../../testing/presses';
import { Button } from './button';
import { Sheet } from './sheet';

const button = (name: string) => screen.getByRole('button', { name });

test('a double tap acts once, though the thumb slips, and the next tap counts', () => {
  const move = jest.fn();
  render(<Button label="+1 week" onPress={move} />);
  fireEvent.press(button('+1 week'));
  pressBeside(button('+1 week'), 20);
  expect(move).toHaveBeenCalledTimes(1);
  fireEvent.press(button('+1 week'));
  expect(move).toHaveBeenCalledTimes(2);
});

test('a double tap neither acts on the sheet that it opened nor closes it', async () => {
  const sendOff = jest.fn();
  function Cards() {
    const [isOpen, setOpen] = useState(false);
    return (
      <>
        <Button label="Red card" onPress={() => setOpen(true)} />
        <Sheet visible={isOpen} title="Who?" onClose={() => setOpen(false)}>
          <Button label="7 Finn" onPress={sendOff} />
        </Sheet>
      </>
    );
  }
  render(<Cards />);
  fireEvent.press(button('Red card'));
  pressAgain(await screen.findByRole('button', { name: '7 Finn' }));
  pressAgain(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  expect(sendOff).not.toHaveBeenCalled();
  expect(button('7 Finn')).toBeOnTheScreen();
});

test('quick taps on neighbours all count, as do presses by a screen reader', () => {
  const score = jest.fn();
  render(
    <>
      {['3', '4'].map((band) => (
        <Button key={band} label={band} onPress={() => score(band)} />
      ))}
    </>,
  );
  fireEvent.press(button('3'));
  pressBeside(button('4'), 44);
  pressAgain(button('3'));
  for (const band of ['4', '3']) fireEvent(button(band), 'press', { nativeEvent: {} });
  expect(score.mock.calls.join()).toBe('3,4,3,4,3');
});
