import { randomUUID } from 'node:crypto';
import { recordClock, recordSub } from '@gainline/shared/match/live-commands';
import { pickPlayer } from '@gainline/shared/match/setup-commands';
import { addPlayer, editPlayer, sharePathway } from '@gainline/shared/people/player-commands';
import { MatchDay, syncAll } from '@gainline/sync/testing/match-day';
import { expect, test } from 'vitest';
import { liveViewOf } from '../live/live-view';
import { backUp } from '../testing/back-up';

const email = 'kit@example.org';

/** Kit is on file as an adult. Jo hears of one correction, and only Alex of the second. */
async function restoredAfterCorrection(dob, { inBackup = true } = {}) {
  const day = await MatchDay.open();
  const { club, alex, jo, matchId, shirts } = day;
  const id = randomUUID();
  const correct = (phone, dob) => {
    const opened = phone.rows.get('players', id);
    return day.tap(phone, editPlayer(opened, { ...opened, dob }));
  };
  const signIn = async (phone) => {
    phone.coach = await club.signIn(phone.coach);
    await syncAll(phone);
  };

  let restore = await backUp(club);
  const kit = { id, teamId: club.teamId, name: 'Kit Rao', email, position: null };
  await day.tap(alex, addPlayer({ ...kit, dob: '2001-06-07' }));
  await day.tap(alex, pickPlayer(matchId, id, 'bench'));
  await day.tap(alex, recordClock(matchId, 'start'));
  await day.tap(alex, recordSub(matchId, shirts[7], id));
  await alex.sync();
  if (inBackup) restore = await backUp(club);
  await correct(alex, '2002-06-07');
  await syncAll(alex, jo);
  await correct(alex, dob);
  await alex.sync();
  await restore();

  const isNamed = async () => {
    const { subs } = await club.read((rows) => liveViewOf(rows, matchId, club.clock.time));
    return subs[0].on.includes('Kit Rao');
  };
  return { club, alex, jo, id, correct, signIn, restore, isNamed };
}

test.for([true, false])(
  'a player whose corrected date of birth was lost is not named or shared (in the backup: %s)',
  async (inBackup) => {
    const lost = await restoredAfterCorrection('2012-06-07', { inBackup });
    const { club, alex, jo, id, signIn, restore, isNamed } = lost;
    if (inBackup) expect(await isNamed()).toBe(false);
    await signIn(jo);
    expect(await isNamed()).toBe(false);
    await restore();
    await signIn(jo);
    expect(await isNamed()).toBe(false);
    await expect(club.run(jo.coach, sharePathway(id, email))).rejects.toThrow('lost in a restore');

    await signIn(alex);
    await expect(club.run(jo.coach, sharePathway(id, email))).rejects.toThrow('18 or over');
    expect(await club.services.journal.read()).not.toContain('-06-07');
  },
);

test.for(['handed back', 'made again'])(
  'an adult is named once the correction is %s',
  async (how) => {
    const { alex, jo, correct, signIn, isNamed } = await restoredAfterCorrection('2003-06-07');
    await signIn(how === 'handed back' ? alex : jo);
    if (how === 'made again') await correct(jo, '2003-06-07').then(() => jo.sync());

    expect(await isNamed()).toBe(true);
  },
);
