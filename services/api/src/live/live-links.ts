import { liveSlugSchema } from '@gainline/shared/match/match';
import { readLedger } from '../ledger/ledger-state';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { liveViewOf, type LiveView } from './live-view';

export interface LiveLink {
  programId: string;
  matchId: string;
  slug: string;
}

export interface LiveReport extends LiveView {
  /** Rises with every commit, so that a follower can drop a report that was overtaken. */
  version: number;
  /** The server's time, by which the page runs its clock. */
  now: number;
}

export async function findLink({ db }: Services, given: unknown): Promise<LiveLink | undefined> {
  const slug = liveSlugSchema.safeParse(given).data;
  if (!slug) return undefined;
  const [found, rival] = await db
    .selectFrom('matches')
    .select(['programId', 'id as matchId'])
    .where('liveSlug', '=', slug)
    .limit(2)
    .execute();
  // Phones choose slugs, so a copied one must not put another match in front of the followers.
  return found && !rival ? { ...found, slug } : undefined;
}

/** Gives nothing for a link that has been replaced. */
export async function readReport(
  services: Services,
  { programId, matchId, slug }: LiveLink,
): Promise<LiveReport | 'expired' | undefined> {
  // Read first, so that the rows are never older than the version says.
  const { counter: version } = await readLedger(services.db, programId);
  const now = services.now();
  const view = await new Workspace(services.db, programId).read((rows) =>
    rows.get('matches', matchId)?.liveSlug === slug ? liveViewOf(rows, matchId, now) : undefined,
  );
  if (!view) return undefined;
  return now < view.expiresAt ? { ...view, version, now } : 'expired';
}
