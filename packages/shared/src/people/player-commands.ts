import { changedFields } from '../protocol/changed-fields';
import { writing, type Command } from '../protocol/command';
import type { Player, PlayerDetails } from './player';

export function addPlayer(player: PlayerDetails & { id: string; teamId: string }): Command {
  return writing({ table: 'players', op: 'insert', payload: player });
}

export function editPlayer(opened: Player, edited: PlayerDetails): Command {
  const changes = changedFields(opened, edited);
  if (!changes) return () => [];
  return writing({ table: 'players', op: 'update', payload: { ...changes, id: opened.id } });
}

export function setArchived(id: string, archived: boolean): Command {
  return writing({ table: 'players', op: 'update', payload: { id, archived } });
}

/** `address` is the one that the coach was shown and confirmed. */
export function sharePathway(id: string, address: string): Command {
  return writing({ table: 'players', op: 'update', payload: { id, shareWith: address } });
}

export function stopSharing(id: string): Command {
  return writing({ table: 'players', op: 'update', payload: { id, shareWith: null } });
}
