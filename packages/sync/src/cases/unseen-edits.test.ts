import { randomUUID } from 'node:crypto';
import { isOpen } from '@gainline/shared/conflicts/conflict';
import { defaultMatchFormat, formatPresets } from '@gainline/shared/match/format';
import { pickPlayer, setMatchFormat } from '@gainline/shared/match/setup-commands';
import { programDay } from '@gainline/shared/people/player';
import { setGoalsRemoved, setGoalStatus } from '@gainline/shared/progress/development-commands';
import { makeGoals } from '@gainline/shared/progress/next-step';
import { setFlag } from '@gainline/shared/schedule/event-commands';
import { clearPlans, copyPlan } from '@gainline/shared/schedule/reuse';
import { saveSession } from '@gainline/shared/schedule/session-commands';
import { isDeleted } from '@gainline/shared/schedule/team-events';
import { statusOn } from '@gainline/shared/welfare/status';
import {
  recordWelfare,
  setSuspensionEnd,
  setWithdrawn,
} from '@gainline/shared/welfare/welfare-commands';
import { describe, expect, test } from 'vitest';
import { addEvent, MatchDay, syncAll } from '../testing/match-day';

const conflictsOn = ({ rows }) => rows.all('conflicts').filter(isOpen);

describe.for(['alex', 'jo'])("when %s's phone syncs first", (first) => {
  const deliver = ({ alex, jo }) => (first === 'alex' ? syncAll(alex, jo) : syncAll(jo, alex));

  test("a stand-down stands although a colleague had withdrawn that day's as a mistake", async () => {
    const day = await MatchDay.open();
    const { alex, jo, shirts } = day;
    const today = programDay(alex.rows, day.club.clock.time);
    const knock = recordWelfare(shirts[7], { kind: 'stoodDown', startedOn: today, until: null });
    await day.tap(alex, setWithdrawn(await day.tap(alex, knock), true));
    await day.tap(jo, knock);
    await deliver(day);

    for (const { rows } of [alex, jo]) {
      expect(statusOn(rows, shirts[7], today)?.kind).toBe('stoodDown');
    }
    expect([conflictsOn(alex).length, conflictsOn(jo).length]).toEqual([1, 0]);
  });

  test.for(['training', 'match'])(
    'a %s stays in sight until someone who has seen its planning deletes it',
    async (type) => {
      const day = await MatchDay.open();
      const { club, alex, jo, shirts } = day;
      const id = randomUUID();
      const blocks = [{ id: randomUUID(), name: 'Warm-up', drills: [] }];
      const planning = (shirt) =>
        type === 'match'
          ? pickPlayer(id, shirts[shirt], 'starter')
          : saveSession(id, { title: `Plan ${shirt}`, blocks }, 0);
      const hidden = () => [alex, jo].map(({ rows }) => isDeleted(rows, rows.get('events', id)));
      await day.tap(alex, addEvent(club, id, type));
      await day.tap(alex, planning(7));
      await syncAll(alex, jo);

      await day.tap(jo, planning(20));
      await day.tap(alex, setFlag([{ id }], 'deleted', true));
      expect(hidden()).toEqual([true, false]);
      await deliver(day);
      expect(hidden()).toEqual([false, false]);

      await day.tap(alex, planning(21));
      await day.tap(alex, setFlag([{ id }], 'deleted', true));
      await deliver(day);
      expect(hidden()).toEqual([true, true]);
    },
  );

  test("a chosen format outranks the team's, which a colleague's kick-off pinned", async () => {
    const day = await MatchDay.open();
    await day.tap(day.alex, setMatchFormat(day.matchId, formatPresets.Sevens));
    await day.score(day.jo, 'try');
    await deliver(day);

    expect(day.on(day.jo).format).toEqual(formatPresets.Sevens);
    expect(conflictsOn(day.alex)).toEqual([]);
  });

  test('a next step becomes a goal although a colleague had made it and undone that', async () => {
    const day = await MatchDay.open();
    const { alex, jo, shirts } = day;
    const step = { goalId: randomUUID(), playerId: shirts[7], pillarKey: 'skills', text: 'Pass' };
    await day.tap(alex, makeGoals([step]));
    await day.tap(alex, setGoalsRemoved([step.goalId], true));
    await day.tap(jo, makeGoals([step], '2027-03-01'));
    await deliver(day);

    expect(alex.rows.all('goals')).toMatchObject([{ removed: false, dueDate: '2027-03-01' }]);
  });

  test('a goal that both made keeps its later status', async () => {
    const day = await MatchDay.open();
    const { alex, jo, shirts } = day;
    const step = { goalId: randomUUID(), playerId: shirts[7], pillarKey: 'skills', text: 'Pass' };
    await day.tap(jo, makeGoals([step]));
    await day.tap(alex, makeGoals([step]));
    await day.tap(alex, setGoalStatus(step.goalId, 'achieved'));
    await deliver(day);

    expect(jo.rows.all('goals')).toMatchObject([{ status: 'achieved' }]);
  });
});

