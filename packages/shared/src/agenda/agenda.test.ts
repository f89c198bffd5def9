import { describe, expect, test, vi } from 'vitest';
import { recordClock } from '../match/live-commands';
import { at, matchId, Touchline } from '../match/testing/touchline';
import { derivedId } from '../protocol/derived-id';
import { RowSet } from '../protocol/row-set';
import { agendaOf } from './agenda';
import { lastResult, nextFixture } from './fixtures';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const ME = 'me';

const local = (time, day = '2027-01-09') => new Date(`${day}T${time}`).getTime();
const NOON = local('12:00');

function club() {
  const rows = new RowSet();
  let made = 0;
  const adding = (table, usual) => (fields) => {
    const row = { id: `${table}-${++made}`, ...usual(fields), ...fields };
    rows.set(table, row.id, row);
    return row.id;
  };
  rows.set('teams', 'u18', { id: 'u18', name: 'U18', coachIds: [ME] });
  rows.set('players', 'noor', { id: 'noor', teamId: 'u18', name: 'Noor Haddad', archived: false });
  const fromNoor = { playerId: 'noor', createdAt: NOON - DAY };
  return {
    rows,
    agenda: (now = NOON) => agendaOf(rows, ME, now),
    ranks: (now = NOON) => agendaOf(rows, ME, now).map(({ priority }) => priority),
    event: adding('events', ({ start }) => ({
      teamId: 'u18',
      type: 'training',
      title: 'Training',
      end: start + HOUR,
      location: null,
      cancelled: false,
    })),
    window: adding('windows', () => ({
      playerId: 'noor',
      roundId: null,
      status: 'open',
      leadCoachId: 'jo',
      raterIds: [ME, 'jo'],
      submittedBy: [],
      revealedTo: [],
    })),
    request: adding('requests', () => ({ ...fromNoor, status: 'pending' })),
    goal: adding('goals', () => ({ ...fromNoor, status: 'proposed' })),
  };
}

describe('a match', () => {
  const ranks = ({ rows }, now) => agendaOf(rows, ME, now).map(({ priority }) => priority);

  test('ranks 60 until its clock starts, 100 through half time, and goes at full time', () => {
    const phone = new Touchline('a');
    expect(ranks(phone, at(1))).toEqual([60]);
    phone.tap(at(2), recordClock(matchId, 'start'));
    expect(ranks(phone, at(2))).toEqual([100]);
    phone.tap(at(42), recordClock(matchId, 'halftime'));
    expect(ranks(phone, at(45))).toEqual([100]);
    phone.tap(at(50), recordClock(matchId, 'end'));
    expect(ranks(phone, at(51))).toEqual([]);
  });

  test('stays on Home until it is ended, whatever its date', () => {
    const phone = new Touchline('a');
    const late = local('22:00');
    const id = derivedId('late match');
    phone.schedule(id, late, 'Valley');
    phone.tap(late, recordClock(id, 'start'));
    expect(ranks(phone, local('00:20', '2027-01-10'))).toEqual([100]);
    expect(ranks(phone, local('09:00', '2027-03-10'))).toEqual([100]);
    expect(ranks(phone, local('09:00', '2026-12-01'))).toEqual([100]);
  });
});

test('the next fixture is the earliest not shown already, and the last result the latest', () => {
  const phone = new Touchline('a');
  const [earlier, next, later] = [-7, 7, 14].map((days) => {
    const id = derivedId(`in ${days} days`);
    phone.schedule(id, at(0) + days * DAY, 'Valley');
    return id;
  });
  for (const id of [earlier, matchId]) {
    phone.tap(at(1), recordClock(id, 'start'));
    phone.tap(at(2), recordClock(id, 'end'));
  }
  expect(lastResult(phone.rows).id).toBe(matchId);
  expect(nextFixture(phone.rows, at(3), []).id).toBe(next);
  expect(nextFixture(phone.rows, at(3), [next]).id).toBe(later);
});

describe('the calendar', () => {
  test.each([
    ['training', 3 * HOUR, [60]],
    ['training', 3 * HOUR + 1, [40]],
    ['match', 3 * HOUR, [60]],
    ['match', 3 * HOUR + 1, [40]],
    ['event', MINUTE, [40]],
    ['training', -HOUR + 1, [60]],
    ['training', -HOUR, []],
    ['event', 12 * HOUR - 1, [40]],
    ['event', 12 * HOUR, []],
  ])('at noon, an hour-long %s that starts in %i ms ranks %j', (type, offset, expected) => {
    const { event, ranks } = club();
    event({ type, start: NOON + offset });
    expect(ranks()).toEqual(expected);
  });

  test('three hours ahead reaches past midnight for a session, and not for an event', () => {
    const { event, agenda } = club();
    const start = local('00:30', '2027-01-10');
    event({ start });
    event({ start, type: 'event' });
    expect(agenda(local('23:00'))).toMatchObject([{ type: 'training', priority: 60 }]);
  });

  test('a cancelled event is left out', () => {
    const { event, ranks } = club();
    event({ start: NOON + HOUR, cancelled: true });
    expect(ranks()).toEqual([]);
  });

  test('the reason says when and where, and names the team for a coach of several', () => {
    const { event, agenda, rows } = club();
    const id = event({ start: NOON + 2 * HOUR, location: 'Pitch 2' });
    expect(agenda()).toMatchObject([
      { reason: 'Starts in 2 hours · Pitch 2', path: `/session/${id}` },
    ]);
    rows.set('teams', 'u15', { id: 'u15', name: 'U15', coachIds: [ME] });
    expect(agenda(NOON + 119 * MINUTE)[0].reason).toBe('Starts in 1 minute · U18 · Pitch 2');
  });
});

