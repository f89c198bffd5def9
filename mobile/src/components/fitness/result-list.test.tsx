import { newId, signInWith, teamId } from '../../../testing/signed-in';
import { addTestResult } from '@gainline/shared/fitness/test-commands';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { EngineContext } from '@/hooks/store/use-engine';
import { signOut } from '@/lib/session';
import { ResultList } from './result-list';

const squat = { name: 'Back squat', unit: 'kg', better: 'higher' };
const date = '2025-11-22';

afterEach(() => act(signOut));

test('a result that arrives during typing is kept, and one that the field showed is corrected', async () => {
  const flags = { archived: false, pathwayShared: false, unsharedAt: 0 };
  const details = { name: 'Noor Haddad', email: null, dob: '2008-03-04', position: null };
  const player = { id: newId(), teamId, ...details, ...flags };
  const engine = await signInWith({ players: [player] });
  render(
    <EngineContext value={engine}>
      <ResultList players={[player]} test={squat} date={date} />
    </EngineContext>,
  );
  const field = screen.getByLabelText('Back squat, Noor Haddad');
  const stored = () =>
    engine.rows
      .all('testResults')
      .map(({ value }) => value)
      .sort();

  fireEvent.changeText(field, '11');
  await act(() => engine.record(addTestResult(player.id, { ...squat, value: 100, date })));
  fireEvent.changeText(field, '110');
  await act(() => fireEvent(field, 'blur'));
  expect(stored()).toEqual([100, 110]);

  fireEvent.changeText(field, '115');
  await act(() => fireEvent(field, 'blur'));
  expect(stored()).toEqual([100, 115]);
});
