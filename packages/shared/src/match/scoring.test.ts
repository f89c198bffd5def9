import { describe, expect, it } from 'vitest';
import { displaySeconds } from './clock';
import { openConversion } from './countdowns';
import { enterResult, recordClock, recordMiss, recordScore } from './live-commands';
import { foldMatch } from './match-state';
import { playerLines } from './player-lines';
import { openQuestions } from './questions';
import { at, faultsOf, matchId, merged, shirt, Touchline, twoPhones } from './testing/touchline';
import {
  addConversion,
  addMissed,
  countBoth,
  countOnce,
  latestPlays,
  namePlayer,
  redoPlay,
  undoPlay,
} from './timeline-commands';

const ourTry = recordScore(matchId, 'try', 'us');
const ourConversion = recordScore(matchId, 'conversion', 'us');
const ourPenalty = recordScore(matchId, 'penalty', 'us');

describe('one phone', () => {
  it.each([
    ['try', 5],
    ['penalty', 3],
    ['dropGoal', 3],
    ['penaltyTry', 7],
  ] as const)('gives a %s %i points', (type, them) => {
    const phone = new Touchline('a');
    phone.tap(at(1), recordScore(matchId, type, 'them'));
    expect(phone.state.score).toEqual({ us: 0, them });
  });

  it('shows 7–0 after a converted try, and 5–0 once the conversion is undone', () => {
    const phone = new Touchline('a');
    phone.tap(at(1), ourTry);
    const conversion = phone.tap(at(2), ourConversion);
    expect(phone.state.score).toEqual({ us: 7, them: 0 });
    phone.tap(at(2, 5), undoPlay(matchId, conversion));
    expect(phone.state.score).toEqual({ us: 5, them: 0 });
    expect(openConversion(phone.state, 'us', at(2, 10))?.leftMs).toBe(50_000);
  });

  it('offers the conversion to the side that scored, once, for exactly 120 s of play', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), ourTry);
    expect(openConversion(phone.state, 'them', at(1))).toBeUndefined();
    expect(() => phone.tap(at(2) + 1, ourConversion)).toThrow('try in the last 2 minutes');
    phone.tap(at(2), ourConversion);
    expect(openConversion(phone.state, 'us', at(2))).toBeUndefined();
  });

  it('keeps the conversion open through a stoppage', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), ourTry);
    phone.tap(at(0, 30), recordClock(matchId, 'pause'));
    phone.tap(at(10), recordClock(matchId, 'resume'));
    expect(openConversion(phone.state, 'us', at(11))?.leftMs).toBe(30_000);
  });

  it('closes the conversion 2 minutes into half time', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), ourTry);
    phone.tap(at(0, 10), recordClock(matchId, 'halfTime'));
    expect(openConversion(phone.state, 'us', at(1))?.leftMs).toBe(60_000);
    expect(openConversion(phone.state, 'us', at(2, 1))).toBeUndefined();
  });

  it('gives each player their points and kicks, as last named', () => {
    const phone = new Touchline('a');
    const tryId = phone.tap(at(1), recordScore(matchId, 'try', 'us', shirt(11)));
    phone.tap(at(2), recordMiss(matchId, 'conversion', 'us', shirt(10)));
    expect(openConversion(phone.state, 'us', at(2, 5))).toBeUndefined();
    phone.tap(at(6), namePlayer(matchId, phone.tap(at(5), ourPenalty), shirt(10)));
    phone.tap(at(7), namePlayer(matchId, tryId, shirt(14)));
    expect(playerLines(phone.state, at(9)).filter((line) => line.points > 0)).toMatchObject([
      { shirt: 10, points: 3, kicksMade: 1, kicksTaken: 2 },
      { shirt: 14, points: 5, tries: 1 },
    ]);
  });

  it('takes a result with no timeline, which invents no minutes and yields to a record', () => {
    const [a, b] = twoPhones();
    a.tap(at(-5), enterResult(matchId, { us: 28, them: 0, walkover: true }));
    expect(playerLines(a.state, at(999))[0]).toMatchObject({ appeared: false, minutes: 0 });
    a.tap(at(-4), enterResult(matchId, { us: 12, them: 7, walkover: false }));
    expect(a.state).toMatchObject({ score: { us: 12, them: 7 }, status: 'finished' });
    expect(playerLines(a.state, at(999))[0]).toMatchObject({ appeared: true, minutes: 0 });
    b.tap(at(1), ourTry);
    expect(a.hear(b).state).toMatchObject({ score: { us: 5, them: 0 }, status: 'live' });
  });

  it('has no conversion after a penalty try', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), recordScore(matchId, 'penaltyTry', 'us'));
    expect(() => phone.tap(at(1), ourConversion)).toThrow('needs a try');
  });

  it('adds a late conversion from the timeline, at its try’s time', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), recordClock(matchId, 'start'));
    const tryId = phone.tap(at(12, 7), ourTry);
    phone.tap(at(15), ourPenalty);
    phone.tap(at(20), addConversion(matchId, tryId));
    expect(phone.state.score.us).toBe(10);
    expect(phone.state.timeline.map((e) => [e.action.type, displaySeconds(e)]).slice(1)).toEqual([
      ['try', 727],
      ['conversion', 727],
      ['penalty', 900],
    ]);
    expect(latestPlays(phone.state)[0]?.action.type).toBe('conversion');
    expect(() => phone.tap(at(21), addConversion(matchId, tryId))).toThrow('has had no kick');
  });

  it('undoes a score after full time', () => {
    const phone = new Touchline('a');
    phone.tap(at(0), recordClock(matchId, 'start'));
    const penalty = phone.tap(at(1), ourPenalty);
    phone.tap(at(80), recordClock(matchId, 'end'));
    phone.tap(at(200), undoPlay(matchId, penalty));
    expect(phone.state).toMatchObject({ score: { us: 0 }, status: 'finished' });
  });
});

