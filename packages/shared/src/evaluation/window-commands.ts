import { Refusal, type Command, type TapContext, type Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import { currentStandard } from '../standard/standard';
import { statusAt, type EvaluationWindow } from './window';

export type WindowTerms = Pick<EvaluationWindow, 'closesAt' | 'leadCoachId' | 'raterIds'>;

type NewWindow = WindowTerms &
  Pick<EvaluationWindow, 'id' | 'playerId' | 'roundId' | 'roundName' | 'requestId'>;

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
  const payload = { ...window, standardVersion: standard.version };
  return [{ table: 'windows', op: 'insert', payload }];
}

export function openWindow(
  window: WindowTerms & { id: string; playerId: string; requestId?: string | null },
): Command {
  return (context) => {
    if (context.rows.get('windows', window.id)) return [];
    if (openWindowOf(context.rows, window.playerId, context.stamp)) {
      throw new Refusal('This player already has an open evaluation.');
    }
    const alone = { roundId: null, roundName: null, requestId: window.requestId ?? null };
    return [opening({ ...window, ...alone }, context)];
  };
}

/** Leaves out players who already have an open window. */
export function openRound(
  round: WindowTerms & { id: string; name: string; playerIds: readonly string[] },
): Command {
  const { id: roundId, name: roundName, playerIds, ...terms } = round;
  return (context) => {
    const { rows, stamp, newId } = context;
    const free = [...new Set(playerIds)].filter((id) => !openWindowOf(rows, id, stamp));
    if (free.length === 0) throw new Refusal('Choose a player who has no open evaluation.');
    return free.map((playerId) => {
      const asked = rows
        .where('requests', 'playerId', playerId)
        .find(({ status }) => status === 'pending');
      const requestId = asked?.id ?? null;
      return opening({ ...terms, id: newId(), playerId, roundId, roundName, requestId }, context);
    });
  };
}

type Change = { change: 'close' | 'cancel' | 'takeOver' } | { change: 'extend'; closesAt: number };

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

export function takeOverWindows(ids: readonly string[]): Command {
  return steer(ids, { change: 'takeOver' }, (window, { userId }) => window.leadCoachId !== userId);
}
