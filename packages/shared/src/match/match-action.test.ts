import { expect, it } from 'vitest';
import { derivedId } from '../protocol/derived-id';
import type { Entry } from '../protocol/sync';
import { recordScore, recordSub } from './live-commands';
import { matchActions, MAX_ACTIONS_IN_MATCH } from './match-action';
import { at, matchId, merged, shirt, Touchline } from './testing/touchline';

let count = 0;

function entry(fields: object): Entry {
  const id = derivedId('entry', String(count++));
  const payload = { id, matchId, side: 'us', atSec: 0, deviceId: derivedId('device'), ...fields };
  return { id, table: 'matchActions', op: 'insert', stamp: at(5), payload };
}

const sub = { type: 'sub', playerOffId: shirt(7), playerOnId: shirt(20) };

it('holds a conversion back until its try has arrived', () => {
  const targetActionId = derivedId('unsent try');
  expect(merged().receive(entry({ type: 'conversion', targetActionId }))).toEqual({
    status: 'later',
    missing: { table: 'matchActions', id: targetActionId },
  });
});

it.each([
  ['penalty', 'us'],
  ['penaltyTry', 'us'],
  ['try', 'them'],
] as const)('refuses our conversion of a %s by %s', (type, side) => {
  const server = merged();
  const targetActionId = server.tap(at(1), recordScore(matchId, type, side));
  expect(server.receive(entry({ type: 'conversion', targetActionId }))).toMatchObject({
    status: 'refused',
    message: 'A conversion needs a try by the same side.',
  });
});

it('refuses an undo of another match’s action', () => {
  const server = merged();
  const otherId = derivedId('other match');
  server.schedule(otherId, at(-9000), 'Harbour');
  const targetActionId = server.tap(at(1), recordScore(otherId, 'try', 'us'));
  expect(server.receive(entry({ type: 'undo', targetActionId })).status).toBe('refused');
});

it.each([
  [{ lineup: [shirt(8)], sentOff: [] }, 'not in the lineup'],
  [{ lineup: [shirt(7), shirt(20)], sentOff: [] }, 'already in the lineup'],
  [{ lineup: [shirt(7)], sentOff: [shirt(20)] }, 'sent off'],
  [undefined, 'not in the lineup'],
])('refuses a sub that was invalid on what its phone knew: %j', (seen, reason) => {
  expect(merged().receive(entry({ ...sub, seen }))).toMatchObject({
    status: 'refused',
    message: expect.stringContaining(reason),
  });
});

it('stores a sub without the lineup it was checked against', () => {
  const phone = new Touchline('a');
  phone.tap(at(1), recordSub(matchId, shirt(7), shirt(20)));
  const [stored] = phone.actions;
  const author = { entryId: '', userId: derivedId('coach', 'a'), stamp: at(1) };
  expect(stored).not.toHaveProperty('seen');
  expect(matchActions.rowFromInsert(phone.sent[0]?.payload, author)).toEqual(stored);
});

it.each([
  { type: 'conversion' },
  { type: 'undo' },
  { type: 'clock' },
  { type: 'clock', clockKind: 'start', half: 1 },
  { type: 'try', clockKind: 'end' },
  { type: 'try', atSec: -1 },
  { type: 'sub' },
  { type: 'missedKick' },
  { type: 'result' },
  { type: 'try', reason: 'head' },
  { type: 'try', side: 'them', playerId: shirt(7) },
  { type: 'clock', clockKind: 'setStart', period: 1 },
  { type: 'redCard', side: 'them', playerOffId: shirt(7) },
  { type: 'scrum' },
])('refuses the malformed action %j', (fields) => {
  expect(merged().receive(entry(fields))).toMatchObject({ status: 'refused', code: 'invalid' });
});

it('refuses an action past the limit for one match', () => {
  const server = merged();
  for (let n = 0; n < MAX_ACTIONS_IN_MATCH; n++) server.receive(entry({ type: 'try' }));
  expect(server.receive(entry({ type: 'try' }))).toMatchObject({
    message: 'A match holds at most 2000 actions.',
  });
  expect(server.actions).toHaveLength(MAX_ACTIONS_IN_MATCH);
});
