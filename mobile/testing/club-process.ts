// The real server, in a process of its own, since it cannot run inside a phone's preset.
// `real-club.js` calls these steps by name.
import { randomUUID } from 'node:crypto';
import {
  addSharedPlayer,
  evaluate,
  noor,
  publish,
  takeMailedCode,
} from '@gainline/api/pathway/testing/pathway-club';
import { openWindowFor, submitting, termsFor } from '@gainline/api/testing/evaluation-steps';
import { TestClub, type TestCoach } from '@gainline/api/testing/test-club';
import { addTestMatch } from '@gainline/api/testing/test-match';
import { openRound } from '@gainline/shared/evaluation/window-commands';
import type { TableName } from '@gainline/shared/protocol/rows';
import { addEvent, addPlannedTraining } from '../../e2e/support/schedule';

let club: TestClub;

const steps = {
  async open() {
    club = await TestClub.open({ startAt: Date.now() });
    club.services.now = () => Date.now();
    return { address: await club.listen(), admin: club.admin };
  },
  close: () => club.close().then(() => club.faults.map(String)),
  rows: (table: TableName) => club.read((rows) => rows.all(table)),
  takeMailedCode: () => takeMailedCode(club),

  addTraining: () => addEvent(club),
  addPlannedTraining: () => addPlannedTraining(club, { 'Warm-up': { 'Passing lanes': 20 } }),
  addMatch: async () => (await addTestMatch(club)).id,

  /** The admin leads it, and a colleague has submitted this band throughout. */
  async addWindowScoredByColleague(band: 4, comment: string) {
    const colleague: TestCoach = await club.addCoach('Jo Marsh');
    const id = await openWindowFor(club, 'Noor Haddad', [club.admin, colleague]);
    await club.run(colleague, submitting(id, [band], { comment }));
    return id;
  },

  addSeal: async () => evaluate(club, await club.addPlayer('Noor Haddad'), 'A good term.'),

  async addRound(names: string[]) {
    const [id, playerIds] = [randomUUID(), [] as string[]];
    for (const name of names) playerIds.push(await club.addPlayer(name));
    const terms = termsFor(club, [club.admin]);
    await club.run(club.admin, openRound({ ...terms, id, name: 'Winter round', playerIds }));
    return id;
  },

  /** A shared adult with two sealed evaluations, of which the first is published. */
  async addPathway(published: string, unpublished: string) {
    const { id } = await addSharedPlayer(club);
    await publish(club, await evaluate(club, id, published));
    await evaluate(club, id, unpublished);
    return noor;
  },
};

process.on('message', ({ step, values }: { step: keyof typeof steps; values: unknown[] }) =>
  (Reflect.apply(steps[step], steps, values) as Promise<unknown>).then(
    (result) => process.send?.({ result }),
    (error: Error) => process.send?.({ failure: error.stack }),
  ),
);
process.on('disconnect', () => process.exit());
