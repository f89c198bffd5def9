import { packList } from '@gainline/shared/protocol/packed-list';
import { syncReplySchema } from '@gainline/shared/protocol/sync';
import { httpTransport } from '@gainline/sync/http-transport';
import { expect, test } from 'vitest';
import { newPlayerEntry, syncRequest } from '../testing/api-client';
import { openClub } from '../testing/open-club';

async function withBacklog() {
  const club = await openClub();
  const entries = Array.from({ length: 100 }, (_, n) => newPlayerEntry(club.teamId, `Kit ${n}`));
  const send = async (fields: object) =>
    club.call('POST', '/api/sync', club.admin.token, {
      ...syncRequest(club.admin.userId),
      ...fields,
    });
  return { club, entries, send };
}

test('a long sync travels packed both ways, and arrives whole', async () => {
  const { club, entries } = await withBacklog();
  const server = await club.app.listen({ port: 0, host: '127.0.0.1' });
  const transport = httpTransport({ server, fetch, token: async () => club.admin.token });

  const request = syncRequest(club.admin.userId, entries);
  const { body } = await transport(request, new AbortController().signal);

  expect(body).toHaveProperty('rows.players.words');
  const { verdicts, rows } = syncReplySchema.parse(body);
  expect(verdicts).toEqual(entries.map(({ id }) => ({ id, status: 'applied' })));
  expect(rows.players?.reverse()).toMatchObject(entries.map(({ payload }) => payload));
});

test('packing lifts no limit, and a broken packed list is a bad request', async () => {
  const { send } = await withBacklog();
  const tooMany = { words: [], column: { numbers: Array(12_001).fill(0) } };

  expect(await send({ groups: tooMany })).toMatchObject({ status: 413 });
  expect(await send({ groups: { words: [], column: { words: [3] } } })).toMatchObject({
    status: 400,
  });
});

test.for([
  ['w', 3000],
  ['球', 1000],
])('a small body of %s that unpacks past 16 MB is too large', async ([letter, repeats]) => {
  const { entries, send } = await withBacklog();
  const padding = Array(repeats).fill(letter.repeat(64));
  const groups = packList(entries.map((entry) => [{ ...entry, padding }]));
  expect(JSON.stringify(groups).length).toBeLessThan(1e6);

  expect(await send({ groups })).toMatchObject({ status: 413, body: { code: 'tooLarge' } });
});

test('each page of a long pull says how many rows are still to come', async () => {
  const { entries, send } = await withBacklog();
  await send({ groups: entries.map((entry) => [entry]) });

  const counts: number[] = [];
  for (let cursor = null; counts.at(-1) !== 0;) {
    const reply = syncReplySchema.parse((await send({ cursor, pageSize: 30 })).body);
    counts.push(reply.remaining);
    cursor = reply.cursor;
  }
  // The program, its admin, its team and its Standard come before the hundred players.
  expect(counts).toEqual([74, 44, 14, 0]);
});
