import { randomUUID } from 'node:crypto';
import { closeWindows, openWindow } from '@gainline/shared/evaluation/window-commands';
import { progressAt, sealsOf } from '@gainline/shared/progress/record';
import {
  BY_NAME,
  squadChange,
  squadGrid,
  weakestPillar,
} from '@gainline/shared/progress/squad-grid';
import { expect, test } from 'vitest';
import { sealingAsSeen, submitting, termsFor } from '../testing/evaluation-steps';
import { openClub } from '../testing/open-club';
import { addSeal } from '../testing/player-record';

test('an older evaluation that is sealed after a newer one stays the older', async () => {
  const club = await openClub();
  const [id, playerId] = [randomUUID(), await club.addPlayer('Noor Haddad')];
  const opening = openWindow({ id, playerId, ...termsFor(club, [club.admin]) });
  for (const step of [opening, submitting(id, [2]), closeWindows([id])]) {
    await club.run(club.admin, step);
  }
  club.clock.time += 60_000;
  const newer = await addSeal(club, playerId, [4, 4, 4, 4, 4, 4]);
  club.clock.time += 60_000;
  await club.run(club.admin, sealingAsSeen(id));

  const seals = await club.read((rows) => sealsOf(rows, playerId));
  expect(seals.map((seal) => seal.id)).toEqual([newer, id]);
  expect((await club.read((rows) => progressAt(rows, seals[0]))).earlier.id).toBe(id);
});

test("a squad's weakest pillar names those in its lowest band, and a newcomer is no change", async () => {
  const club = await openClub();
  const weakest = () => club.read((rows) => weakestPillar(rows, club.teamId));
  const [ana, bea] = [await club.addPlayer('Ana'), await club.addPlayer('Bea')];
  await club.addPlayer('Never evaluated');
  expect(await weakest()).toBeUndefined();

  await addSeal(club, ana, [1, 1, 3, 3, 3, 3]);
  await addSeal(club, ana, [5, 3, 3, 3, 3, 3]);
  await addSeal(club, bea, [1, 2, 3, 3, 3, 3]);
  expect(await weakest()).toMatchObject({
    pillar: { name: 'Game sense' },
    mean: 2.5,
    lowestBand: 2,
    players: [{ name: 'Bea' }],
  });
  const lines = await club.read((rows) => squadGrid(rows, club.teamId, BY_NAME));
  expect(squadChange(lines, 'skills')).toBe(4);
});
