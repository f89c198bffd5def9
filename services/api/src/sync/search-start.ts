import type { Coach } from '../accounts/sign-ins';
import type { Database } from '../db/open-database';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { holding, type Start } from './visibility';

/** Reading this many changes costs less than working out a cheaper way. */
const FEW_CHANGES = 25;

interface Search {
  since: number;
  counter: number;
  /** Set where the search ends once it has this many rows. */
  limit?: number;
}

const countTeams = prepared((db, { programId, userId }: Coach) =>
  db
    .selectFrom('teams')
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere('coachIds', 'like', holding(userId)).as('own'),
    ])
    .where('programId', '=', programId),
);

/** The part of the program's teams that the viewer coaches, from 0 to 1. */
async function shareOfTeams(db: Db, { programId, userId }: Coach): Promise<number> {
  const [teams] = await countTeams(db, { programId, userId });
  return teams?.own ? teams.own / teams.all : 0;
}

/** The cheaper start. One team's coach should not pay for the rest of a large club. */
export async function startFor(
  { db, pool }: Database,
  viewer: Coach,
  { since, counter, limit = Infinity }: Search,
): Promise<Start> {
  const changes = counter - since;
  // PostgreSQL keeps statistics, and chooses for itself when it is given no hint.
  if (pool || changes <= FEW_CHANGES) return 'changes';
  if (since === 0 && limit === Infinity) return 'teams';
  const share = await shareOfTeams(db, viewer);
  return share * counter < Math.min(changes, limit / share) ? 'teams' : 'changes';
}
