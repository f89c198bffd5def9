import { groupBy } from '@gainline/shared/collections/group-by';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { noteInJournal } from './journal';

interface Replacement {
  matchId: string;
  slug: string;
  replacedBy: string;
}

export async function retireLink(tx: Transaction, replacement: Replacement): Promise<void> {
  const { matchId, slug, replacedBy } = replacement;
  await tx.db
    .insertInto('replacedLinks')
    .values({ programId: tx.programId, matchId, slug, replacedBy })
    .onConflict((conflict) =>
      conflict.columns(['programId', 'matchId', 'slug']).doUpdateSet({ replacedBy }),
    )
    .execute();
}

/** The slug that stands in the place of this one, which is itself if it was never replaced. */
async function standingSlug(tx: Transaction, matchId: string, slug: string): Promise<string> {
  const replaced = await tx.db
    .selectFrom('replacedLinks')
    .select('replacedBy')
    .where('programId', '=', tx.programId)
    .where('matchId', '=', matchId)
    .where('slug', '=', slug)
    .executeTakeFirst();
  return replaced ? standingSlug(tx, matchId, replaced.replacedBy) : slug;
}

/** Gives a match the link that took the place of its own, if its own was ever replaced. */
export async function dropReplacedLink(
  tx: Transaction,
  matchId: string,
  standing?: string,
): Promise<void> {
  const match = await tx.read((rows) => rows.get('matches', matchId));
  if (!match) return;
  const liveSlug = standing ?? (await standingSlug(tx, matchId, match.liveSlug));
  if (liveSlug !== match.liveSlug) tx.put({ table: 'matches', row: { ...match, liveSlug } });
}

/** A live link is replaced because it leaked, so no later write may bring it back. */
export const keepLinksReplaced: Reaction = async (tx, changes) => {
  const relinked = changes.flatMap((change) =>
    change.table === 'matches' && change.before?.liveSlug !== change.after.liveSlug ? change : [],
  );
  for (const [matchId, steps] of groupBy(relinked, ({ after }) => after.id)) {
    let standing: string | undefined;
    for (const { before, after } of steps) {
      standing ??= await standingSlug(tx, matchId, (before ?? after).liveSlug);
      const slug = after.liveSlug;
      if (slug === standing || slug !== (await standingSlug(tx, matchId, slug))) continue;
      const replacement = { matchId, slug: standing, replacedBy: slug };
      await retireLink(tx, replacement);
      noteInJournal(tx, { kind: 'linkReplaced', ...replacement });
      standing = slug;
    }
    await dropReplacedLink(tx, matchId, standing);
  }
};
