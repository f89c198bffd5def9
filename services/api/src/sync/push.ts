import { entryOf } from '@gainline/shared/collections/group-by';
import type { Verdict } from '@gainline/shared/protocol/sync';
import type { Coach } from '../accounts/sign-ins';
import { write } from '../ledger/ledger';
import type { Services } from '../services';
import { applyPushes, putOff, type Push } from './apply-pushes';
import type { Group } from './groups';
import { inTurns } from './in-turns';
import type { SeqRange } from './pull';

interface Pushed {
  verdicts: Verdict[];
  /** Set where the device can be spared the rows that it has just written. */
  ownWrites?: SeqRange;
}

function commit(services: Services, programId: string, pushes: Push[]): Promise<Pushed[]> {
  return write(services, programId, async (tx) => {
    const after = tx.ledger.counter;
    const verdictsOfPushes = await applyPushes(tx, pushes);
    await tx.flush();
    const predictable =
      pushes.length === 1 && pushes[0]?.groups.every((group) => group.predictable);
    const ownWrites = predictable ? { after, upTo: tx.ledger.counter } : undefined;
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
    inTurns((pushes) => commit(services, programId, pushes)),
  );
}

/** Halves a push until the group that makes the server fault is alone, and puts that one off. */
async function pushInParts(services: Services, programId: string, push: Push): Promise<Verdict[]> {
  const { groups, waitingLanes } = push;
  try {
    const attempt = { ...push, waitingLanes: new Set(waitingLanes) };
    const [pushed] = await commit(services, programId, [attempt]);
    for (const lane of attempt.waitingLanes) waitingLanes.add(lane);
    return pushed?.verdicts ?? [];
  } catch (error) {
    // If even an empty write fails, the fault is the database's and no group is to blame.
    await write(services, programId, async () => {});
    if (groups.length === 1) {
      services.reportFault(error);
      return groups.flatMap((group) => putOff(group, waitingLanes));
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
