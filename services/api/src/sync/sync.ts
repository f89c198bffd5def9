import { withheldLanes } from '@gainline/shared/protocol/lane';
import { syncLimits } from '@gainline/shared/protocol/limits';
import type { SyncReply, SyncRequest, Verdict } from '@gainline/shared/protocol/sync';
import type { Viewer } from '@gainline/shared/protocol/table';
import type { Coach } from '../accounts/sign-ins';
import { recoverFromRollback } from '../backup/after-restore';
import { signedOut } from '../http/problem';
import { write } from '../ledger/ledger';
import {
  readLedger,
  readLedgerFor,
  type CoachLedger,
  type LedgerState,
} from '../ledger/ledger-state';
import type { Services } from '../services';
import { erasedAmong } from './absent-rows';
import { readGroups, type Group } from './groups';
import { pull, usableCursor } from './pull';
import { push } from './push';
import { headOf, rollbackSeenBy } from './rollback';

const SMALLEST_PAGE = 1_000;

/** For tables whose rows come into a coach's view by a change that the sync itself must make. */
export interface PullPolicy {
  /** `sentLanes` are those in which the device has just sent writes to a table that redacts. */
  afterPush(services: Services, viewer: Coach & Viewer, sentLanes: string[]): Promise<void>;
  /** Releases what the changes after `since` owe the viewer. Returns whether there was any. */
  release(
    services: Services,
    viewer: Coach & Viewer,
    since: number,
    ledger: LedgerState,
  ): Promise<boolean>;
}

/** The request's withheld lanes, by whether the server has dealt with their writes. */
function lanesOf(groups: Group[], verdicts: Verdict[]): { sent: string[]; waiting: string[] } {
  const later = new Set(verdicts.filter(({ status }) => status === 'later').map(({ id }) => id));
  const entries = groups.flatMap((group) => group.entries ?? []);
  return {
    sent: withheldLanes(entries.filter(({ id }) => !later.has(id))),
    waiting: withheldLanes(entries.filter(({ id }) => later.has(id))),
  };
}

/** Reads the ledger at a point where no change before it still owes the viewer rows. */
async function ledgerOnceReleased(
  services: Services,
  viewer: Coach & Viewer,
  { cursor }: SyncRequest,
): Promise<CoachLedger> {
  for (;;) {
    const ledger = await readLedgerFor(services.db, viewer);
    const since = usableCursor(cursor, ledger)?.since ?? 0;
    if (!(await services.pullPolicy.release(services, viewer, since, ledger))) return ledger;
  }
}

/** A program from before rows were signed gets its key at its first write. */
async function ledgerWithKey(services: Services, programId: string): Promise<LedgerState> {
  const ledger = await readLedger(services.db, programId);
  if (ledger.signingKey) return ledger;
  await write(services, programId, async () => {});
  return readLedger(services.db, programId);
}

function stateOf(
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

  const { groups, clockSetBack } = readGroups(request, services.now());
  const before = await ledgerWithKey(services, coach.programId);
  const rollback = await rollbackSeenBy(services.db, before, request);
  if (rollback === 'unnoticed') {
    await recoverFromRollback(services, before);
    throw signedOut();
  }
  if (rollback === 'known') {
    const nothing = { verdicts: [], removed: [], rows: {}, cursor: { since: 0 }, remaining: 1 };
    return {
      ...stateOf(before, services.now()),
      ...nothing,
      clockSetBack,
      head: null,
      fresh: false,
      rolledBack: true,
    };
  }

  const { verdicts, ownWrites } = await push(services, coach, groups);
  const { sent, waiting } = lanesOf(groups, verdicts);
  const viewer = { ...coach, unsent: [...request.unsent, ...waiting] };
  await services.pullPolicy.afterPush(services, viewer, sent);

  const ledger = await ledgerOnceReleased(services, viewer, request);
  const cursor = usableCursor(request.cursor, ledger);
  // One request does not carry both a full push and a full page.
  const room = Math.max(SMALLEST_PAGE, syncLimits.rowsInPage - verdicts.length);
  const pageSize = Math.min(request.pageSize, room);
  const pulled = await pull(services, { viewer, ledger, cursor, pageSize, ownWrites });
  // A pull can meet rows that were committed while it ran.
  const hasRows = Object.keys(pulled.rows).length > 0;
  const head = headOf(hasRows ? await readLedger(services.db, coach.programId) : ledger);
  const state = { ...stateOf(ledger, services.now()), clockSetBack, head, rolledBack: false };
  const mentioned = !cursor || ledger.removalSeq > cursor.since ? request.mentioned : undefined;
  const erased = mentioned && (await erasedAmong(services.db, coach.programId, mentioned));
  return { ...state, verdicts, erased, ...pulled };
}
