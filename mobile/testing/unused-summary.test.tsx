import { ids, signInToSmallClub } from './small-club';
import { join } from 'node:path';
import { noChoices } from '@gainline/shared/evaluation/seal-commands';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { restoreSession, signOut, useSession } from '@/lib/session';

beforeAll(restoreSession);
afterAll(() => {
  jest.useRealTimers();
  return signOut();
});

test('a summary that the seal went without stays readable until it is discarded', async () => {
  await signInToSmallClub();
  const { engine } = useSession.getState();
  // As if the server had accepted the seal.
  jest.spyOn(engine, 'waiting').mockReturnValue([]);
  await engine.notes.set(`seal-choices-${ids.seal}`, { ...noChoices, summary: 'A good term.' });
  renderRouter(join(__dirname, '../src/app'), { initialUrl: `/evaluation/${ids.seal}` });

  await screen.findByText('Sealed · read-only');
  expect(screen.getByText('A good term.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Discard'));
  expect(screen.queryByText('A good term.')).toBeNull();
  expect(engine.notes.get(`seal-choices-${ids.seal}`)).toBeUndefined();
});
