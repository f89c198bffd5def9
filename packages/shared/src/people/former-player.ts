import { z } from 'zod';
import { derivedId } from '../protocol/derived-id';
import { id, text } from '../protocol/fields';
import type { Table } from '../protocol/table';

/** All that a team keeps of a player who has left it: the name on its old sheets and registers. */
const formerPlayerSchema = z.object({ id, teamId: id, playerId: id, name: text(80) });
type FormerPlayer = z.infer<typeof formerPlayerSchema>;

export function formerPlayer(teamId: string, playerId: string, name: string): FormerPlayer {
  return { id: derivedId('formerPlayer', teamId, playerId), teamId, playerId, name };
}

export const formerPlayers = {
  row: formerPlayerSchema,
  version: 1,
  references: {
    teamId: { table: 'teams', onErase: 'cascade' },
    playerId: { table: 'players', onErase: 'cascade' },
  },
  scope: { through: ['teamId'] },
  merge: [],
  wording: { noun: 'Former player' },
} satisfies Table<FormerPlayer>;

declare module '../protocol/rows' {
  interface RowTypes {
    formerPlayers: FormerPlayer;
  }
}
