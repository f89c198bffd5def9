import { randomUUID } from 'node:crypto';
import { describeWork } from '@gainline/shared/protocol/describe-work';
import { idsIn, links, linksFrom, rowsNaming } from '@gainline/shared/protocol/references';
import { tableNames, tableOf, tableVersions } from '@gainline/shared/protocol/tables';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isJson } from '../db/row-codec';
import { syncRequest } from '../testing/api-client';
import { backUp } from '../testing/back-up';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';
import { TestClub } from '../testing/test-club';
import { checkNames, newlyNamed } from './access';

// Every table takes these tests by being in the list, with the row that `stockClub` gives it.

const everything = (rows) =>
  Object.fromEntries(
    tableNames.map((table) => [table, [...rows.all(table)].sort((a, b) => (a.id < b.id ? -1 : 1))]),
  );

const idsOf = (rows) => rows.map(({ id }) => id);

/** Whether the row names one of the ids through a reference of this kind. */
const names = (table, row, ids, isChosen) =>
  linksFrom(table).some((link) => isChosen(link) && idsIn(row, link).some((id) => ids.has(id)));

/** By table, the ids of the rows that hang from the player by the chosen references. */
function hangingFrom(stored, playerId, isChosen) {
  const ids = new Set([playerId]);
  return Object.fromEntries(
    tableNames.map((table) => {
      const own = stored[table].filter(
        (row) => (table === 'players' && row.id === playerId) || names(table, row, ids, isChosen),
      );
      for (const { id } of own) ids.add(id);
      return [table, idsOf(own)];
    }),
  );
}

const cascades = ({ onErase }) => onErase === 'cascade';

let club, player, stored, phone;
beforeAll(async () => {
  club = await TestClub.open();
  ({ player } = await stockClub(club));
  phone = await TestPhone.of(club, club.admin);
  stored = await club.read(everything);
});
afterAll(() => club.close());

describe.for(tableNames)('%s', (table) => {
  test('has a row in the test club, which its coach receives and can read in words', () => {
    expect(phone.rows.all(table)).not.toEqual([]);
    const [payload] = phone.rows.all(table);
    const { title } = describeWork(phone.rows, [{ table, op: 'restore', payload }]);
    expect(title).toContain(tableOf(table).wording.noun);
  });

  test('declares every field that names a row, and comes after the rows that it needs', () => {
    const known = new Map(
      tableNames.flatMap((name) => idsOf(stored[name]).map((id) => [id, name])),
    );
    const declared = linksFrom(table).map(({ field }) => field);
    // A notification's target and a conflict's row can be of any table.
    const exempt = ['id', 'refId', 'rowId', 'recipientId', 'revisions', ...declared];
    for (const [field, value] of stored[table].flatMap(Object.entries)) {
      const named = JSON.stringify(value)?.match(/[0-9a-f-]{36}/g) ?? [];
      if (named.some((id) => known.get(id) === 'players')) expect(exempt).toContain(field);
    }
    for (const link of linksFrom(table).filter(cascades)) {
      expect(tableNames.indexOf(link.table)).toBeLessThan(tableNames.indexOf(table));
    }
  });

  test('is looked up by each of its references, on the server and on a phone', async () => {
    const found = [];
    const expected = [];
    for (const link of linksFrom(table)) {
      for (const row of phone.rows.all(table)) {
        for (const id of idsIn(row, link)) {
          const lookUp = (rows) => idsOf(rowsNaming(rows, link, id)).includes(row.id);
          found.push([link.field, await club.read(lookUp), lookUp(phone.rows)]);
          expected.push([link.field, true, true]);
        }
      }
    }
    expect(found).toEqual(expected);
  });

  test('is fetched again by an app that could not read it, once that is updated', async () => {
    const older = new TestPhone(club, club.admin);
    older.network = async (deliver) => {
      const { status, body } = await deliver();
      return { status, body: { ...body, rows: { ...body.rows, [table]: [{ id: 'unreadable' }] } } };
    };
    await older.restart();
    await older.sync();
    expect(older.rows.all(table)).toEqual([]);
    const [key, json] = [...older.storage.values].find(([key]) => key.endsWith('/manifest'));
    const versions = { ...tableVersions, [table]: tableOf(table).version - 1 };
    older.storage.values.set(key, JSON.stringify({ ...JSON.parse(json), versions }));

    const updated = new TestPhone(club, club.admin, older.storage);
    await updated.restart();
    await updated.sync();

    expect(everything(updated.rows)).toEqual(everything(phone.rows));
  });

  test('takes no altered copy of a signed row', async () => {
    const [{ signature, ...row }] = phone.rows.all(table);
    const revisions = [{ part: '*', at: club.clock.now() + 1000, by: null, ids: ['forged'] }];
    const payload = { ...row, revisions, signature };
    const entry = { id: randomUUID(), table, op: 'restore', stamp: club.clock.now(), payload };
    await club.call('POST', '/api/sync', club.admin.token, syncRequest(club.admin.userId, [entry]));

    expect(await club.read(everything)).toEqual(stored);
  });
});

