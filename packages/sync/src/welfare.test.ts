import { randomUUID } from 'node:crypto';
import { addSharedPlayer } from '@gainline/api/pathway/testing/pathway-club';
import { putBack } from '@gainline/shared/conflicts/conflict-commands';
import { recordClock, recordSub, recordSubs } from '@gainline/shared/match/live-commands';
import { lastTeamSheet, pickPlayer } from '@gainline/shared/match/setup-commands';
import { addMissed } from '@gainline/shared/match/timeline-commands';
import { setAlsoPlaysFor } from '@gainline/shared/people/player-commands';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { feedPath, newFeedLink } from '@gainline/shared/schedule/feed';
import { dayPlayed, doubtsAbout } from '@gainline/shared/welfare/selection';
import { earliestDates } from '@gainline/shared/welfare/stand-down';
import { statusOn } from '@gainline/shared/welfare/status';
import { recordWelfare, setCleared, setWithdrawn } from '@gainline/shared/welfare/welfare-commands';
import { describe, expect, test } from 'vitest';
import { addEvent, MatchDay, MINUTE, syncAll } from './testing/match-day';
import { TestPhone } from './testing/test-phone';

const TODAY = '2027-01-09';
const DAY = 24 * 60 * MINUTE;

const standDown = (playerId: string) =>
  recordWelfare(playerId, { kind: 'stoodDown', startedOn: TODAY, until: null });

const warningsOn = ({ rows }: TestPhone) =>
  rows.all('notifications').flatMap(({ kind, title }) => (kind.startsWith('check') ? title : []));

/** 7 goes off with a head injury, recorded on Alex's phone alone. */
async function afterAKnock() {
  const day = await MatchDay.open();
  const { alex, matchId, shirts } = day;
  await day.tap(alex, recordClock(matchId, 'start'));
  const sub = { playerOffId: shirts[7], playerOnId: shirts[20], reason: 'head' } as const;
  await day.tap(alex, recordSubs(matchId, [sub]));
  const matchIn = async (days: number) => {
    const id = randomUUID();
    day.wait(days * DAY);
    await alex.tap(addEvent(day.club, id, 'match'));
    return id;
  };
  return { ...day, day, matchIn, id: alex.rows.all('welfareRecords')[0].id };
}

test('a head injury keeps the player out of the next team, copied or picked', async () => {
  const { alex, jo, shirts, matchIn } = await afterAKnock();
  const nextId = await matchIn(6);
  await syncAll(alex, jo);

  for (const phone of [alex, jo]) {
    const copy = lastTeamSheet(phone.rows, nextId);
    expect(copy.sheet.map(({ shirt }) => shirt)).toEqual([20, 21]);
    expect(copy.leftOut).toMatchObject([{ playerId: shirts[7], kind: 'stoodDown' }]);
    await expect(phone.tap(pickPlayer(nextId, shirts[7], 'bench'))).rejects.toThrow(/stood down/);
    expect(warningsOn(phone)).toEqual([]);
  }
});

test('a stood-down player does not start from the bench, nor come on by the timeline', async () => {
  const day = await MatchDay.open();
  const { alex, matchId, shirts } = day;
  await day.tap(alex, recordClock(matchId, 'start'));
  day.wait(5 * MINUTE);
  await day.tap(alex, standDown(shirts[20]));
  day.wait(5 * MINUTE);
  await expect(alex.tap(pickPlayer(matchId, shirts[20], 'starter'))).rejects.toThrow(/stood down/);

  const sub = { type: 'sub', side: 'us', playerOffId: shirts[7], playerOnId: shirts[20] } as const;
  const addAt = (atSec: number) => alex.tap(addMissed(matchId, sub, { period: 1, atSec }));
  await expect(addAt(480)).rejects.toThrow(/stood down/);
  await addAt(120);
  expect(day.on(alex)?.lineup).toEqual([shirts[20]]);
});

test('a replaced pick cannot be put back once its player is stood down', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId, shirts } = day;
  await day.tap(alex, pickPlayer(matchId, shirts[20], 'starter'));
  await day.tap(jo, pickPlayer(matchId, shirts[20], 'out'));
  await day.tap(jo, standDown(shirts[20]));
  await syncAll(alex, jo);
  const [conflict] = alex.rows.all('conflicts');
  await expect(alex.tap(putBack(conflict))).rejects.toThrow(/stood down/);

  await day.tap(alex, setWithdrawn(alex.rows.all('welfareRecords')[0].id, true));
  await day.tap(alex, putBack(conflict));
  expect(day.on(alex)?.lineup).toContain(shirts[20]);
});

