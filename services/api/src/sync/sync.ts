import { id as idSchema } from '@gainline/shared/protocol/fields';
import type { SyncReply, SyncRequest, Verdict } from '@gainline/shared/protocol/sync';
import type { Coach } from '../accounts/sign-ins';
import { signedOut } from '../http/problem';
import {
  readLedger,
  readLedgerFor,
  type CoachLedger,
  type LedgerState,
} from '../ledger/ledger-state';
import type { Services } from '../services';
import { closeDueWindows } from './close-due-windows';
import { readGroups, type Group } from './groups';
import { pull, usableCursor } from './pull';
import { push } from './push';
import { reveal, windowsToReveal } from './reveal';
import type { Viewer } from './visibility';

/** The windows that a request's scores are for, by whether the server has dealt with them. */
function scoredWindows(
  groups: Group[],
  verdicts: Verdict[],
): { sent: string[]; waiting: string[] } {
  const later = new Set(verdicts.filter(({ status }) => status === 'later').map(({ id }) => id));
  const windows = { sent: new Set<string>(), waiting: new Set<string>() };
  for (const { entries } of groups) {
    for (const { id, table, payload } of entries ?? []) {
      const windowId = table === 'staffScores' && idSchema.safeParse(payload.windowId).data;
      if (windowId) windows[later.has(id) ? 'waiting' : 'sent'].add(windowId);
    }
  }
  return { sent: [...windows.sent], waiting: [...windows.waiting] };
}

/** Reads the ledger at a point where no window before it still owes the viewer its scores. */
async function ledgerAfterReveals(
  services: Services,
  viewer: Viewer,
  { cursor }: SyncRequest,
): Promise<CoachLedger> {
  for (;;) {
    const ledger = await readLedgerFor(services.db, viewer);
    const since = usableCursor(cursor, ledger)?.since ?? 0;
    if ((ledger.tableSeqs.windows ?? 0) <= since) return ledger;
    const owed = await windowsToReveal(services, viewer, since, ledger.counter);
    if (owed.length === 0) return ledger;
    await reveal(services, viewer, owed);
  }
}

function clockOf(
  ledger: LedgerState,
  time: number,
): Pick<SyncReply, 'epoch' | 'time' | 'latestStamp'> {
  return { epoch: ledger.epoch, time, latestStamp: ledger.latestStamp };
}

/** One exchange with a device: its outbox in, verdicts and changed rows out. */
export async function sync(
  services: Services,
  coach: Coach,
  request: SyncRequest,
): Promise<SyncReply> {
  // A browser has one cookie, which may now be another coach's than this tab's.
  if (request.userId !== coach.userId) throw signedOut();

  const before = await readLedger(services.db, coach.programId);
  if (request.epoch !== null && request.epoch !== before.epoch) {
    const nothing = { verdicts: [], rows: {}, cursor: { since: 0 }, fresh: false, remaining: 1 };
    return { ...clockOf(before, services.now()), ...nothing };
  }

  const groups = readGroups(request, services.now());
  const { verdicts, ownWrites } = await push(services, coach, groups);

  const { sent, waiting } = scoredWindows(groups, verdicts);
  const viewer = { ...coach, blindWindowIds: [...request.unsentWindowIds, ...waiting] };
  await closeDueWindows(services, coach.programId);
  // An earlier pull may have passed these by, while the device still held its own scores.
  await reveal(services, viewer, sent);

  const ledger = await ledgerAfterReveals(services, viewer, request);
  const cursor = usableCursor(request.cursor, ledger);
  const { pageSize } = request;
  const pulled = await pull(services, { viewer, ledger, cursor, pageSize, ownWrites });
  return { ...clockOf(ledger, services.now()), verdicts, ...pulled };
}
