import { isOpen } from '@gainline/shared/conflicts/conflict';
import { dismissConflict, putBack } from '@gainline/shared/conflicts/conflict-commands';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { markPillar } from '@gainline/shared/evaluation/sheet-edits';
import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import { isSealed, statusAt, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { recordClock, recordScore, recordSub } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { undoPlay } from '@gainline/shared/match/timeline-commands';
import { squadOf, teamsCoachedBy } from '@gainline/shared/people/squad';
import { writing, type Command, type TapContext } from '@gainline/shared/protocol/command';
import type { TableName } from '@gainline/shared/protocol/rows';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { createEvent, editEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { anyWrite } from './any-write';
import { KICK_OFF, pillarKeys, type Club } from './club';
import type { Dice } from './dice';

/** `label` goes into whatever text the tap holds, so that every row names the tap that wrote it. */
type Choice = (tap: TapContext & { dice: Dice; club: Club; label: string }) => Command | undefined;

const bands = (dice: Dice): Record<string, number> =>
  Object.fromEntries(pillarKeys.map((key) => [key, dice.between(1, 5)]));

const play: Choice = ({ rows, dice, club }) => {
  const match =
    (dice.chance(0.8) && rows.get('matches', club.matchId)) || dice.pick(rows.all('matches'));
  if (!match) return undefined;
  const { id: matchId, sheet } = match;
  const side = dice.pick(['us', 'them'] as const);
  const [off = '', on = ''] = [dice.pick(sheet)?.playerId, dice.pick(sheet)?.playerId];
  return dice.pick([
    recordScore(matchId, 'try', side),
    recordScore(matchId, 'conversion', side),
    recordScore(matchId, dice.pick(['try', 'penalty', 'dropGoal', 'penaltyTry'] as const), side),
    recordSub(matchId, off, on),
    recordClock(matchId, dice.pick(['start', 'pause', 'resume', 'halfTime', 'end'] as const)),
    undoPlay(matchId, dice.pick(rows.where('matchActions', 'matchId', matchId))?.id ?? ''),
  ]);
};

const schedule: Choice = ({ rows, dice, userId, label, newId }) => {
  const event = dice.pick(rows.all('events'));
  if (!event || dice.chance(0.15)) {
    const slot = { start: KICK_OFF, end: KICK_OFF + 3_600_000, location: null, opponent: 'Elm' };
    const type = dice.pick(['match', 'training'] as const);
    const teamId = dice.pick(teamsCoachedBy(rows, userId))?.id ?? '';
    return createEvent({ ...slot, id: newId(), teamId, type, title: label });
  }
  if (event.type === 'match' && dice.chance(0.6)) {
    const role = dice.pick(['starter', 'bench', 'out'] as const);
    return pickPlayer(event.id, dice.pick(squadOf(rows, event.teamId))?.id ?? '', role);
  }
  if (event.type === 'match') return editEvent(event, { title: label, opponent: label });
  if (dice.chance(0.4)) return editEvent(event, { location: label });
  const basedOn = rows.get('sessions', event.id)?.updatedAt ?? 0;
  return saveSession(event.id, { title: label, blocks: [] }, basedOn);
};

const openWindow: Choice = ({ rows, dice, club, userId, stamp, newId }) =>
  writing({
    table: 'windows',
    op: 'insert',
    payload: {
      id: newId(),
      playerId: dice.pick(rows.all('players'))?.id ?? '',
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
  if (dice.chance(0.25)) {
    return editDraft(windowId, markPillar(dice.pick(pillarKeys) ?? '', dice.between(1, 5)));
  }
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
  const isInTime = statusAt(window, stamp) === 'open';
  if (dice.chance(isInTime ? 0.75 : 0.15)) return score(window, tap);
  if (!isInTime && dice.chance(0.15)) {
    return writing({ table: 'windows', op: 'update', payload: { id, change: 'reveal' } });
  }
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
  if (!isInTime && window.submittedBy.length > 0) return seal(window, tap);
  const payload = dice.pick([
    { id, change: 'close' },
    { id, change: 'close' },
    { id, change: 'cancel' },
    { id, change: 'extend', closesAt: window.closesAt + 20_000 },
  ] as const);
  return writing({ table: 'windows', op: 'update', payload });
};

const settleConflict: Choice = ({ rows, dice }) => {
  const conflict = dice.pick(rows.all('conflicts').filter(isOpen));
  return conflict && dice.pick([putBack, dismissConflict])(conflict);
};

/** These take the stories above, since chance would hardly ever meet their rules. */
const scripted: TableName[] = ['matchActions', 'windows', 'staffScores', 'seals', 'conflicts'];

const writableTables = tableNames.filter((name) => tableOf(name).insert ?? tableOf(name).update);

const anyTable: Choice = (tap) => {
  const table = tap.dice.pick(writableTables.filter((name) => !scripted.includes(name)));
  const write = table && anyWrite(table, tap);
  return write && writing(write);
};

/** Something that a coach might do with what their phone shows. The phone may still refuse it. */
export function anyTap(dice: Dice, club: Club, label: string): Command {
  return (context) => {
    const choose = dice.pick([
      play,
      play,
      evaluate,
      evaluate,
      evaluate,
      schedule,
      anyTable,
      anyTable,
      anyTable,
      settleConflict,
    ]);
    return choose({ ...context, dice, club, label })?.(context) ?? [];
  };
}
