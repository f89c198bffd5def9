import { liveSlugSchema } from '@gainline/shared/match/match';
import type { Reaction } from '../ledger/ledger';
import type { Services } from '../services';

export interface LiveLink {
  programId: string;
  matchId: string;
  slug: string;
}

/** Phones choose slugs, so each belongs for good to the first match that had it. */
export const claimSlugs: Reaction = async ({ db, programId }, changes) => {
  for (const change of changes) {
    if (change.table !== 'matches' || change.before?.liveSlug === change.after.liveSlug) continue;
    await db
      .insertInto('liveLinks')
      .values({ slug: change.after.liveSlug, programId, matchId: change.after.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

export async function findLink({ db }: Services, given: unknown): Promise<LiveLink | undefined> {
  const slug = liveSlugSchema.safeParse(given).data;
  if (!slug) return undefined;
  return db
    .selectFrom('liveLinks')
    .select(['programId', 'matchId', 'slug'])
    .where('slug', '=', slug)
    .executeTakeFirst();
}
