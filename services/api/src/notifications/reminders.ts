import {
  EVENT_NOTICE_MS,
  remindersOf,
  WINDOW_NOTICE_MS,
  type Reminder,
} from '@gainline/shared/notifications/reminders';
import { ownersOf } from '@gainline/shared/protocol/scope';
import { decodeRows } from '../db/row-codec';
import { write } from '../ledger/ledger';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { localPushGateway, unsent } from './push-gateway';

async function dueReminders(workspace: Workspace, now: number): Promise<Reminder[]> {
  const { db, programId } = workspace;
  const starting = await db
    .selectFrom('events')
    .selectAll()
    .where('programId', '=', programId)
    .where('start', '>', now)
    .where('start', '<=', now + EVENT_NOTICE_MS)
    .execute();
  const closing = await db
    .selectFrom('windows')
    .selectAll()
    .where('programId', '=', programId)
    .where('status', '=', 'open')
    .where('closesAt', '<=', now + WINDOW_NOTICE_MS)
    .execute();

  return workspace.read((rows) => {
    const events = decodeRows('events', starting);
    const windows = decodeRows('windows', closing).map((window) => {
      const staff = ownersOf(rows, 'windows', window) ?? [];
      return { ...window, raterIds: window.raterIds.filter((id) => staff.includes(id)) };
    });
    return remindersOf(rows, { events, windows }, now).filter(({ at }) => at <= now);
  });
}

/** Records the reminders that have fallen due. It takes the program's lock only if there are any. */
export async function sendReminders(services: Services, programId: string): Promise<void> {
  const workspace = new Workspace(services.db, programId);
  const due = await unsent(workspace, await dueReminders(workspace, services.now()));
  if (due.length === 0) return;
  await write(services, programId, async (tx) =>
    localPushGateway(tx).send(await dueReminders(tx, tx.now)),
  );
}
