import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { currentStandard } from '../standard/standard';
import { isFinished, statusAt, type EvaluationWindow } from './window';

export type WindowTerms = Pick<EvaluationWindow, 'closesAt' | 'leadCoachId' | 'raterIds'>;

type NewWindow = WindowTerms &
  Pick<EvaluationWindow, 'id' | 'playerId' | 'roundId' | 'roundName' | 'teamName'>;

export function openWindowOf(
  rows: RowReader,
  playerId: string,
  now: number,
): EvaluationWindow | undefined {
  return rows
    .where('windows', 'playerId', playerId)
    .find((window) => statusAt(window, now) === 'open');
}

function opening(window: NewWindow, { rows }: TapContext): Write[] {
  const standard = currentStandard(rows);
  if (!standard) throw new Refusal('The Standard is not on this device yet. Sync and try again.');
  const payload = { ...window, requestId: null, standardVersion: standard.version };
  return [{ table: 'windows', op: 'insert', payload }];
}

export function openWindow(window: WindowTerms & { id: string; playerId: string }): Command {
  return (context) => {
    if (context.rows.get('windows', window.id)) return [];
    if (openWindowOf(context.rows, window.playerId, context.stamp)) {
      throw new Refusal('This player already has an open evaluation.');
    }
    const alone = { roundId: null, roundName: null, teamName: null };
    return [opening({ ...window, ...alone }, context)];
  };
}

/** Leaves out players who already have an open window. */
export function openRound(
  round: WindowTerms & {
    id: string;
    name: string;
    teamName?: string;
    playerIds: readonly string[];
  },
): Command {
  const { id: roundId, name: roundName, playerIds, teamName = null, ...terms } = round;
  return (context) => {
    const { rows, stamp, newId } = context;
    const free = [...new Set(playerIds)].filter((id) => !openWindowOf(rows, id, stamp));
    if (free.length === 0) throw new Refusal('Choose a player who has no open evaluation.');
    const shared = { ...terms, roundId, roundName, teamName };
    return free.map((playerId) => opening({ ...shared, id: newId(), playerId }, context));
  };
}

type Change =
  { change: 'close' | 'cancel' | 'takeOver' | 'reveal' } | { change: 'extend'; closesAt: number };

function steer(
  ids: readonly string[],
  change: Change,
  isNeeded: (window: EvaluationWindow, context: TapContext) => boolean,
): Command {
  return (context) =>
    ids
      .flatMap((id) => context.rows.get('windows', id) ?? [])
      .filter((window) => isNeeded(window, context))
      .map(({ id }) => [{ table: 'windows', op: 'update', payload: { id, ...change } }]);
}

/** Passes over those that have closed, or that stay open as long already. */
export function extendWindows(ids: readonly string[], closesAt: number): Command {
  return steer(
    ids,
    { change: 'extend', closesAt },
    (window, { stamp }) => statusAt(window, stamp) === 'open' && window.closesAt < closesAt,
  );
}

export function closeWindows(ids: readonly string[]): Command {
  return steer(ids, { change: 'close' }, (window, { stamp }) => statusAt(window, stamp) === 'open');
}

export function cancelWindows(ids: readonly string[]): Command {
  return steer(ids, { change: 'cancel' }, ({ status }) => status !== 'cancelled');
}

/** For a coach with unsubmitted work, who would sooner see the staff's scores than finish it. */
export function revealScores(ids: readonly string[]): Command {
  return steer(
    ids,
    { change: 'reveal' },
    (window, { userId }) => !window.revealedTo.includes(userId),
  );
}

export function takeOverWindows(ids: readonly string[]): Command {
  return steer(
    ids,
    { change: 'takeOver' },
    (window, { userId }) => window.leadCoachId !== userId && !isFinished(window),
  );
}
