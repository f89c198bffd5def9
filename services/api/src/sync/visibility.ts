import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Coach } from '../accounts/sign-ins';
import { decodeRow } from '../db/row-codec';
import { untyped, type AnyRecord, type AnySchema, type Db } from '../db/schema';

export interface Viewer extends Coach {
  /** Windows whose other scores must wait until this device has sent its own. */
  blindWindowIds: string[];
}

export type Query = SelectQueryBuilder<AnySchema, string, unknown>;

/** Lists of ids are JSON text, in which one uuid cannot match part of another. */
export const holding = (id: string): RawBuilder<string> => sql`'%' || ${id} || '%'`;

/**
 * Where a search begins. Both find the same rows, but one costs as much as all the program's
 * changes, and the other as much as all that the viewer's teams hold.
 */
export type Start = 'changes' | 'teams';

/** The table, and the parents above it. The last is `teams`, unless all coaches share the rows. */
function chainOf(table: TableName): TableName[] {
  const { parent } = tableOf(table);
  return parent ? [table, ...chainOf(parent.table)] : [table];
}

/** The rows of the viewer's teams. SQLite keeps the order of cross joins. */
function withinOwnTeams(db: Db, table: TableName, viewer: Viewer, start: Start): Query {
  const chain = chainOf(table);
  const [first = table, ...others] = start === 'teams' ? [...chain].reverse() : chain;
  let query = untyped(db).selectFrom<string>(first) as Query;
  for (const name of others) query = query.crossJoin<string>(name) as Query;
  for (const name of chain) {
    const { parent } = tableOf(name);
    query = query.where(`${name}.programId`, '=', viewer.programId);
    if (parent) query = query.whereRef(`${name}.${parent.key}`, '=', `${parent.table}.id`);
    if (name === 'teams') query = query.where('teams.coachIds', 'like', holding(viewer.userId));
  }
  return query;
}

/** Tables of which a coach sees less than all that their teams hold. */
const narrowings: Partial<Record<TableName, (query: Query, viewer: Viewer) => Query>> = {
  notifications: (query, { userId }) => query.where('recipientId', '=', userId),

  staffScores: (query, { userId, blindWindowIds }) =>
    query.where((is) =>
      is('coachId', '=', userId).or(
        is.and([
          is('windows.revealedTo', 'like', holding(userId)),
          is('submission', 'is not', null).or('setAside', 'is not', null),
          ...(blindWindowIds.length > 0 ? [is('windowId', 'not in', blindWindowIds)] : []),
        ]),
      ),
    ),
};

/** The plus keeps a search that starts from the teams off the index of all changes. */
export function seqOf(table: TableName, start: Start): RawBuilder<number> {
  return sql`${sql.raw(start === 'teams' ? '+' : '')}${sql.ref(`${table}.seq`)}`;
}

/** The rows of `table` that changed after `since` and that the viewer may see. */
export function visibleRows(
  db: Db,
  table: TableName,
  viewer: Viewer,
  since: number,
  start: Start,
): Query {
  const query = withinOwnTeams(db, table, viewer, start).where(seqOf(table, start), '>', since);
  return narrowings[table]?.(query, viewer) ?? query;
}

/** A visible row as the viewer gets it. Drafts go to nobody but their author. */
export function rowFor(viewer: Viewer, table: TableName, record: AnyRecord): Row {
  const isColleagues = table === 'staffScores' && record.coachId !== viewer.userId;
  return decodeRow(table, isColleagues ? { ...record, draft: null } : record);
}
