import { ids, signInToSmallClub } from '../../../testing/small-club';
import { join } from 'node:path';
import { setFlag } from '@gainline/shared/schedule/event-commands';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { signOut, useSession } from '@/lib/session';
import { pick, press } from '../../../testing/fingers';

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

const engine = () => useSession.getState().engine;
const training = () => engine().rows.get('events', ids.training);

test('the Builder says when its training is deleted, and restores it', async () => {
  renderRouter(join(__dirname, '../../app'), { initialUrl: `/session/${ids.training}` });
  await screen.findByRole('button', { name: 'Saved' });
  await act(() => engine().record(setFlag([training()], 'deleted', true)));
  await press('Restore', 'Yes, restore it');
  await waitFor(() => expect(training().deleted).toBe(false));
});

test('a training that is moved in its form can be moved back', async () => {
  const { start } = training();
  renderRouter(join(__dirname, '../../app'), { initialUrl: `/event/${ids.training}` });
  await press('Edit');
  await pick('Date', new Date(2040, 6, 4, 12));
  await press('Save changes');
  await screen.findByText(/^Moved to Wed 4 Jul 2040/);
  await press('Undo');
  await waitFor(() => expect(training().start).toBe(start));
});
