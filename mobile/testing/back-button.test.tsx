import { signInToSmallClub } from './small-club';
import { join } from 'node:path';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { signOut } from '@/lib/session';

/** The event of Android's back button, or what an iOS swipe comes to. */
const goBack = () =>
  act(() =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  );

beforeAll(signInToSmallClub);
afterAll(() => {
  jest.useRealTimers();
  return signOut();
});

test.each([
  ['/round/new', 'Name'],
  ['/event/new', 'Title'],
])('going back from %s asks before it discards what was typed', async (path, label) => {
  renderRouter(join(__dirname, '../src/app'));
  await screen.findByText('Contact skills');
  act(() => router.push(path));
  fireEvent.changeText(await screen.findByLabelText(label), 'Spring');

  goBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(screen.getByLabelText(label)).toHaveDisplayValue('Spring');

  goBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  expect(screen).toHavePathname('/');
});
