import { expect, it } from 'vitest';
import { derivedId } from '../protocol/derived-id';
import { writing } from '../protocol/command';
import { instantAt } from '../schedule/local-time';
import { gamesOfDay } from './festival';
import { addNextGame, bringSquad, laterGame, nextGameId } from './festival-commands';
import { formatPresets } from './format';
import { minutesNeeded } from './half-game';
import { recordCard, recordClock, recordSub, recordSubs } from './live-commands';
import { matchStateOf } from './match-state';
import { saveTeamSheet, setMatchFormat } from './setup-commands';
import { fullSheet, shirt, Touchline } from './testing/touchline';

const [first, second] = [derivedId('first'), derivedId('second')];
const at = (minutes: number) => instantAt('2026-10-04', '10:00') + Math.round(minutes * 60_000);

/** Seven start and two are on the bench, for two halves of 15 minutes. */
function atFestival(): Touchline {
  const phone = new Touchline('a');
  phone.schedule(first, at(0), 'Oakmere');
  phone.tap(at(-9), setMatchFormat(first, formatPresets.U9));
  phone.tap(
    at(-8),
    saveTeamSheet(
      first,
      fullSheet.slice(0, 9).map((p) => ({ ...p, starts: p.shirt <= 7 })),
    ),
  );
  phone.tap(at(0), recordClock(first, 'start'));
  return phone;
}

function needs({ rows }: Touchline, now: number) {
  const needed = minutesNeeded(gamesOfDay(rows, first), now);
  return Object.fromEntries(
    fullSheet.flatMap((p) => (needed.has(p.playerId) ? [[p.shirt, needed.get(p.playerId)]] : [])),
  );
}

it('is met by one whole short half of two', () => {
  const phone = atFestival();
  phone.tap(at(14.67), recordClock(first, 'halfTime'));
  phone.tap(at(15), recordSub(first, shirt(1), shirt(8)));
  phone.tap(at(17), recordClock(first, 'resume'));
  expect(needs(phone, at(26))).toEqual({ 8: 6, 9: 15 });
  phone.tap(at(33), recordClock(first, 'end'));
  expect(needs(phone, at(99))).toEqual({ 9: 16 });
});

it('is met by all of a short game, sin bin included, and excuses the injured and the sent off', () => {
  const phone = atFestival();
  phone.tap(
    at(1),
    recordSubs(first, [{ playerOffId: shirt(1), playerOnId: shirt(8), reason: 'injury' }]),
  );
  phone.tap(at(1.5), recordCard(first, 'redCard', 'us', shirt(2)));
  phone.tap(at(2), recordSub(first, shirt(2), shirt(9)));
  phone.tap(at(2.5), recordCard(first, 'yellowCard', 'us', shirt(3)));
  phone.tap(at(8), recordClock(first, 'end'));
  expect(needs(phone, at(99))).toEqual({});
});

it('counts the games still to come, until the day is over', () => {
  const phone = atFestival();
  phone.tap(at(15), recordClock(first, 'halfTime'));
  phone.tap(at(15.1), recordClock(first, 'resume'));
  phone.tap(at(30.1), recordClock(first, 'end'));
  phone.tap(at(31), addNextGame(first, 'Fenwick'));
  expect(needs(phone, at(32))).toEqual({ 8: 30, 9: 30 });
  expect(needs(phone, at(2000))).toEqual({ 8: 15, 9: 15 });
});

it('gives two phones that add the next game one match, unless the opponents differ or it is off', () => {
  const [a, b] = [atFestival(), atFestival()];
  const id = a.tap(at(31), addNextGame(first, 'Fenwick'));
  expect(b.tap(at(32), addNextGame(first, 'fenwick'))).toBe(id);
  expect(nextGameId(a.rows, first, 'Fenwick')).toBe(id);
  expect(nextGameId(a.rows, first, 'Ashdown')).not.toBe(id);

  a.tap(at(33), writing({ table: 'events', op: 'update', payload: { id, cancelled: true } }));
  a.tap(at(34), addNextGame(first, 'Fenwick'));
  expect(laterGame(a.rows, first)?.event).toMatchObject({ cancelled: false, start: at(34) });
});

it('brings the squad and format to the next game, without a player who hurt their head', () => {
  const phone = atFestival();
  phone.schedule(second, at(60), 'Fenwick');
  phone.tap(at(5), recordSubs(first, [{ playerOffId: shirt(1), reason: 'head' }]));
  expect(laterGame(phone.rows, first)?.event.id).toBe(second);
  phone.tap(at(31), bringSquad(first, second));
  const { sheet, format } = matchStateOf(phone.rows, second);
  expect([sheet.length, format]).toEqual([8, formatPresets.U9]);

  phone.tap(
    at(32),
    saveTeamSheet(second, [...sheet, { playerId: shirt(1), shirt: 1, starts: false }]),
  );
  expect(() => phone.tap(at(61), recordSub(second, shirt(2), shirt(1)))).toThrow('head injury');
});
