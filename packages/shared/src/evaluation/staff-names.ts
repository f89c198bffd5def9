import type { RowReader } from '../protocol/rows';

export function coachName(rows: RowReader, coachId: string): string {
  return rows.get('users', coachId)?.name ?? 'A former coach';
}

/** Such as "Jo Marsh, Amir Khan and you". */
export function namesInWords(rows: RowReader, coachIds: readonly string[], userId: string): string {
  const others = coachIds.filter((id) => id !== userId).map((id) => coachName(rows, id));
  const names = coachIds.includes(userId) ? [...others, 'you'] : others;
  const last = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** Column heads for these names: their initials, numbered where two would be the same. */
export function monograms(names: readonly string[]): string[] {
  const initials = names.map((name) => {
    const [first = '', ...rest] = name.trim().split(/\s+/);
    return [first, ...rest.slice(-1)].map(([letter = '']) => letter.toUpperCase()).join('');
  });
  return initials.map((own, index) => {
    const place = initials.slice(0, index + 1).filter((other) => other === own).length;
    return initials.indexOf(own) === initials.lastIndexOf(own) ? own : `${own}${place}`;
  });
}
