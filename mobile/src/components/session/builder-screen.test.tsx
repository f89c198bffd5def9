import { ids, signInToSmallClub } from '../../../testing/small-club';
import { join } from 'node:path';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { signOut } from '@/lib/session';

jest.mock('react-native-draggable-flatlist', () => () => null);

beforeAll(signInToSmallClub);
afterAll(() => {
  jest.useRealTimers();
  return signOut();
});

test('a double tap on Start run sheet opens one Run Sheet', async () => {
  const builder = `/session/${ids.training}`;
  renderRouter(join(__dirname, '../../app'), { initialUrl: builder });
  const start = await screen.findByRole('button', { name: 'Start run sheet' });
  fireEvent.press(start);
  fireEvent.press(start);
  await screen.findByRole('button', { name: 'Pause' });

  act(() => router.back());
  expect(screen).toHavePathname(builder);
});
