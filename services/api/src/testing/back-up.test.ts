import { expect, test } from 'vitest';
import { backUp } from './back-up';
import { openClub } from './open-club';

test("a test's backup holds the tables that are not synced, as a real one does", async () => {
  const club = await openClub();
  const { userId } = await club.addCoach('Jo Marsh');
  const restore = await backUp(club);

  await restore();

  const resets = await club.services.db.selectFrom('viewResets').select('userId').execute();
  expect(resets).toContainEqual({ userId });
});
