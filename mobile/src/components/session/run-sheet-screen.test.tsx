import { RowSet } from '@gainline/shared/protocol/row-set';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScreenStack } from '@/components/navigation/screen-stack';
import { EngineContext } from '@/hooks/store/use-engine';
import { RunSheetScreen } from './run-sheet-screen';

jest.mock('@/lib/haptics');

/** Just the parts of an engine that the Run Sheet reads. */
function engineWithPlan() {
  const rows = new RowSet();
  const drills = [{ id: 'lanes', name: 'Passing lanes', minutes: 20, points: '', equipment: null }];
  rows.set('events', 'tuesday', { id: 'tuesday', teamId: 'u18' });
  rows.set('sessions', 'tuesday', {
    eventId: 'tuesday',
    title: 'Rucks',
    blocks: [{ name: 'Warm-up', drills }],
  });
  const [values, listeners] = [new Map(), new Set()];
  const set = async (name, value) => {
    values.set(name, value);
    listeners.forEach((listener) => listener());
  };
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const status = { historyLoaded: true, connection: { state: 'offline' } };
  return { rows, status, subscribe, notes: { get: (name) => values.get(name), set } };
}

test('the Run Sheet keeps the display on through five idle minutes, until it is left', () => {
  const engine = engineWithPlan();
  renderRouter({
    _layout: () => (
      <EngineContext value={engine}>
        <ScreenStack />
      </EngineContext>
    ),
    index: () => null,
    'run-sheet': () => <RunSheetScreen eventId="tuesday" />,
  });
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();

  act(() => router.push('/run-sheet'));
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  act(() => jest.advanceTimersByTime(5 * 60_000 + 250));

  expect(screen.getByText('15:00')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  act(() => router.back());
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});
