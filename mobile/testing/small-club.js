import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { submitScores } from '@gainline/shared/evaluation/score-commands';
import { blankSheet } from '@gainline/shared/evaluation/score-sheet';
import { reviewOf } from '@gainline/shared/evaluation/review';
import { sealEvaluation } from '@gainline/shared/evaluation/seal-commands';
import { closeWindows, openRound, openWindow } from '@gainline/shared/evaluation/window-commands';
import { recordClock } from '@gainline/shared/match/live-commands';
import { writing } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { standardId } from '@gainline/shared/standard/standard';
import { coachId, newId, signInWith, teamId } from './signed-in';

const HOUR = 3_600_000;

export const ids = {
  player: newId(),
  training: newId(),
  match: newId(),
  seal: newId(),
  round: newId(),
};

/** Signs a coach in, and records a player, a seal, a round, a training and a match as taps would. */
export async function signInToSmallClub() {
  const now = Date.now();
  const engine = await signInWith({
    users: [{ id: coachId, name: 'Jo Marsh', role: 'admin', removed: false }],
    standards: [{ id: standardId(1), version: 1, pillars: defaultPillars, publishedAt: now }],
  });
  const player = { teamId, name: 'Noor Haddad', dob: '2010-03-04', email: null, position: null };
  const terms = { closesAt: now + HOUR, leadCoachId: coachId, raterIds: [coachId] };
  const slot = { teamId, start: now + 60_000, end: now + HOUR, location: null };
  const pillars = Object.fromEntries(defaultPillars.map(({ key }) => [key, 3]));
  const drill = { id: newId(), name: 'Passing lanes', minutes: 20, points: '', equipment: null };
  const blocks = [{ id: newId(), name: 'Warm-up', drills: [drill] }];
  const seal = (context) => {
    const { basedOn } = reviewOf(context.rows, context.rows.get('windows', ids.seal), coachId);
    return sealEvaluation({ windowId: ids.seal, basedOn })(context);
  };

  for (const command of [
    writing({ table: 'players', op: 'insert', payload: { ...player, id: ids.player } }),
    openWindow({ ...terms, id: ids.seal, playerId: ids.player }),
    submitScores(ids.seal, () => ({ ...blankSheet, pillars })),
    closeWindows([ids.seal]),
    seal,
    openRound({ ...terms, id: ids.round, name: 'Winter round', playerIds: [ids.player] }),
    createEvent({ ...slot, id: ids.training, type: 'training', title: 'Contact skills' }),
    saveSession(ids.training, { title: 'Quick ball', blocks }, 0),
    createEvent({ ...slot, id: ids.match, type: 'match', title: 'Cup tie', opponent: 'Oakmere' }),
    recordClock(ids.match, 'start'),
  ]) {
    const recorded = await engine.record(command);
    if (!recorded.saved) throw new Error(recorded.message);
  }
}
