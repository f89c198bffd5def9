import { readLedger } from '../ledger/ledger-state';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import type { LiveLink } from './live-links';
import { liveViewOf, type LiveView } from './live-view';

/** Far more than are followed at once. */
const MAX_CACHED = 200;

export interface LiveReport extends LiveView {
  /** Rises with every commit, so that a follower can drop a report that was overtaken. */
  version: number;
  /** The server's time, by which the page runs its clock. */
  now: number;
}

/** Reads matches for their followers. However many ask, a match is folded once for each commit. */
export class Reports {
  private readonly views = new Map<
    string,
    { version: number; view: Promise<LiveView | undefined> }
  >();

  constructor(private readonly services: Services) {}

  /** Gives nothing for a link that has been replaced. */
  async read(link: LiveLink): Promise<LiveReport | 'expired' | undefined> {
    // Read first, so that the rows are never older than the version says.
    const { counter: version } = await readLedger(this.services.db, link.programId);
    const view = await this.viewAt(link, version);
    if (!view) return undefined;
    const now = this.services.now();
    return now < view.expiresAt ? { ...view, version, now } : 'expired';
  }

  private viewAt(
    { programId, matchId, slug }: LiveLink,
    version: number,
  ): Promise<LiveView | undefined> {
    const { services, views } = this;
    const key = `${matchId}/${programId}/${slug}`;
    const cached = views.get(key);
    if (cached && cached.version >= version) return cached.view;

    const view = new Workspace(services.db, programId).read((rows) =>
      rows.get('matches', matchId)?.liveSlug === slug
        ? liveViewOf(rows, matchId, services.now())
        : undefined,
    );
    view.catch(() => views.delete(key));
    views.delete(key);
    views.set(key, { version, view });
    const [oldest = ''] = views.keys();
    if (views.size > MAX_CACHED) views.delete(oldest);
    return view;
  }
}
