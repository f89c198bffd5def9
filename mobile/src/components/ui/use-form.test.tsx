import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useForm } from './use-form';

const drill = z.object({
  name: z.string().trim().min(1, 'Enter a name.'),
  minutes: z.coerce.number().min(1, 'Enter at least 1 minute.'),
});

const openForm = (initial: object) =>
  renderHook(() => useForm(drill, { name: '', minutes: '', ...initial })).result;

test('each problem shows beside its field until that field changes, and nothing is saved', async () => {
  const form = openForm({ minutes: '0' });
  const save = jest.fn();
  await act(form.current.submit(save));
  expect(save).not.toHaveBeenCalled();
  expect(form.current.field('name').error).toBe('Enter a name.');

  act(() => form.current.field('name').onChange('Rucks'));
  expect(form.current.field('name').error).toBeUndefined();
  expect(form.current.field('minutes')).toMatchObject({
    value: '0',
    error: 'Enter at least 1 minute.',
  });
  expect(form.current.dirty).toBe(true);
});

test('a double tap saves the parsed values once', async () => {
  const save = jest.fn();
  const submit = openForm({ name: ' Rucks ', minutes: '20' }).current.submit(save);
  await act(() => Promise.all([submit(), submit()]));
  expect(save.mock.calls).toEqual([[{ name: 'Rucks', minutes: 20 }]]);
});

test('a failed save is shown and keeps what was typed', async () => {
  const typed = { name: 'Rucks', minutes: '20' };
  const form = openForm(typed);
  await act(form.current.submit(() => Promise.reject(new Error('The phone is full.'))));
  expect(form.current).toMatchObject({ error: 'The phone is full.', busy: false, values: typed });
});
