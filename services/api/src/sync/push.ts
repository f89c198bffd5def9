import { entryOf } from '@gainline/shared/collections/group-by';
import type { Verdict } from '@gainline/shared/protocol/sync';
import { tableOf } from '@gainline/shared/protocol/tables';
import type { Coach } from '../accounts/sign-ins';
import { isDiskFull } from '../db/disk-full';
import { write } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Services } from '../services';
import { applyPushes, defer, type Push } from './apply-pushes';
import { batched } from './batched';
import type { Group } from './groups';
import type { SeqRange } from './pull';
import { signatureOf } from './signatures';

interface Pushed {
  verdicts: Verdict[];
  /** Set where the device can be spared the rows that it has just written. */
  ownWrites?: SeqRange;
}

/** A device that works a row out by itself still needs its signature. */
function signSparedRows({ changes, ledger }: Transaction, verdicts: Verdict[]): void {
  const byEntry = new Map(verdicts.map((verdict) => [verdict.id, verdict]));
  for (const { table, after, cause } of changes) {
    const verdict = cause && tableOf(table).rowFromInsert && byEntry.get(cause.entry.id);
    if (verdict) verdict.signature = signatureOf(ledger, table, after);
  }
}

function commit(services: Services, programId: string, pushes: Push[]): Promise<Pushed[]> {
  return write(services, programId, async (tx) => {
    const after = tx.ledger.counter;
    const verdictsOfPushes = await applyPushes(tx, pushes);
    await tx.flush();
    const predictable =
      pushes.length === 1 && pushes[0]?.groups.every((group) => group.predictable);
    const ownWrites = predictable ? { after, upTo: tx.ledger.counter } : undefined;
    if (ownWrites) signSparedRows(tx, verdictsOfPushes.flat());
    return verdictsOfPushes.map((verdicts) => ({ verdicts, ownWrites }));
  });
}

type Committer = (push: Push) => Promise<Pushed>;
const committers = new WeakMap<Services, Map<string, Committer>>();

/** A program's writes wait for one lock anyway, so pushes that wait together share one commit. */
function committerOf(services: Services, programId: string): Committer {
  const ofPrograms = committers.get(services) ?? new Map<string, Committer>();
  committers.set(services, ofPrograms);
  return entryOf(ofPrograms, programId, () =>
    batched((pushes) => commit(services, programId, pushes)),
  );
}

/** Halves a push until the group that makes the server fault is alone, and defers that one. */
async function pushInParts(services: Services, programId: string, push: Push): Promise<Verdict[]> {
  const { groups, waitingLanes } = push;
  try {
    const attempt = { ...push, waitingLanes: new Set(waitingLanes) };
    const [pushed] = await commit(services, programId, [attempt]);
    for (const lane of attempt.waitingLanes) waitingLanes.add(lane);
    return pushed?.verdicts ?? [];
  } catch (error) {
    if (isDiskFull(error)) throw error;
    // If even an empty write fails, the fault is the database's and no group is to blame.
    await write(services, programId, async () => {});
    if (groups.length === 1) {
      services.reportFault(error);
      return groups.flatMap((group) => defer(group, waitingLanes));
    }
    const middle = groups.length >> 1;
    const first = await pushInParts(services, programId, {
      ...push,
      groups: groups.slice(0, middle),
    });
    const second = await pushInParts(services, programId, {
      ...push,
      groups: groups.slice(middle),
    });
    return [...first, ...second];
  }
}

/** Applies a device's groups in order. One that makes the server fault holds up no other. */
export async function push(
  services: Services,
  { userId, programId }: Coach,
  groups: Group[],
): Promise<Pushed> {
  if (groups.length === 0) return { verdicts: [] };
  const fresh = (): Push => ({ userId, groups, waitingLanes: new Set() });
  try {
    return await committerOf(services, programId)(fresh());
  } catch {
    return { verdicts: await pushInParts(services, programId, fresh()) };
  }
}
