import { randomUUID } from 'node:crypto';
import { addObservation } from '@gainline/shared/evaluation/observation-commands';
import { editDraft } from '@gainline/shared/evaluation/score-commands';
import { noChoices, publishEvaluations } from '@gainline/shared/evaluation/seal-commands';
import { markPillar, writeComments } from '@gainline/shared/evaluation/sheet-edits';
import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import {
  closeWindows,
  extendWindows,
  revealScores,
  takeOverWindows,
} from '@gainline/shared/evaluation/window-commands';
import { TestPhone } from '@gainline/sync/testing/test-phone';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openWindowFor, sealingAsSeen, submitting, termsFor } from '../testing/evaluation-steps';
import { openClub } from '../testing/open-club';
import type { TestClub, TestCoach } from '../testing/test-club';

const SUBMITTED = 'Jo-submitted-this';
const NOTED = 'Jo-noted-this';
const DRAFTED = 'Jo-only-drafted-this';

/** Collects every message that the coach's socket is sent. */
async function listenAs(club: TestClub, { token }: TestCoach): Promise<unknown[]> {
  const socket = io(await club.listen(), { transports: ['websocket'], auth: { token } });
  onTestFinished(() => void socket.disconnect());
  const messages: unknown[] = [];
  socket.onAny((...message) => messages.push(message));
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  return messages;
}

describe.each([
  { role: 'a co-coach', isLead: false, isAdmin: false },
  { role: 'the lead', isLead: true, isAdmin: false },
  { role: 'an admin', isLead: false, isAdmin: true },
  { role: 'an admin who leads', isLead: true, isAdmin: true },
])('coach A as $role', ({ isLead, isAdmin }) => {
  test("gets none of coach B's bands or comments in any reply or socket message until the close", async () => {
    const club = await openClub();
    const a = isAdmin ? club.admin : await club.addCoach('Amir Khan');
    const b = await club.addCoach('Jo Marsh');
    const id = await openWindowFor(club, 'Noor Haddad', isLead ? [a, b] : [b, a]);
    const messages = await listenAs(club, a);
    const phone = await TestPhone.of(club, a);
    const pages: unknown[] = [];
    const lookEverywhere = async (): Promise<void> => {
      await phone.sync();
      pages.push((await TestPhone.of(club, a)).replies);
      const playerId = phone.rows.get('windows', id)?.playerId;
      for (const path of ['overview', 'evaluations.csv', `players/${playerId}/record`]) {
        const { status, body } = await club.call('GET', `/api/admin/${path}`, a.token);
        expect(status).toBe(isAdmin ? 200 : 403);
        pages.push(body);
      }
    };

    const playerId = phone.rows.get('windows', id).playerId;
    await club.run(
      b,
      addObservation({ id: randomUUID(), playerId, pillarKey: 'skills', text: NOTED }),
    );
    await club.run(b, editDraft(id, markPillar('skills', 5)));
    await lookEverywhere();
    await club.run(b, submitting(id, [5], { comment: SUBMITTED, subAttributes: { tackle: 5 } }));
    await club.run(b, editDraft(id, writeComments({ skills: DRAFTED })));
    await lookEverywhere();
    await phone.tap(submitting(id, [2]));
    await lookEverywhere();
    await phone.tap(takeOverWindows([id]));
    await phone.tap(extendWindows([id], termsFor(club, [a]).closesAt + 60_000));
    await lookEverywhere();
    await vi.waitFor(() => expect(messages).toContainEqual(['changed', expect.any(Number)]));

    const heard = (): string => JSON.stringify([phone.replies, pages, messages]);
    const secrets = [SUBMITTED, '"skills":5', '"tackle":5', staffScoreId(id, b.userId)];
    for (const secret of [...secrets, DRAFTED, NOTED]) expect(heard()).not.toContain(secret);
    expect(phone.rows.get('windows', id)?.submittedBy).toContain(b.userId);

    await phone.tap(closeWindows([id]));
    await phone.sync();
    for (const secret of secrets) expect(heard()).toContain(secret);
    await lookEverywhere();
    for (const secret of [DRAFTED, NOTED]) expect(heard()).not.toContain(secret);
  });

  test('gets none of them by taking over after the seal, nor after it is published', async () => {
    const club = await openClub();
    const a = isAdmin ? club.admin : await club.addCoach('Amir Khan');
    const b = await club.addCoach('Jo Marsh');
    const id = await openWindowFor(club, 'Noor Haddad', isLead ? [a, b] : [b, a]);
    const { playerId } = await club.read((rows) => rows.get('windows', id));
    const messages = await listenAs(club, a);
    const phone = await TestPhone.of(club, a);
    for (const step of [
      addObservation({ id: randomUUID(), playerId, pillarKey: 'skills', text: NOTED }),
      takeOverWindows([id]),
      submitting(id, [5], { comment: SUBMITTED }),
      closeWindows([id]),
      sealingAsSeen(id),
    ]) {
      await club.run(b, step);
    }
    for (const step of [takeOverWindows([id]), revealScores([id]), publishEvaluations([id])]) {
      await phone.sync();
      await phone.tap(step);
    }
    await phone.sync();

    expect(phone.rows.get('windows', id)).toMatchObject({
      status: 'published',
      leadCoachId: a.userId,
    });
    const heard = JSON.stringify([phone.replies, (await TestPhone.of(club, a)).replies, messages]);
    for (const secret of [SUBMITTED, NOTED, staffScoreId(id, b.userId)])
      expect(heard).not.toContain(secret);
  });
});

