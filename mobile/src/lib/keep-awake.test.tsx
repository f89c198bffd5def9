import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { ScreenStack } from '@/components/navigation/screen-stack';
import { useScreenAwake } from './keep-awake';

const held = new Set<string | undefined>();
const listeners = new Set<(state: AppStateStatus) => void>();
const moveApp = (state: AppStateStatus) => listeners.forEach((listener) => listener(state));

function RunSheet() {
  useScreenAwake();
  return null;
}

beforeEach(() => {
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void held.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void held.delete(tag));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  renderRouter({ _layout: () => <ScreenStack />, index: RunSheet, other: () => null });
});

test('the display stays on only while the screen is in front', () => {
  expect(held.size).toBe(1);
  act(() => router.push('/other'));
  expect(held.size).toBe(0);
  moveApp('active');
  expect(held.size).toBe(0);
  act(() => router.back());
  expect(held.size).toBe(1);
});

test('the lock is taken again when the app returns to the front', () => {
  moveApp('background');
  expect(held.size).toBe(0);
  moveApp('active');
  expect(held.size).toBe(1);
});
