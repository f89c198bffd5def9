import { changedFields } from '../protocol/changed-fields';
import { writing, type Command } from '../protocol/command';
import { sameValue } from '../protocol/same-value';
import type { Player, PlayerDetails } from './player';

export function addPlayer(player: PlayerDetails & { id: string; teamId: string }): Command {
  return writing({ table: 'players', op: 'insert', payload: player });
}

export function editPlayer(opened: Player, edited: PlayerDetails): Command {
  const changes = changedFields(opened, edited);
  if (!changes) return () => [];
  return writing({
    table: 'players',
    op: 'update',
    payload: { ...changes, id: opened.id },
    opened,
  });
}

export function setArchived(id: string, archived: boolean): Command {
  return writing({ table: 'players', op: 'update', payload: { id, archived } });
}

/** `opened` are the teams that the form began with. A colleague's change to any other stays. */
export function setAlsoPlaysFor(id: string, chosen: string[], opened: string[] = []): Command {
  return ({ rows }) => {
    const current = rows.get('players', id)?.alsoPlaysFor ?? [];
    const alsoPlaysFor = [...new Set([...current, ...chosen])].filter((teamId) =>
      chosen.includes(teamId) === opened.includes(teamId)
        ? current.includes(teamId)
        : chosen.includes(teamId),
    );
    if (sameValue(alsoPlaysFor, current)) return [];
    return [[{ table: 'players', op: 'update', payload: { id, alsoPlaysFor } }]];
  };
}

/** `address` is the one that the coach was shown and confirmed. */
export function sharePathway(id: string, address: string): Command {
  return writing({ table: 'players', op: 'update', payload: { id, shareWith: address } });
}

export function stopSharing(id: string): Command {
  return writing({ table: 'players', op: 'update', payload: { id, shareWith: null } });
}
