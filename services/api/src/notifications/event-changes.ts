import { groupBy } from '@gainline/shared/collections/group-by';
import { isReminder } from '@gainline/shared/notifications/kinds';
import type { Message } from '@gainline/shared/notifications/message';
import type { Notification } from '@gainline/shared/notifications/notification';
import { programOf } from '@gainline/shared/people/program';
import { squadOf } from '@gainline/shared/people/squad';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { isOn } from '@gainline/shared/schedule/team-events';
import { millisecondsInWeek } from 'date-fns/constants';
import type { Reaction } from '../ledger/ledger';
import type { Change } from '../ledger/workspace';
import { sharedPlayer } from '../pathway/sharing';
import { localPushGateway } from './push-gateway';

interface EventChange {
  before: CalendarEvent;
  after: CalendarEvent;
  authorId: string | undefined;
  occasion: string;
}

function whenText(rows: RowReader, { start }: CalendarEvent): string {
  const timeZone = programOf(rows)?.timeZone;
  const part = (options: Intl.DateTimeFormatOptions): string =>
    new Date(start).toLocaleString('en-GB', { ...options, timeZone });
  const day = `${part({ weekday: 'short' })} ${part({ day: 'numeric', month: 'short' })}`;
  return `${day}, ${part({ timeStyle: 'short' })}`;
}

function newsOf(rows: RowReader, { before, after }: EventChange): string | undefined {
  const [wasOn, isStillOn] = [isOn(rows, before), isOn(rows, after)];
  const asItWas = `${before.title} on ${whenText(rows, before)}`;
  if (!isStillOn) return wasOn ? `${asItWas} is cancelled` : undefined;
  if (!wasOn) return `${after.title} on ${whenText(rows, after)} is back on`;

  const place = before.location && after.location !== before.location && after.location;
  const moves = [after.start !== before.start && whenText(rows, after), place].filter(Boolean);
  return moves.length > 0 ? `${asItWas} has moved to ${moves.join(', ')}` : undefined;
}

function messagesOf(rows: RowReader, change: EventChange, now: number): Message[] {
  const { before, after, authorId, occasion: key } = change;
  // Those who have had news of it would otherwise be left believing that.
  const wasNews = rows
    .where('notifications', 'refId', after.id)
    .some(({ kind }) => kind === 'eventChanged' || kind === 'scheduleChanged');
  const matters = [before, after].some(
    ({ start, end }) => end > now && (wasNews || start < now + millisecondsInWeek),
  );
  const title = matters && newsOf(rows, change);
  if (!title) return [];
  const news = { title, key, refId: after.id };
  const coachIds = rows.get('teams', after.teamId)?.coachIds.filter((id) => id !== authorId) ?? [];
  const players = squadOf(rows, after.teamId).filter(({ id }) => sharedPlayer(rows, id, now));
  return [
    ...coachIds.map((id): Message => ({
      ...news,
      kind: 'eventChanged',
      recipientId: id,
      aboutPlayerId: null,
    })),
    ...players.map(({ id }): Message => ({
      ...news,
      kind: 'scheduleChanged',
      recipientId: id,
      aboutPlayerId: id,
    })),
  ];
}

/** The reminders that this change has made untrue. Earlier news stays, as later news builds on it. */
function outdatedBy(rows: RowReader, { before, after }: EventChange): Notification[] {
  if (after.start === before.start && isOn(rows, after) === isOn(rows, before)) return [];
  return rows.where('notifications', 'refId', after.id).filter(({ kind }) => isReminder(kind));
}

/** Work done offline arrives in one go, so a move and its Undo come to nothing. */
function netChanges(changes: readonly Change[], newId: () => string): EventChange[] {
  const edits = changes.flatMap((change) =>
    change.table === 'events' && change.cause?.entry.op !== 'restore' ? [change] : [],
  );
  return [...groupBy(edits, ({ after }) => after.id).values()].flatMap((run) => {
    const [before, last] = [run[0]?.before, run.at(-1)];
    if (!before || !last) return [];
    return { before, after: last.after, authorId: last.cause?.userId, occasion: newId() };
  });
}

/** Tells coaches and shared players when an event within a week is moved or called off. */
export const announceEventChanges: Reaction = async (tx, changes) => {
  const net = netChanges(changes, tx.newId);
  if (net.length === 0) return;
  const outdated = await tx.read((rows) => net.flatMap((change) => outdatedBy(rows, change)));
  for (const { id, recipientId } of outdated) {
    tx.withdraw({ table: 'notifications', id }, [recipientId]);
  }
  await tx.delete(outdated.map(({ id }) => ({ table: 'notifications', id })));
  const messages = await tx.read((rows) => net.flatMap((each) => messagesOf(rows, each, tx.now)));
  await localPushGateway(tx).send(messages);
};
