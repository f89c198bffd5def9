import { act, render, screen } from '@testing-library/react-native';
import { Activity } from 'react';
import { Text } from 'react-native';
import { createStore } from 'zustand';
import { useOutsideValue } from './use-outside-value';

test('a screen shows what changed while it was covered', () => {
  const store = createStore(() => '1 player');
  const Squad = () => <Text>{useOutsideValue(store, store.getState)}</Text>;
  const squad = <Squad />;
  // React does look again for a screen that has been drawn only once.
  render(
    <Activity mode="visible">
      <Squad />
    </Activity>,
  );
  screen.rerender(<Activity mode="visible">{squad}</Activity>);
  screen.rerender(<Activity mode="hidden">{squad}</Activity>);

  act(() => store.setState('2 players'));
  screen.rerender(<Activity mode="visible">{squad}</Activity>);

  expect(screen.getByText('2 players')).toBeTruthy();
});
