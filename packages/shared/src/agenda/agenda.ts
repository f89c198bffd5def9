import type { RowReader } from '../protocol/rows';
import { priorities, type AgendaItem } from './agenda-item';
import { itemsToScore, itemsToSeal } from './evaluation-items';
import { eventItems } from './event-items';
import { daysAgo } from './when';

const wording = {
  request: { noun: 'Request', verb: 'Asked for an evaluation' },
  goal: { noun: 'Goal', verb: 'Proposed' },
};

function playerItems(rows: RowReader, now: number): AgendaItem[] {
  const waiting = {
    request: rows.all('requests').filter(({ status }) => status === 'pending'),
    goal: rows.all('goals').filter(({ status, removed }) => status === 'proposed' && !removed),
  };
  return (['request', 'goal'] as const).flatMap((type) =>
    waiting[type].flatMap(({ id, playerId, createdAt }) => {
      const player = rows.get('players', playerId);
      if (!player || player.archived) return [];
      return {
        type,
        refId: id,
        title: `${wording[type].noun} from ${player.name}`,
        dueAt: createdAt,
        priority: priorities.fromPlayer,
        reason: `${wording[type].verb} ${daysAgo(createdAt, now)}`,
        path: `/player/${playerId}?tab=goals`,
      };
    }),
  );
}

/** What needs the coach, most important first. "Today" is the day in the device's time zone. */
export function agendaOf(rows: RowReader, userId: string, now: number): AgendaItem[] {
  return [
    ...eventItems(rows, userId, now),
    ...itemsToScore(rows, userId, now),
    ...itemsToSeal(rows, userId, now),
    ...playerItems(rows, now),
  ].sort((a, b) => b.priority - a.priority || a.dueAt - b.dueAt || (a.refId < b.refId ? -1 : 1));
}
