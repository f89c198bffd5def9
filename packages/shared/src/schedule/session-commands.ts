import type { Command } from '../protocol/command';
import type { Plan } from './session';

/** `basedOn` is the `updatedAt` of the session that the coach had in view, or 0 for a new one. */
export function saveSession(eventId: string, { title, blocks }: Plan, basedOn: number): Command {
  return ({ rows }) => {
    const current = rows.get('sessions', eventId);
    const opened = current?.updatedAt === basedOn ? current : null;
    const payload = { id: eventId, eventId, title, blocks };
    return [[{ table: 'sessions', op: 'insert', payload, opened }]];
  };
}
