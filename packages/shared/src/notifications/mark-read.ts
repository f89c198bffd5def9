import type { Command } from '../protocol/command';

/** Passes over those that are read already, or that this device does not hold. */
export function markRead(ids: readonly string[]): Command {
  return ({ rows }) =>
    ids
      .filter((id) => rows.get('notifications', id)?.read === false)
      .map((id) => [{ table: 'notifications', op: 'update', payload: { id, read: true } }]);
}