test('a match that is played before its date counts from the day of its play', async () => {
  const { club, alex } = await MatchDay.open();
  const [matchId, start] = [randomUUID(), club.services.now() + 2 * DAY];
  const slot = { start, end: start + 80 * MINUTE, location: null, opponent: 'Thornby' };
  await alex.tap(
    createEvent({ ...slot, id: matchId, teamId: club.teamId, type: 'match', title: 'Cup' }),
  );
  expect(dayPlayed(alex.rows, matchId)).toBe('2027-01-11');
  await alex.tap(recordClock(matchId, 'start'));
  expect(dayPlayed(alex.rows, matchId)).toBe(TODAY);
});

test('a stand-down ends only when its days have passed and somebody has cleared the player', async () => {
  const { club, alex, shirts, matchIn, id } = await afterAKnock();
  expect(earliestDates(alex.rows, TODAY)).toEqual({
    nonContact: '2027-01-17',
    contact: '2027-01-24',
    play: '2027-01-30',
  });
  await matchIn(20);
  await expect(alex.tap(setCleared(id, '2027-01-29', 'Dr Anand'))).rejects.toThrow(/minimum/);
  await expect(alex.tap(setCleared(id, '2027-01-30', 'Dr Anand'))).rejects.toThrow(/future/);

  const pick = pickPlayer(await matchIn(1), shirts[7], 'starter');
  await expect(alex.tap(pick)).rejects.toThrow(/stood down/);
  await expect(alex.tap(setCleared(id, '2027-01-30', null))).rejects.toThrow(/who cleared/);
  await alex.tap(setCleared(id, '2027-01-30', 'Dr Anand'));
  await alex.tap(pick);

  // The server goes by the program's days, which this phone has yet to hear of.
  const standDownDays = { nonContact: 8, contact: 15, play: 23 };
  await club.call('PATCH', '/api/admin/program', club.admin.token, { standDownDays });
  await syncAll(alex);
  expect(statusOn(alex.rows, shirts[7], '2027-01-30')?.kind).toBe('stoodDown');
  expect(warningsOn(alex)).toHaveLength(1);
});

test('two coaches who record one knock make one entry, which stays on record when withdrawn', async () => {
  const { day, alex, jo, shirts, id } = await afterAKnock();
  await day.tap(jo, standDown(shirts[7]));
  await syncAll(jo, alex);
  await day.tap(jo, setWithdrawn(id, true));
  await syncAll(jo, alex);

  expect(alex.rows.all('welfareRecords')).toMatchObject([{ withdrawnBy: jo.coach.userId }]);
  expect(statusOn(alex.rows, shirts[7], TODAY)).toBeUndefined();
});

test('a sub who comes on and is then hurt, all offline, raises no alarm', async () => {
  const { day, alex, matchId, shirts } = await afterAKnock();
  await day.tap(alex, recordSubs(matchId, [{ playerOffId: shirts[20], reason: 'head' }]));
  await syncAll(alex);
  expect(alex.rows.all('welfareRecords')).toHaveLength(2);
  expect(warningsOn(alex)).toEqual([]);
});

describe.each(['stand-down', 'sub'])('when the %s reaches the server first', (first) => {
  test('an offline phone’s sub stands, and both coaches are told once', async () => {
    const day = await MatchDay.open();
    const { alex, jo, matchId, shirts } = day;
    await day.tap(jo, recordClock(matchId, 'start'));
    await day.tap(alex, standDown(shirts[20]));
    const sub = recordSub(matchId, shirts[7], shirts[20]);
    await expect(alex.tap(sub)).rejects.toThrow(/stood down/);
    await day.tap(jo, sub);
    await (first === 'sub' ? syncAll(jo, alex) : syncAll(alex, jo));

    for (const phone of [alex, jo]) {
      expect(day.on(phone)?.lineup).toEqual([shirts[20]]);
      expect(warningsOn(phone)).toEqual(['Urgent: check the team sheet v Oakmere']);
    }
  });
});