test('a rater who never submitted is not sent the scores after the close either', async () => {
  const club = await openClub();
  const jo = await club.addCoach('Jo Marsh');
  const id = await openWindowFor(club, 'Noor Haddad', [club.admin, jo]);
  await club.run(club.admin, submitting(id, [4], { comment: SUBMITTED }));
  await club.run(club.admin, closeWindows([id]));

  const phone = await TestPhone.of(club, jo);
  expect(phone.rows.get('windows', id)?.status).toBe('closed');
  expect(JSON.stringify(phone.replies)).not.toContain(SUBMITTED);
});

describe('a seal', () => {
  async function sealed() {
    const club = await openClub();
    const id = await openWindowFor(club, 'Noor Haddad', [club.admin]);
    await club.run(club.admin, submitting(id, [3]));
    await club.run(club.admin, closeWindows([id]));
    const stale = await TestPhone.of(club, club.admin);
    await club.run(club.admin, sealingAsSeen(id, { ...noChoices, summary: 'As sealed' }));
    const stored = () => club.read((rows) => rows.get('seals', id));
    return { club, id, stale, stored, original: await stored() };
  }

  test('is read-only at the API', async () => {
    const { club, id, stale, stored, original } = await sealed();
    await stale.tap(sealingAsSeen(id, { ...noChoices, overrides: { skills: 5 } }));
    await stale.sync();
    expect(stale.engine.status.notices).toMatchObject([{ status: 'refused', code: 'sealed' }]);

    const payload = { id, summary: 'Rewritten', finalBands: { skills: 5 } };
    const edit = { id: club.services.newId(), table: 'seals', op: 'update', payload };
    const groups = [[{ ...edit, stamp: club.clock.now() }]];
    const reply = await club.call('POST', '/api/sync', club.admin.token, {
      ...stale.requests[0],
      groups,
    });
    expect(reply.body).toMatchObject({ verdicts: [{ status: 'refused' }] });
    expect(await stored()).toEqual(original);
  });

  test('is read-only in the database, apart from being published', async () => {
    const { club, id, stored, original } = await sealed();
    const { db } = club.services;
    for (const change of [{ summary: 'Rewritten' }, { finalBands: '{"skills":5}' }]) {
      await expect(db.updateTable('seals').set(change).execute()).rejects.toThrow(/sealed/i);
    }
    await expect(db.deleteFrom('seals').execute()).rejects.toThrow(/sealed/i);

    await club.run(club.admin, publishEvaluations([id]));
    expect(await stored()).toEqual({
      ...original,
      publishedAt: expect.any(Number),
      revisions: [expect.anything()],
    });
  });
});
