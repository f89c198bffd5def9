import { onServer, openAsAdmin } from './real-club';
import { recordScore } from '@gainline/shared/match/live-commands';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { CardList } from '@/components/ui/card-list';
import { useSession } from '@/lib/session';
import { band, button, press } from './fingers';
import { pressAgain } from './presses';

const names = Array.from({ length: 40 }, (_, n) => `Player ${n + 10}`);

async function scrollTo(y: number, name: string) {
  const list = screen.UNSAFE_getByType(CardList).findByType('RCTScrollView');
  const sizes = { contentSize: { height: 4000 }, layoutMeasurement: { height: 900 } };
  fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y }, ...sizes } });
  return screen.findByLabelText(name);
}

test('React Compiler has compiled the components, as it does for phones', () => {
  expect(String(CardList)).toMatch(/compilerRuntime/);
});

test('a recycled row shows and scores the player that it now stands for', async () => {
  await openAsAdmin(`/round/${await onServer('addRound', names)}`);
  const firstRows = await screen.findAllByLabelText(/^Player \d+$/);
  for (const name of names.slice(0, 8)) fireEvent.press(await band(name, 2));
  await waitFor(() => expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(8));

  await scrollTo(3100, 'Player 45');
  await waitFor(() => expect(screen.queryByLabelText('Player 10')).toBeNull());
  const reused = firstRows[0];
  const name = reused.props['aria-label'];
  expect(names.indexOf(name)).toBeGreaterThan(20);
  expect(within(reused).queryAllByRole('radio', { checked: true })).toHaveLength(0);
  fireEvent.press(await band(name, 5));
  await waitFor(async () => expect(await band(name, 5)).toBeChecked());

  await scrollTo(0, 'Player 10');
  expect(await band('Player 10', 2)).toBeChecked();
  const { rows } = useSession.getState().engine;
  const marks = rows
    .all('staffScores')
    .map(({ windowId, draft }) => [
      rows.get('players', rows.get('windows', windowId).playerId).name,
      ...Object.values(draft.sheet.pillars),
    ]);
  expect(marks.sort()).toEqual([...names.slice(0, 8).map((each) => [each, 2]), [name, 5]]);

  await press('Next pillar');
  pressAgain(await button('Next pillar'));
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(/Game sense/);
});

test('a covered screen lets the display sleep, hides its sheet, and catches up when it is back', async () => {
  const matchId = await onServer('addMatch');
  await openAsAdmin(`/match/${matchId}`);
  await press('Start', 'More');
  await button('Yellow card');
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  // As a tap on a notification would.
  act(() => router.push('/notifications'));
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
  expect(screen.queryByText('Yellow card', { includeHiddenElements: true })).toBeNull();
  activateKeepAwakeAsync.mockClear();
  await act(() => useSession.getState().engine.record(recordScore(matchId, 'try', 'us')));

  await press('Back');
  await button('Yellow card');
  await press('Close');
  expect(screen.getByTestId('score-us')).toHaveTextContent('5');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith(tag);
});