describe('several phones with no signal', () => {
  it('takes tries 6 s apart as one, and counts the conversion that only the second recorded', () => {
    const [a, b] = twoPhones();
    a.tap(at(10), ourTry);
    b.tap(at(10, 6), ourTry);
    b.tap(at(11), ourConversion);
    const server = merged(a, b);
    expect(server.state.score).toEqual({ us: 7, them: 0 });
    expect(server.actions).toHaveLength(3);
  });

  it('does so with three phones, one of whose clocks started 20 minutes late', () => {
    const [a, b] = twoPhones();
    const c = new Touchline('c');
    a.tap(at(0), recordClock(matchId, 'start'));
    b.tap(at(20), recordClock(matchId, 'start'));
    a.tap(at(30), ourTry);
    b.tap(at(30, 6), ourTry);
    c.tap(at(30, 25), ourTry);
    b.tap(at(31), ourConversion);
    const { score, timeline } = merged(c, b, a).state;
    expect(score.us).toBe(7);
    expect(timeline.find((e) => e.action.type === 'try')?.displayMs).toBe(30 * 60_000);
  });

  it('allows 30 s from the earliest tap to a phone that had seen it', () => {
    const [a, b] = twoPhones();
    const c = new Touchline('c');
    a.tap(at(10), ourPenalty);
    b.hear(a).tap(at(10, 30), ourPenalty);
    c.hear(a).tap(at(10, 30) + 1, ourPenalty);
    expect(merged(a, b).state.score.us).toBe(3);
    expect(merged(a, b, c).state.score.us).toBe(6);
  });

  function bothStarted(): [Touchline, Touchline] {
    const [a, b] = twoPhones();
    a.tap(at(0), recordClock(matchId, 'start'));
    return [a, b.hear(a)];
  }

  it('takes a try tapped 35 s apart as one, and so a try that both added later', () => {
    const phones = bothStarted();
    for (const [index, phone] of phones.entries()) {
      phone.tap(at(10, 35 * index), ourTry);
      phone.tap(at(11, 10 * index), ourConversion);
      phone.tap(
        at(20 + 9 * index),
        addMissed(matchId, { type: 'try', side: 'them' }, { period: 1, atSec: 300 }),
      );
    }
    const server = merged(...phones);
    expect(server.state.score).toEqual({ us: 7, them: 5 });
    server.tap(at(40), countBoth(matchId, phones[0].sent[1].payload.id));
    expect(server.state.score.us).toBe(14);
  });

  it('leaves the fewest taps over, and pairs a lone one with the try that it fits', () => {
    const [a, b] = bothStarted();
    for (const seconds of [0, 100]) a.tap(at(10, seconds), ourTry);
    b.tap(at(10, 90), recordScore(matchId, 'try', 'us', shirt(9)));
    const scorers = () =>
      merged(a, b)
        .state.timeline.slice(1)
        .map((entry) => entry.playerId);
    expect(scorers()).toEqual([undefined, shirt(9)]);
    b.tap(at(10, 190), ourTry);
    expect(scorers()).toEqual([shirt(9), undefined]);
  });

  it('asks about tries up to 5 minutes apart, and follows the latest answer', () => {
    const [a, b] = bothStarted();
    a.tap(at(10), ourTry);
    a.tap(at(11), ourConversion);
    const later = b.tap(at(14), ourTry);
    b.tap(at(15), ourConversion);
    const standing = () => [a.state.score.us, openQuestions(a.state, at(20)).length];
    a.hear(b);
    expect(standing()).toEqual([14, 1]);
    a.tap(at(16), countOnce(matchId, later));
    expect([...standing(), faultsOf(a)]).toEqual([7, 0, []]);
    a.tap(at(17), countBoth(matchId, later));
    expect(standing()).toEqual([14, 0]);
  });

  it('does not ask where a phone had seen the other try, or has a second one', () => {
    const [a, b] = bothStarted();
    const c = new Touchline('c').hear(a);
    a.tap(at(10), ourTry);
    b.hear(a).tap(at(14), ourTry);
    c.tap(at(13), ourTry);
    c.tap(at(14, 30), ourTry);
    expect([merged(a, b).state.doubts, merged(a, c).state.doubts]).toEqual([[], []]);
  });

  it('keeps the score that taps from before 0.3 had', () => {
    const [a, b] = bothStarted();
    a.tap(at(10), ourTry);
    b.tap(at(10, 35), ourTry);
    a.tap(at(20), addMissed(matchId, { type: 'try', side: 'them' }, { period: 1, atSec: 300 }));
    b.tap(at(20), addMissed(matchId, { type: 'try', side: 'them' }, { period: 1, atSec: 300 }));
    const { state } = merged(a, b);
    const actions = state.actions.map(({ seenIds, period, ...old }) =>
      old.clockKind ? old : { ...old, half: period },
    );
    expect(foldMatch({ ...state, actions })).toMatchObject({
      score: { us: 10, them: 10 },
      doubts: [],
    });
  });

  it('redoes a score that two coaches undid', () => {
    const [a, b] = twoPhones();
    const penalty = a.tap(at(5), ourPenalty);
    b.hear(a).tap(at(6), undoPlay(matchId, penalty));
    a.tap(at(7), undoPlay(matchId, penalty));
    a.hear(b).tap(at(8), redoPlay(matchId, penalty));
    expect(a.state.score.us).toBe(3);
  });

  it('keeps the try when B hears "I’ve got it" and undoes his own', () => {
    const [a, b] = twoPhones();
    a.tap(at(10, 4), ourTry);
    b.tap(at(10, 20), undoPlay(matchId, b.tap(at(10), ourTry)));
    const { score, timeline } = merged(a, b).state;
    expect(score.us).toBe(5);
    expect(timeline.map((e) => [e.standing.length, e.undone.length])).toEqual([[1, 1]]);
  });

  it('undoes the whole play for a coach who could see both taps', () => {
    const [a, b] = twoPhones();
    const mine = a.tap(at(10), ourTry);
    b.tap(at(10, 4), ourTry);
    a.hear(b).tap(at(12), undoPlay(matchId, mine));
    expect(merged(b, a).state.score.us).toBe(0);
    expect(faultsOf(a)).toEqual(['try: undone']);
  });

  it('counts one try when A taps, undoes and taps again beside B', () => {
    const [a, b] = twoPhones();
    a.tap(at(10, 2), undoPlay(matchId, a.tap(at(10), ourTry)));
    b.tap(at(10, 3), ourTry);
    a.tap(at(10, 5), ourTry);
    expect(merged(a, b).state.score.us).toBe(5);
  });

  it('counts both when asked, once however many coaches ask', () => {
    const [a, b] = twoPhones();
    const first = a.tap(at(10), ourPenalty);
    const second = b.tap(at(10, 25), ourPenalty);
    a.hear(b);
    b.hear(a);
    a.tap(at(11), countBoth(matchId, first));
    b.tap(at(12), countBoth(matchId, second));
    expect(a.hear(b).state.score.us).toBe(6);
    a.tap(at(13), undoPlay(matchId, first));
    expect(faultsOf(a)).toEqual(['penalty: undone']);
    expect(a.state.score.us).toBe(3);
  });

  it('shows B’s conversion of a try that A undid as not counting, in either order', () => {
    const [a, b] = twoPhones();
    const tryId = a.tap(at(10), ourTry);
    b.hear(a).tap(at(11), ourConversion);
    a.tap(at(10, 30), undoPlay(matchId, tryId));
    for (const server of [merged(a, b), merged(b, a, b)]) {
      expect(server.state.score.us).toBe(0);
      expect(faultsOf(server)).toEqual(['try: undone', 'conversion: tryUndone']);
    }
  });

  it('converts a try once, even when the two taps are far apart', () => {
    const [a, b] = twoPhones();
    a.tap(at(10), ourTry);
    b.tap(at(10, 3), ourTry);
    a.tap(at(10, 40), ourConversion);
    b.tap(at(10, 45), recordClock(matchId, 'pause'));
    b.tap(at(14), ourConversion);
    expect(merged(a, b).state.score.us).toBe(7);
    expect(faultsOf(merged(a, b))).toEqual(['conversion: alreadyConverted']);
  });

  it('counts the kicks of two quick tries, where each phone caught only one of them', () => {
    const [a, b] = twoPhones();
    a.tap(at(1), ourTry);
    b.tap(at(1, 4), ourTry);
    a.tap(at(1, 30), ourConversion);
    a.tap(at(2, 30), ourTry);
    b.tap(at(2, 33), ourTry);
    b.tap(at(3), ourConversion);
    expect(merged(a, b).state.score.us).toBe(14);
  });

  it('takes 3 points off once when both undo the same penalty', () => {
    const [a, b] = twoPhones();
    a.tap(at(1), ourTry);
    const penalty = a.tap(at(5), ourPenalty);
    b.hear(a).tap(at(6), undoPlay(matchId, penalty));
    a.tap(at(7), undoPlay(matchId, penalty));
    expect(merged(a, b).state.score.us).toBe(5);
  });

  it('counts a try that was tapped after another phone ended the match', () => {
    const [a, b] = twoPhones();
    a.tap(at(0), recordClock(matchId, 'start'));
    a.tap(at(80), recordClock(matchId, 'end'));
    b.tap(at(81), ourTry);
    expect(merged(a, b).state).toMatchObject({ score: { us: 5 }, status: 'finished' });
  });
});