test('a coach hears when another team picks a player whom they stood down', async () => {
  const day = await MatchDay.open();
  const { club, jo, shirts } = day;
  const [matchId, teamId] = [randomUUID(), await club.addTeam('Seniors')];
  await club.run(club.admin, setAlsoPlaysFor(shirts[21], [teamId]));
  const pat = await TestPhone.of(club, await club.addCoach('Pat Lowe', [teamId]));
  await day.tap(jo, standDown(shirts[21]));
  day.wait(DAY);
  await pat.tap(addEvent({ ...club, teamId }, matchId, 'match'));
  await pat.tap(pickPlayer(matchId, shirts[21], 'starter'));
  await syncAll(jo, pat);

  expect(warningsOn(pat)).toEqual(['Urgent: check the team sheet v Oakmere']);
  expect(warningsOn(jo)).toContain('Urgent: another team has picked a player whom you ruled out');
});

test('injury, suspension and a child in an adult side each take a question', async () => {
  const day = await MatchDay.open();
  const { club, alex, matchId, shirts } = day;
  await day.tap(alex, recordSubs(matchId, [{ playerOffId: shirts[7], reason: 'injury' }]));
  await day.tap(
    alex,
    recordWelfare(shirts[20], { kind: 'suspended', startedOn: TODAY, until: TODAY }),
  );
  const doubts = () => Object.values(shirts).flatMap((id) => doubtsAbout(alex.rows, matchId, id));
  expect(doubts()).toEqual(['Seven is injured.', 'Twenty is suspended.']);
  expect(statusOn(alex.rows, shirts[20], '2027-01-10')).toBeUndefined();

  for (const name of 'ABCD') await club.addPlayer(name, { dob: '2008-10-01' });
  await alex.sync();
  expect(doubts()).toHaveLength(2);
  for (const name of 'EFGHIJK') await club.addPlayer(name, { dob: '2000-01-01' });
  await alex.sync();
  expect(doubts().at(-1)).toMatch(/^Twenty-one is 16, and this is an adult side/);
});

test('welfare reaches the player and their coaches, and nobody and nothing else', async () => {
  const day = await MatchDay.open();
  const { club, alex, jo, matchId, shirts } = day;
  const noor = await addSharedPlayer(club);
  const mate = await addSharedPlayer(club, 'Tom Reilly', {
    email: 'tom@example.org',
    dob: '2000-01-01',
  });
  const teamId = await club.addTeam('U15');
  const pat = await TestPhone.of(club, await club.addCoach('Pat Lowe', [teamId]));
  await syncAll(alex, jo);
  await day.tap(alex, pickPlayer(matchId, noor.id, 'starter'));
  await day.tap(alex, recordClock(matchId, 'start'));
  await day.tap(alex, recordSubs(matchId, [{ playerOffId: noor.id, reason: 'head' }]));
  await day.tap(alex, newFeedLink(club.teamId));
  // A lost edit and a breach both become alerts.
  const ban = { kind: 'suspended', startedOn: TODAY } as const;
  await day.tap(alex, recordWelfare(noor.id, { ...ban, until: '2027-02-01' }));
  await day.tap(jo, recordWelfare(noor.id, { ...ban, until: '2027-03-01' }));
  await day.tap(alex, standDown(shirts[20]));
  await day.tap(jo, recordSub(matchId, shirts[7], shirts[20]));
  await syncAll(alex, jo, pat);

  const get = async (url: string, token?: string) => {
    const { status, body } = await club.call('GET', url, token);
    expect(status).toBe(200);
    return body;
  };
  const slug = alex.rows.get('matches', matchId)!.liveSlug;
  const alerts = alex.rows.all('notifications').map(({ title }) => title);
  expect(alerts).toHaveLength(2);
  const outside = [
    alerts,
    pat.replies.map(({ rows }) => ({ ...rows, standards: [] })),
    await get(`/api/live/${slug}`),
    await get(`/live/${slug}`),
    await get(feedPath(club.programId, alex.rows.all('feeds')[0])),
    (await get('/api/pathway', mate.token)).welfare,
  ];
  expect(JSON.stringify(outside)).not.toMatch(/stood|concuss|suspend|injur|"head"|2027-0[23]-01/i);
  expect((await get('/api/pathway', noor.token)).welfare).toMatchObject([
    { kind: 'stoodDown', earliest: { play: '2027-01-30' } },
    { kind: 'suspended', until: '2027-03-01' },
  ]);

  await club.call('POST', '/api/admin/players/move', club.admin.token, {
    playerIds: [noor.id],
    teamId,
  });
  await syncAll(jo, pat);
  const held = [jo, pat].map(
    ({ rows }) => rows.where('welfareRecords', 'playerId', noor.id).length,
  );
  expect(held).toEqual([0, 2]);
});