test.for(links.filter(cascades).filter(({ from, field }) => !isJson(from, field)))(
  'the database itself holds $from.$field to a row that exists',
  async ({ from, field }) => {
    const update = sql`update ${sql.table(from)} set ${sql.ref(field)} = ${randomUUID()}`;
    const outcome = await club.services.db
      .transaction()
      .execute(async (tx) => {
        await update.execute(tx);
        throw new Error('Accepted');
      })
      .catch(({ message }) => message);
    // Notifications are older than the declarations, and SQLite cannot add a key to a table.
    expect(outcome === 'Accepted').toBe(from === 'notifications');
  },
);

test("a player's export holds every row that goes with them, and every one that names them", async () => {
  const path = `/api/admin/players/${player.id}/record`;
  const record = JSON.stringify((await club.call('GET', path, club.admin.token)).body);

  for (const [table, ids] of Object.entries(hangingFrom(stored, player.id, cascades))) {
    // Scores are exported under their coach's name, without their ids.
    if (table === 'staffScores') expect(record).toContain('"submission"');
    else
      for (const id of ids)
        expect([table, record.includes(id)]).toEqual([table, !tableOf(table).unexported]);
  }
  expect(record).toContain(stored.matches[0].id);
});

test('an erasure takes all that hangs from the player off server and phone, and no more', async () => {
  const club = await openClub();
  const { player } = await stockClub(club);
  const phone = await TestPhone.of(club, club.admin);
  const [before, heldBefore] = [await club.read(everything), everything(phone.rows)];
  const going = hangingFrom(before, player.id, cascades);

  const { status } = await club.call('DELETE', `/api/admin/players/${player.id}`, club.admin.token);
  await phone.sync();

  expect([status, phone.replies.at(-1).fresh]).toEqual([200, false]);
  const [after, held] = [await club.read(everything), everything(phone.rows)];
  for (const table of tableNames) {
    const staying = (rows) => idsOf(rows[table]).filter((id) => !going[table].includes(id));
    expect([table, idsOf(after[table])]).toEqual([table, staying(before)]);
    expect([table, idsOf(held[table])]).toEqual([table, staying(heldBefore)]);
    const rewrites = ({ onErase }) => typeof onErase === 'function';
    expect(after[table].filter((row) => names(table, row, new Set([player.id]), rewrites))).toEqual(
      [],
    );
  }
});

test("a moved player's rows change phones without a full download", async () => {
  const club = await openClub();
  const { player } = await stockClub(club);
  const teamId = await club.addTeam('Seniors');
  const [old, next] = [
    await TestPhone.of(club, club.admin),
    await TestPhone.of(club, await club.addCoach('Jo Marsh', [teamId])),
  ];
  const theirs = hangingFrom(await club.read(everything), player.id, ({ inScope }) => inScope);

  const move = { playerIds: [player.id], teamId };
  await club.call('POST', '/api/admin/players/move', club.admin.token, move);

  for (const phone of [old, next]) {
    await phone.sync();
    expect(phone.replies.at(-1).fresh).toBe(false);
    expect(everything(phone.rows)).toEqual(
      everything((await TestPhone.of(club, phone.coach)).rows),
    );
  }
  for (const table of tableNames) {
    expect(idsOf(old.rows.all(table)).filter((id) => theirs[table].includes(id))).toEqual([]);
  }
  expect(next.rows.all('goals')).toHaveLength(theirs.goals.length);
});

test("after a restore, a colleague's phone hands back every row that it holds", async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const restore = await backUp(club);
  await stockClub(club);
  const phones = [await TestPhone.of(club, jo), await TestPhone.of(club, club.admin)];
  // Sharing ends at a restore, and who submitted follows from the scores that come back.
  const content = ({ revisions, signature, pathwayShared, unsharedAt, submittedBy, ...row }) => row;

  const held = phones.map(({ rows }) => everything(rows));
  await restore();
  for (const [index, phone] of phones.entries()) {
    phone.coach = await club.signIn(phone.coach);
    await phone.sync();

    expect(phone.engine.status).toMatchObject({ pending: 0, notices: [] });
    const [onServer, onPhone] = [await club.read(everything), everything(phone.rows)];
    for (const table of tableNames) {
      const rows = expect.arrayContaining(held[index][table].map(content));
      expect({ [table]: onServer[table].map(content) }).toEqual({ [table]: rows });
      expect({ [table]: onPhone[table].map(content) }).toEqual({ [table]: rows });
    }
  }
});

test.for(links.filter(({ from, table }) => table === 'players' && tableOf(from).insert))(
  "no coach names another team's player in $from.$field",
  async (link) => {
    const teamId = await club.addTeam(`Other ${link.from} ${link.field}`);
    const coach = await club.addCoach(`Coach ${link.from} ${link.field}`, [teamId]);
    const strangerId = await club.addPlayer('Tom Reilly', { teamId }, coach);
    const { from: table, field, item } = link;
    const [row] = stored[table];
    const value = item ? [{ ...row[field][0], [item]: strangerId }] : strangerId;
    const after = { ...row, [field]: isJson(table, field) && !item ? [value] : value };

    const outcome = await club.read((rows) =>
      checkNames(rows, newlyNamed(table, row, after), club.admin.userId),
    );

    expect(outcome).toMatchObject({ status: 'refused', code: 'forbidden' });
  },
);
