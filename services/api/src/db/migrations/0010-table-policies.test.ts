import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { playerName } from '@gainline/shared/people/squad';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { expect, onTestFinished, test } from 'vitest';
import { TestClub } from '../../testing/test-club';
import { connectSqlite, migrated } from '../open-database';

test('a player whom version 0.2.0 moved has their name again on the old team’s sheet', async () => {
  const read = (name) =>
    readFileSync(new URL(`../../releases/0.2.0/${name}`, import.meta.url), 'utf8');
  const database = connectSqlite(':memory:');
  database.sqlite.exec(read('server.sql'));
  const teamId = randomUUID();
  database.sqlite.exec(`
    insert into teams select programId, '${teamId}', seq, 'Seniors', '[]', format from teams;
    update players set teamId = '${teamId}'`);

  const club = await TestClub.on({
    ...(await migrated(database)),
    drop: () => database.db.destroy(),
  });
  onTestFinished(() => club.close());
  const { rows } = await TestPhone.of(club, JSON.parse(read('phone.json')).coach);

  expect(rows.all('players')).toEqual([]);
  expect(playerName(rows, rows.all('matches')[0].sheet[0].playerId)).toBe('Noor Haddad');
});
