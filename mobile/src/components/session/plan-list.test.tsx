import { act, render, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { PlanList } from './plan-list';

jest.mock('react-native-draggable-flatlist', () => () => null);

const drill = { id: 'lanes', name: 'Passing lanes', minutes: 20, points: '', equipment: null };
const blocks = [{ id: 'warm-up', name: 'Warm-up', drills: [drill] }];

test.each([
  ['where it began', { from: 1, to: 1 }],
  ['where it cannot go', { from: 1, to: 0 }],
])('a line dropped %s gives the list new data, which ends its drag', (_where, drop) => {
  render(<PlanList blocks={blocks} onMove={jest.fn()} />);
  const list = () => screen.UNSAFE_getByType(DraggableFlatList).props;
  const before = list().data;
  act(() => list().onDragEnd(drop));
  const { data, keyExtractor } = list();
  expect(data.map(keyExtractor)).not.toEqual(before.map(keyExtractor));
});
