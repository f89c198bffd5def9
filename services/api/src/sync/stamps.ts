import { isLog } from '@gainline/shared/protocol/is-log';
import { syncLimits } from '@gainline/shared/protocol/limits';
import type { Entry, SyncRequest } from '@gainline/shared/protocol/sync';

const TOLERANCE_MS = syncLimits.clockToleranceMs;

interface Correction {
  /** The device is ahead because the server's clock was set back, and not by its own fault. */
  clockSetBack: boolean;
  /** The stamp that an entry is stored with. Entries are passed in order. */
  stampOf(entry: Entry): number;
}

/** The first time since the device's last reply before which its clock can have jumped so far. */
function firstAfterJump(times: number[], heardAt: number, jump: number): number | undefined {
  const since = times.filter((time) => time > heardAt).sort((a, b) => a - b);
  return since.find((time, index) => time - (since[index - 1] ?? heardAt) >= jump - TOLERANCE_MS);
}

/** Keeps stamps in their order, and equal ones equal, however they are moved. */
function inOrder(move: (stamp: number) => number): (stamp: number) => number {
  let previous = { given: -1, moved: -1 };
  return (given) => {
    if (given === previous.given) return previous.moved;
    const moved = move(given);
    const floor = moved !== given && given > previous.given ? previous.moved + 1 : 0;
    previous = { given, moved: Math.max(moved, floor) };
    return previous.moved;
  };
}

/**
 * Corrects one request's stamps for a device that is ahead of the server. An edit only has to be
 * out of the future. A log's taps move together or not at all, since their spacing is the match clock.
 */
export function correctionFor(request: SyncRequest, entries: Entry[], now: number): Correction {
  const { stamp: deviceNow, heardAt = 0, lead = 0 } = request;
  const ahead = deviceNow - lead - now;
  const stamps = [...entries.map(({ stamp }) => stamp), deviceNow];
  const isAhead = ahead > TOLERANCE_MS;
  const agreesAgain = Math.abs(deviceNow - now) <= TOLERANCE_MS;
  const movedFrom = isAhead && !agreesAgain ? firstAfterJump(stamps, heardAt, ahead) : undefined;
  const clockSetBack = isAhead && movedFrom === undefined;

  const capped = (stamp: number, latest: number, by: number): number =>
    stamp <= latest + TOLERANCE_MS ? stamp : Math.max(0, Math.min(stamp - by, latest));
  const latestInLog = Math.max(now, heardAt, clockSetBack ? deviceNow : now + lead);
  const ofEdit = inOrder((stamp) => capped(stamp, now, deviceNow - now));
  const ofLog = inOrder((stamp) =>
    capped(stamp >= (movedFrom ?? Infinity) ? stamp - ahead : stamp, latestInLog, 0),
  );
  return { clockSetBack, stampOf: ({ table, stamp }) => (isLog(table) ? ofLog : ofEdit)(stamp) };
}

/** Leaves out stamps in the future, so that a clock which was fast is soon forgotten. */
export function latestOf(stamps: number[], now: number): number {
  return Math.max(0, ...stamps.filter((stamp) => stamp <= now + TOLERANCE_MS));
}
