import { formerPlayer } from '@gainline/shared/people/former-player';
import { teamIdsOf } from '@gainline/shared/people/squad';
import type { Reaction } from '../ledger/ledger';

/** A team that a player leaves keeps their name, and follows a later correction of it. */
export const keepFormerPlayersNames: Reaction = async (tx, changes) => {
  for (const { table, before, after } of changes) {
    if (table !== 'players' || !before) continue;
    const left = teamIdsOf(before).filter((id) => !teamIdsOf(after).includes(id));
    if (left.length === 0 && before.name === after.name) continue;
    const teamIds = await tx.read((rows) => [
      ...rows.where('formerPlayers', 'playerId', after.id).map(({ teamId }) => teamId),
      ...left.filter((id) => rows.get('teams', id)),
    ]);
    for (const teamId of new Set(teamIds)) {
      tx.put({ table: 'formerPlayers', row: formerPlayer(teamId, after.id, after.name) });
    }
  }
};
