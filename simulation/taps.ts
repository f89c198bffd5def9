import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import { isSealed, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { recordClock, recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { undoPlay } from '@gainline/shared/match/timeline-commands';
import { writing, type Command, type TapContext } from '@gainline/shared/protocol/command';
import { createEvent, editEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { KICK_OFF, pillarKeys, type Club } from './club';
import type { Dice } from './dice';

/** `label` goes into whatever text the tap holds, so that every row names the tap that wrote it. */
type Choice = (tap: TapContext & { dice: Dice; club: Club; label: string }) => Command | undefined;

const bands = (dice: Dice): Record<string, number> =>
  Object.fromEntries(pillarKeys.map((key) => [key, dice.between(1, 5)]));

const play: Choice = ({ rows, dice, club }) => {
  const matchId = dice.chance(0.8) ? club.matchId : dice.pick(rows.all('matches'))?.id;
  if (!matchId) return undefined;
  const side = dice.pick(['us', 'them'] as const);
  const [off = '', on = ''] = [dice.pick(club.playerIds), dice.pick(club.playerIds)];
  return dice.pick([
    recordScore(matchId, 'try', side),
    recordScore(matchId, 'conversion', side),
    recordScore(matchId, dice.pick(['try', 'penalty', 'dropGoal', 'penaltyTry'] as const), side),
    recordSub(matchId, off, on),
    recordClock(matchId, dice.pick(['start', 'pause', 'resume', 'halfTime', 'end'] as const)),
    undoPlay(matchId, dice.pick(rows.where('matchActions', 'matchId', matchId))?.id ?? ''),
  ]);
};

const schedule: Choice = ({ rows, dice, club, label, newId }) => {
  const event = dice.pick(rows.all('events'));
  if (!event || dice.chance(0.15)) {
    const slot = { start: KICK_OFF, end: KICK_OFF + 3_600_000, location: null, opponent: 'Elm' };
    const type = dice.pick(['match', 'training'] as const);
    return createEvent({ ...slot, id: newId(), teamId: club.teamId, type, title: label });
  }
  if (event.type === 'match' || dice.chance(0.4)) return editEvent(event, { title: label });
  const basedOn = rows.get('sessions', event.id)?.updatedAt ?? 0;
  return saveSession(event.id, { title: label, blocks: [] }, basedOn);
};

const openWindow: Choice = ({ dice, club, userId, stamp, newId }) =>
  writing({
    table: 'windows',
    op: 'insert',
    payload: {
      id: newId(),
      playerId: dice.pick(club.playerIds) ?? '',
      roundId: null,
      roundName: null,
      requestId: null,
      closesAt: stamp + dice.between(20_000, 150_000),
      leadCoachId: userId,
      raterIds: club.coachIds,
      standardVersion: 1,
    },
  });

function score({ id: windowId }: EvaluationWindow, tap: Parameters<Choice>[0]): Command {
  const { dice, userId, label } = tap;
  const sheet = { pillars: bands(dice), subAttributes: {}, pillarComments: {}, comment: label };
  const id = staffScoreId(windowId, userId);
  const payload = { id, windowId, sheet, submitted: dice.chance(0.65) };
  return writing({ table: 'staffScores', op: 'insert', payload });
}

function seal({ id, playerId }: EvaluationWindow, tap: Parameters<Choice>[0]): Command {
  const basedOn = tap.rows
    .where('staffScores', 'windowId', id)
    .flatMap((each) => each.submission?.id ?? []);
  const choices = { finalBands: bands(tap.dice), overrideReasons: {}, summary: tap.label };
  return writing({ table: 'seals', op: 'insert', payload: { id, playerId, basedOn, ...choices } });
}

const evaluate: Choice = (tap) => {
  const { rows, dice, userId, stamp } = tap;
  const unfinished = rows
    .all('windows')
    .filter(({ status }) => status !== 'published' && status !== 'cancelled');
  const window = dice.pick(unfinished);
  if (!window || dice.chance(0.05)) return openWindow(tap);

  const { id } = window;
  const isOpen = statusAt(window, stamp) === 'open';
  if (isOpen && dice.chance(0.75)) return score(window, tap);
  if (window.leadCoachId !== userId) {
    const takeOver = writing({
      table: 'windows',
      op: 'update',
      payload: { id, change: 'takeOver' },
    });
    return dice.chance(0.3) ? takeOver : undefined;
  }
  if (isSealed(window)) {
    return writing({ table: 'seals', op: 'update', payload: { id, published: true } });
  }
  if (!isOpen && window.submittedBy.length > 0) return seal(window, tap);
  const payload = dice.pick([
    { id, change: 'close' },
    { id, change: 'close' },
    { id, change: 'cancel' },
    { id, change: 'extend', closesAt: window.closesAt + 20_000 },
  ] as const);
  return writing({ table: 'windows', op: 'update', payload });
};

/** Something that a coach might do with what their phone shows. The phone may still refuse it. */
export function anyTap(dice: Dice, club: Club, label: string): Command {
  return (context) => {
    const choose = dice.pick([play, play, play, evaluate, evaluate, evaluate, schedule]);
    return choose({ ...context, dice, club, label })?.(context) ?? [];
  };
}
