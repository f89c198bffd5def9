import type { Choice } from '@/components/ui/choice';

export function choicesOf(rows: readonly { id: string; name: string }[]): Choice<string>[] {
  return rows.map(({ id, name }) => ({ value: id, label: name }));
}

export const countOfPlayers = (count: number): string =>
  `${count} ${count === 1 ? 'player' : 'players'}`;
