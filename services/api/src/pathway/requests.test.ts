import { randomUUID } from 'node:crypto';
import { cancelWindows, openWindow } from '@gainline/shared/evaluation/window-commands';
import { writing } from '@gainline/shared/protocol/command';
import { answerWithOpenWindow } from '@gainline/shared/progress/development-commands';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { beforeEach, expect, test } from 'vitest';
import { backUp } from '../testing/back-up';
import { termsFor } from '../testing/evaluation-steps';
import { newsFor } from '../testing/news';
import { openClub } from '../testing/open-club';
import type { TestClub } from '../testing/test-club';
import { addSharedPlayer, evaluate } from './testing/pathway-club';

let club: TestClub;
let playerId: string;
let ask: () => Promise<unknown>;
const requestId = randomUUID();

beforeEach(async () => {
  club = await openClub();
  const { id, token } = await addSharedPlayer(club);
  playerId = id;
  ask = () => club.call('POST', '/api/pathway/requests', token, { id: requestId, note: null });
});

async function open(): Promise<string> {
  const id = randomUUID();
  await club.run(club.admin, openWindow({ id, playerId, ...termsFor(club, [club.admin]) }));
  return id;
}

const cancel = (id: string): Promise<void> => club.run(club.admin, cancelWindows([id]));

const status = (): Promise<string | undefined> =>
  club.read((rows) => rows.get('requests', requestId)?.status);

async function handBackAfter(restore: () => Promise<unknown>): Promise<void> {
  const phone = await TestPhone.of(club, club.admin);
  await restore();
  phone.coach = await club.signIn(club.admin);
  await phone.restart();
  await phone.sync();
}

test('cancelling the evaluation that a player asked for puts their request back, and says so', async () => {
  const jo = await club.addCoach('Jo Marsh');
  await evaluate(club, playerId, 'This one was not for the request.');
  await ask();

  await cancel(await open());

  expect(await status()).toBe('pending');
  expect(await newsFor(club, jo.userId)).toEqual([
    'Noor Haddad asked for an evaluation',
    'Noor Haddad is still waiting for an evaluation',
  ]);
  await open();
  expect(await newsFor(club, playerId)).toEqual([
    'Your coach accepted your request for an evaluation',
    'Your coach accepted your request for an evaluation',
    'Your evaluation was cancelled. Your request still stands',
  ]);
});

test('so does cancelling one that was open already and was given as the answer', async () => {
  const windowId = await open();
  await ask();
  await club.run(club.admin, answerWithOpenWindow(requestId));

  await cancel(windowId);

  expect(await status()).toBe('pending');
});

test('so does a cancellation that a phone hands back after a restore', async () => {
  await ask();
  const windowId = await open();
  const restore = await backUp(club);
  await cancel(windowId);

  await handBackAfter(restore);

  expect(await status()).toBe('pending');
});

test('a request stays answered while a second window for it stands', async () => {
  await ask();
  const first = await open();
  const twin = { ...(await club.read((rows) => rows.get('windows', first))), id: randomUUID() };
  await club.run(club.admin, writing({ table: 'windows', op: 'insert', payload: twin }));

  await cancel(first);

  expect(await status()).toBe('scheduled');
});

test('a cancellation that the backup holds does not undo a later answer', async () => {
  await ask();
  await cancel(await open());
  await open();

  await handBackAfter(await backUp(club));

  expect(await status()).toBe('scheduled');
});

test('a window that is handed back answers its request again', async () => {
  await ask();
  const first = await open();
  const restore = await backUp(club);
  await cancel(first);
  await open();

  await handBackAfter(restore);

  expect(await status()).toBe('scheduled');
});
