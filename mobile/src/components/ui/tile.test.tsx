import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tile } from './tile';

test('a band is a radio button that a sealed evaluation disables', () => {
  const onPress = jest.fn();
  const band = { value: 3, spokenLabel: '3, Reliable', onPress };
  render(<Tile {...band} selected={false} />);
  fireEvent.press(screen.getByRole('radio', { name: '3, Reliable', checked: false }));

  screen.rerender(<Tile {...band} selected disabled />);
  fireEvent.press(screen.getByRole('radio', { checked: true, disabled: true }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
