import { expect, test } from 'vitest';
import { openClub } from '../testing/open-club';
import { prepared } from './prepared';

test('a query is built once for each form, and runs with the values of each call', async () => {
  const club = await openClub();
  const { db } = club.services;
  await club.addCoach('Jo Marsh');
  let builds = 0;
  const select = prepared((db, user: { names: string[]; role: 'admin' | 'coach' }) => {
    builds++;
    return db
      .selectFrom('users')
      .select('name')
      .where('role', '=', user.role)
      .where('removed', '=', 0)
      .where('name', 'in', user.names);
  });

  const both = ['Alex Reid', 'Jo Marsh'];
  expect(await select(db, { names: both, role: 'admin' })).toEqual([{ name: 'Alex Reid' }]);
  expect(await select(db, { names: both, role: 'coach' })).toEqual([{ name: 'Jo Marsh' }]);
  expect(builds).toBe(1);
  expect(await select(db, { names: ['Alex Reid'], role: 'coach' })).toEqual([]);
  expect(await select(db, { role: 'coach', names: both })).toEqual([{ name: 'Jo Marsh' }]);
});
