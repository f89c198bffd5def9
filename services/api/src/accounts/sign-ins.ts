import { inBatches } from '../db/batches';
import { prepared } from '../db/prepared';
import type { Db, Schema } from '../db/schema';
import type { Services } from '../services';
import { hashOf, newToken } from './tokens';

export interface Coach {
  userId: string;
  programId: string;
}

export type SignIn = Pick<Schema['signIns'], 'programId' | 'subjectId' | 'kind'>;

const DAY_MS = 24 * 3_600_000;

/** Counted from the last use. */
const LIFETIME_MS = { coach: 90 * DAY_MS, player: 30 * DAY_MS };

export async function startSignIn({ db, now }: Services, signIn: SignIn): Promise<string> {
  const token = newToken();
  await db
    .insertInto('signIns')
    .values({ ...signIn, tokenHash: hashOf(token), expiresAt: now() + LIFETIME_MS[signIn.kind] })
    .execute();
  return token;
}

const selectSignIn = prepared((db, { tokenHash, now }: { tokenHash: string; now: number }) =>
  db
    .selectFrom('signIns')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    // A sign-in that was under way when its account was removed outlives the removal.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('users')
            .select('id')
            .whereRef('users.programId', '=', 'signIns.programId')
            .whereRef('users.id', '=', 'signIns.subjectId')
            .where('removed', '=', 1),
        ),
      ),
    ),
);

export async function findSignIn(
  { db, now }: Services,
  token: string | undefined,
): Promise<SignIn | undefined> {
  if (!token) return undefined;
  const tokenHash = hashOf(token);
  const [signIn] = await selectSignIn(db, { tokenHash, now: now() });
  if (!signIn) return undefined;

  const expiresAt = now() + LIFETIME_MS[signIn.kind];
  if (expiresAt - signIn.expiresAt > DAY_MS) {
    await db.updateTable('signIns').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return signIn;
}

export async function findCoach(
  services: Services,
  token: string | undefined,
): Promise<Coach | undefined> {
  const signIn = await findSignIn(services, token);
  return signIn?.kind === 'coach'
    ? { userId: signIn.subjectId, programId: signIn.programId }
    : undefined;
}

/** Those of the tokens that no longer sign anybody in. */
export async function endedAmong({ db, now }: Services, tokens: string[]): Promise<Set<string>> {
  const live = await inBatches(tokens.map(hashOf), (hashes) =>
    db
      .selectFrom('signIns')
      .select('tokenHash')
      .where('tokenHash', 'in', hashes)
      .where('expiresAt', '>', now())
      .execute(),
  );
  const liveHashes = new Set(live.map(({ tokenHash }) => tokenHash));
  return new Set(tokens.filter((token) => !liveHashes.has(hashOf(token))));
}

export async function endSignIn(db: Db, token: string): Promise<void> {
  await db.deleteFrom('signIns').where('tokenHash', '=', hashOf(token)).execute();
}

/** Signs a coach or a player out everywhere. */
export async function endSignInsOf(db: Db, signIn: SignIn): Promise<void> {
  await db
    .deleteFrom('signIns')
    .where('subjectId', '=', signIn.subjectId)
    .where('programId', '=', signIn.programId)
    .where('kind', '=', signIn.kind)
    .execute();
}
