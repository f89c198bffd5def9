import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Refusal, type Command } from '../protocol/command';
import { isAmendment } from './action';
import {
  correctClock,
  insertBreak,
  movePeriodStart,
  playExtraTime,
  setPeriodEnd,
  startPeriodAtScore,
} from './clock-commands';
import {
  enterResult,
  recordCard,
  recordClock,
  recordMiss,
  recordScore,
  recordSub,
  recordSubs,
} from './live-commands';
import { foldMatch } from './match-state';
import { playerLines, wholeMinutes } from './player-lines';
import { playedBy, playedMs } from './playing-time';
import { tapsOf } from './plays';
import { cardTypes, scoreTypes, sides } from './scoring';
import { at, matchId, merged, shirt, Touchline } from './testing/touchline';
import {
  addConversion,
  addMissed,
  countBoth,
  countOnce,
  namePlayer,
  redoPlay,
  undoPlay,
} from './timeline-commands';

const side = fc.constantFrom(...sides);
const player = fc.constantFrom(1, 2, 16, 17).map(shirt);
const atSec = fc.nat(3000);
const time = fc
  .tuple(fc.nat(1), fc.nat(400))
  .map(([before, seconds]) => ({ period: before + 1, atSec: before * 2400 + seconds }));

const plainTap: fc.Arbitrary<Command> = fc.oneof(
  fc.tuple(fc.constantFrom(...scoreTypes), side).map((tap) => recordScore(matchId, ...tap)),
  fc.constantFrom('try', 'conversion').map((type) => recordScore(matchId, type, 'us')),
  fc.tuple(player, player).map((players) => recordSub(matchId, ...players)),
  fc.tuple(fc.constantFrom(...cardTypes), player).map(([t, p]) => recordCard(matchId, t, 'us', p)),
  fc
    .constantFrom('start', 'pause', 'halfTime', 'resume', 'resume', 'end', 'reset')
    .map((k) => recordClock(matchId, k)),
  atSec.map((seconds) => correctClock(matchId, seconds)),
  player.map((playerOffId) => recordSubs(matchId, [{ playerOffId, reason: 'blood' }])),
  player.map((playerOnId) => recordSubs(matchId, [{ playerOnId }])),
  fc.constantFrom(
    playExtraTime(matchId),
    startPeriodAtScore(matchId),
    recordMiss(matchId, 'conversion', 'us'),
    enterResult(matchId, { us: 3, them: 0, walkover: false }),
  ),
  time.map((when) => setPeriodEnd(matchId, when)),
  time.map((when) => insertBreak(matchId, when, 60)),
  fc
    .tuple(time, fc.integer({ min: -900, max: 900 }))
    .map(([{ period }, by]) => movePeriodStart(matchId, period, by)),
  time.map((when) => addMissed(matchId, { type: 'try', side: 'us' }, when)),
);

const timelineTap: fc.Arbitrary<Command> = fc
  .tuple(
    fc.constantFrom(undoPlay, redoPlay, countBoth, countOnce, addConversion, (match, id) =>
      namePlayer(match, id, shirt(1)),
    ),
    fc.nat(),
  )
  .map(([command, pick]) => (context) => {
    const actions = context.rows.where('matchActions', 'matchId', matchId);
    return command(matchId, actions[pick % actions.length]?.id ?? '')(context);
  });

const phoneIndex = fc.nat(2);
const steps = fc.array(
  fc.record({
    phone: phoneIndex,
    hears: fc.option(phoneIndex, { freq: 2 }),
    wait: fc.oneof(fc.constant(0), fc.nat(20_000), fc.nat(400_000)),
    command: fc.oneof({ weight: 3, arbitrary: plainTap }, { weight: 1, arbitrary: timelineTap }),
  }),
  { maxLength: 50, size: 'max' },
);

/** Three phones tap at random, and now and then one hears what another has tapped. */
const afternoon = steps.map((all) => {
  const phones = ['a', 'b', 'c'].map((name) => new Touchline(name));
  let now = at(0);
  for (const { phone, hears, wait, command } of all) {
    now += wait;
    if (hears !== null) phones[phone]!.hear(phones[hears]!);
    try {
      phones[phone]!.tap(now, command);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  // What waits for another phone's action is sent again, as a real outbox would.
  const everything = (order: Touchline[]) => merged(...order, ...order, ...order, ...order);
  return { phones, now, server: everything(phones), other: everything([...phones].reverse()) };
});

it('gives the same match for any order of arrival and any repeats', () => {
  fc.assert(
    fc.property(afternoon, fc.gen(), ({ server, other }, generate) => {
      const { state, actions } = server;
      const doubled = [...actions, ...generate(fc.subarray, [...actions])];
      const shuffled = generate(fc.shuffledSubarray, doubled, { minLength: doubled.length });
      expect(foldMatch({ ...state, actions: shuffled })).toEqual(state);
      expect(other.state).toEqual(state);
    }),
  );
});

it('stores every tap that a phone accepted, and shows each in the timeline once', () => {
  fc.assert(
    fc.property(afternoon, ({ phones, server }) => {
      expect(server.actions).toHaveLength(phones.flatMap((phone) => phone.sent).length);
      const taps = server.actions.filter(({ type }) => !isAmendment(type));
      const shown = server.state.timeline.flatMap(tapsOf);
      expect(shown.map(({ id }) => id).sort()).toEqual(taps.map(({ id }) => id).sort());
    }),
  );
});

it('never runs playing time backwards, doubles a player, or gives one more minutes than the match', () => {
  fc.assert(
    fc.property(afternoon, ({ server: { state }, now }) => {
      const played = state.timeline.map((entry) => playedBy(state.periods, entry));
      expect(played).toEqual([...played].sort((a, b) => a - b));
      expect(new Set(state.lineup).size).toBe(state.lineup.length);
      expect(state.lineup.length).toBeLessThanOrEqual(15);
      for (const later of [now, now + 3_600_000]) {
        const length = wholeMinutes(playedMs(state.periods, later));
        const minutes = playerLines(state, later).map((line) => line.minutes);
        expect(minutes.filter((own) => !(own >= 0 && own <= length))).toEqual([]);
      }
    }),
  );
});

it('returns to 0–0 and the starters once everything is undone', () => {
  fc.assert(
    fc.property(afternoon, ({ server, now }) => {
      for (const { id } of server.state.timeline.flatMap(tapsOf)) {
        server.tap(now + 1000, undoPlay(matchId, id));
      }
      const { score, lineup } = new Touchline('fresh').state;
      expect(server.state).toMatchObject({ score, lineup, cards: [] });
    }),
  );
});
