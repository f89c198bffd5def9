import { playerName } from '../people/squad';
import type { RowReader } from '../protocol/rows';
import { standardOf } from '../standard/standard';
import { NOT_OBSERVED } from './score-sheet';

export function evaluatedName(rows: RowReader, windowId: string): string | undefined {
  return playerName(rows, rows.get('windows', windowId)?.playerId);
}

/** Each band or comment under the name of its pillar or sub-attribute. */
export function underTheirNames(
  rows: RowReader,
  windowId: string,
  ...records: Record<string, string | number>[]
): string[] {
  const version = rows.get('windows', windowId)?.standardVersion;
  const pillars = standardOf(rows, version ?? 0)?.pillars ?? [];
  const names = new Map(
    pillars
      .flatMap((pillar) => [pillar, ...pillar.subAttributes])
      .map(({ key, name }) => [key, name]),
  );
  return records
    .flatMap((record) => Object.entries(record))
    .filter(([, value]) => value !== '')
    .map(
      ([key, value]) =>
        `${names.get(key) ?? key}: ${value === NOT_OBSERVED ? 'not observed' : value}`,
    );
}