test('a format form that was left open changes only what its coach changed', async () => {
  const day = await MatchDay.open();
  const { alex, jo, matchId } = day;
  const opened = defaultMatchFormat;
  const save = async (phone, changes) => {
    await day.tap(phone, setMatchFormat(matchId, { ...opened, ...changes }, { opened }));
    await syncAll(phone, alex, jo);
  };

  await save(jo, { sinBinMinutes: 5 });
  await save(alex, { halfMinutes: 30 });
  expect(day.on(jo).format).toMatchObject({ sinBinMinutes: 5, halfMinutes: 30 });
  expect(conflictsOn(jo)).toEqual([]);

  await save(jo, { halfMinutes: 35 });
  expect(day.on(alex).format).toMatchObject({ sinBinMinutes: 5, halfMinutes: 35 });
  expect(conflictsOn(alex)).toHaveLength(1);
});

test("neither a copy nor its undo replaces a colleague's plan that arrived meanwhile", async () => {
  const day = await MatchDay.open();
  const { alex, jo, club } = day;
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of ids) await day.tap(alex, addEvent(club, id, 'training'));
  await syncAll(alex, jo);
  const [from, early, late] = ids.map((id) => alex.rows.get('events', id));
  const planOf = (title) => ({ title, blocks: [{ id: randomUUID(), name: 'Main', drills: [] }] });
  const joPlans = async ({ id }) => {
    await jo.sync();
    await day.tap(
      jo,
      saveSession(id, planOf('Mauls'), jo.rows.get('sessions', id)?.updatedAt ?? 0),
    );
    await syncAll(jo, alex);
  };

  await joPlans(early);
  await day.tap(alex, copyPlan(from, planOf('Rucks'), [early, late]));
  await alex.sync();
  await joPlans(late);
  await day.tap(alex, clearPlans([early, late]));

  expect(alex.rows.all('sessions').map(({ title }) => title)).toEqual(['Mauls', 'Mauls']);
});

test("a suspension's form that was left open replaces no last day in silence", async () => {
  const day = await MatchDay.open();
  const { alex, jo, shirts } = day;
  const ban = { kind: 'suspended', startedOn: '2027-01-02', until: null };
  const id = await day.tap(alex, recordWelfare(shirts[7], ban));
  await syncAll(alex, jo);
  const opened = alex.rows.get('welfareRecords', id);
  const save = async (phone, until) => {
    await day.tap(phone, setSuspensionEnd(opened, until));
    await syncAll(phone, alex, jo);
    return [jo.rows.get('welfareRecords', id).until, conflictsOn(jo).length];
  };

  await save(jo, '2027-02-01');
  expect(await save(alex, null)).toEqual(['2027-02-01', 0]);
  expect(await save(alex, '2027-01-20')).toEqual(['2027-01-20', 1]);
});