describe('evaluations', () => {
  test.each([
    [{ closesAt: NOON + DAY }, [90]],
    [{ closesAt: NOON + DAY + 1 }, []],
    [{ closesAt: NOON + 1 }, [90]],
    [{ closesAt: NOON }, []],
    [{ closesAt: NOON + HOUR, submittedBy: [ME] }, []],
    [{ closesAt: NOON + HOUR, raterIds: ['jo'] }, []],
    [{ closesAt: NOON + HOUR, status: 'cancelled' }, []],
    [{ closesAt: NOON + 1, leadCoachId: ME, submittedBy: [ME] }, []],
    [{ closesAt: NOON, leadCoachId: ME }, [80]],
    [{ closesAt: NOON - 30 * DAY, leadCoachId: ME, status: 'closed' }, [80]],
    [{ closesAt: NOON, leadCoachId: ME, status: 'sealed' }, []],
    [{ closesAt: NOON, leadCoachId: ME, status: 'cancelled' }, []],
  ])('a window with %j ranks %j', (fields, expected) => {
    const { window, ranks } = club();
    window(fields);
    expect(ranks()).toEqual(expected);
  });

  test('a coach who has seen the scores of a duplicate is not asked to score', () => {
    const { window, ranks } = club();
    const both = { opensAt: NOON - DAY, submittedBy: ['jo'] };
    window({ ...both, closesAt: NOON + HOUR });
    expect(ranks()).toEqual([90]);
    window({ ...both, closesAt: NOON - HOUR, status: 'closed', revealedTo: [ME] });
    expect(ranks()).toEqual([]);
  });

  test('a round has one row at each priority', () => {
    const { window, agenda } = club();
    const round = { roundId: 'winter', roundName: 'Winter round', leadCoachId: ME };
    const closesAt = local('21:00');
    for (let player = 0; player < 30; player++) {
      const status = player < 2 ? 'sealed' : player < 5 ? 'closed' : 'open';
      window({ ...round, closesAt, status, submittedBy: player < 12 ? [ME] : [] });
    }
    window({ ...round, closesAt, status: 'cancelled' });
    expect(agenda()).toMatchObject([
      {
        title: 'Score the Winter round',
        reason: '12 of 30 done · closes today',
        path: '/round/winter',
      },
      { title: 'Seal the Winter round', reason: '2 of 30 sealed', path: '/round/winter' },
    ]);
  });
});

test('what a player sent ranks 70 until it is answered or the player is archived', () => {
  const { request, goal, agenda, rows } = club();
  request({ status: 'declined' });
  goal({ status: 'active' });
  goal({ removed: true });
  request({ createdAt: NOON });
  goal({});
  expect(agenda()).toMatchObject([
    { title: 'Goal from Noor Haddad', reason: 'Proposed yesterday', priority: 70 },
    { title: 'Request from Noor Haddad', path: '/player/noor?tab=goals', priority: 70 },
  ]);
  rows.set('players', 'noor', { ...rows.get('players', 'noor'), archived: true });
  expect(agenda()).toEqual([]);
});

test('priority comes first, and then the due time', () => {
  const { event, window, goal, agenda } = club();
  const expected = [
    event({ start: NOON + 5 * HOUR }),
    event({ start: NOON + 2 * HOUR }),
    event({ start: NOON + HOUR }),
    goal({}),
    window({ closesAt: NOON - HOUR, leadCoachId: ME }),
    window({ closesAt: NOON + 20 * HOUR }),
  ].reverse();
  expect(agenda().map(({ refId }) => refId)).toEqual(expected);
});

test('of three seasons of matches, only today’s is worked out', () => {
  const { event, agenda, rows } = club();
  const ids = Array.from({ length: 270 }, (_, index) => {
    const id = event({ type: 'match', start: NOON - 4 * index * DAY });
    const end = { id, matchId: id, type: 'clock', clockKind: 'end', createdAt: NOON };
    if (index > 0) rows.set('matchActions', id, end);
    return id;
  });
  const get = vi.spyOn(rows, 'get');
  agenda();
  expect(get.mock.calls.filter(([table]) => table === 'matches')).toEqual([['matches', ids[0]]]);
});
