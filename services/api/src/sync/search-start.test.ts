import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { syncRequest } from '../testing/api-client';
import { openClub } from '../testing/open-club';
import { stockClub } from '../testing/stock-club';

test.runIf(process.env.TEST_DATABASE_URL)("PostgreSQL is not sent SQLite's hint", async () => {
  const club = await openClub();
  await stockClub(club);
  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());

  const firstPage = { ...syncRequest(club.admin.userId), pageSize: 2 };
  await club.call('POST', '/api/sync', club.admin.token, firstPage);

  const sent = query.mock.calls.map(([sql]) => sql).join('\n');
  expect(sent).toContain('count(*)');
  expect(sent).not.toContain('+"');
});
