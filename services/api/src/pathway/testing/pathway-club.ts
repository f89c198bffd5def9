import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { blankSheet, type ScoreSheet } from '@gainline/shared/evaluation/score-sheet';
import { staffScoreId } from '@gainline/shared/evaluation/staff-score';
import type { PlayerDetails } from '@gainline/shared/people/player';
import { writing } from '@gainline/shared/protocol/command';
import { defaultPillars } from '@gainline/shared/standard/default-standard';
import { startSignIn } from '../../accounts/sign-ins';
import { mailFolder } from '../../mail/mailer';
import type { TestClub, TestCoach } from '../../testing/test-club';

export const noor = { email: 'noor@example.org', dob: '2001-05-17' };

export const allAt = (band: number): Record<string, number> =>
  Object.fromEntries(defaultPillars.map(({ key }) => [key, band]));

export function setSharing(
  club: TestClub,
  id: string,
  shareWith: string | null,
  coach = club.admin,
): Promise<void> {
  return club.run(coach, writing({ table: 'players', op: 'update', payload: { id, shareWith } }));
}

/** A shared adult, with a token that skipped the three steps. */
export async function addSharedPlayer(
  club: TestClub,
  name = 'Noor Haddad',
  details: Pick<PlayerDetails, 'dob'> & { email: string; teamId?: string } = noor,
  coach = club.admin,
): Promise<{ id: string; token: string }> {
  const id = await club.addPlayer(name, details, coach);
  await setSharing(club, id, details.email, coach);
  const { programId } = coach;
  const token = await startSignIn(club.services, { programId, subjectId: id, kind: 'player' });
  return { id, token };
}

/** Opens a window for a day, led by the first rater. */
export async function openWindow(
  club: TestClub,
  playerId: string,
  raters: [TestCoach, ...TestCoach[]] = [club.admin],
): Promise<string> {
  const payload = {
    id: randomUUID(),
    playerId,
    roundId: null,
    roundName: null,
    requestId: null,
    closesAt: club.services.now() + 24 * 3_600_000,
    leadCoachId: raters[0].userId,
    raterIds: raters.map(({ userId }) => userId),
    standardVersion: 1,
  };
  await club.run(raters[0], writing({ table: 'windows', op: 'insert', payload }));
  return payload.id;
}

export function score(
  club: TestClub,
  coach: TestCoach,
  windowId: string,
  scores: Partial<ScoreSheet> = {},
  submitted = true,
): Promise<void> {
  const id = staffScoreId(windowId, coach.userId);
  const sheet = { ...blankSheet, pillars: allAt(3), ...scores };
  const payload = { id, windowId, sheet, submitted };
  return club.run(coach, writing({ table: 'staffScores', op: 'insert', payload }));
}

/** Closes the window and seals it at band 4 throughout. */
export async function seal(
  club: TestClub,
  id: string,
  { summary = 'A good term.', overrideReasons = {}, lead = club.admin } = {},
): Promise<void> {
  await club.run(
    lead,
    writing({ table: 'windows', op: 'update', payload: { id, change: 'close' } }),
  );
  await club.run(lead, ({ rows }) => {
    const playerId = rows.get('windows', id)?.playerId ?? '';
    const basedOn = rows
      .where('staffScores', 'windowId', id)
      .flatMap((each) => each.submission?.id ?? []);
    const payload = { id, playerId, basedOn, finalBands: allAt(4), overrideReasons, summary };
    return [[{ table: 'seals', op: 'insert', payload }]];
  });
}

export function publish(club: TestClub, id: string): Promise<void> {
  const payload = { id, published: true } as const;
  return club.run(club.admin, writing({ table: 'seals', op: 'update', payload }));
}

/** A sealed evaluation that is not yet published. */
export async function evaluate(club: TestClub, playerId: string, summary: string): Promise<string> {
  const id = await openWindow(club, playerId);
  await score(club, club.admin, id);
  await seal(club, id, { summary });
  return id;
}

export const codeIn = (mail: string): string | undefined => /code is (\d{6})/.exec(mail)?.[1];

/** Waits for a code in the mail folder, and takes its mail away. */
export async function takeMailedCode(club: TestClub): Promise<string> {
  const folder = mailFolder(club.services.settings);
  for (let look = 0; look < 250; look++) {
    const [name] = await readdir(folder).catch(() => []);
    const code = name && codeIn(await readFile(join(folder, name), 'utf8'));
    if (name && code) return rm(join(folder, name)).then(() => code);
    await setTimeout(20);
  }
  throw new Error('No code was mailed.');
}
