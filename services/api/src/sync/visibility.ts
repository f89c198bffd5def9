import type { Row, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Coach } from '../accounts/sign-ins';
import { decodeRow } from '../db/row-codec';
import { untyped, type AnyRecord, type AnySchema, type Db } from '../db/schema';

export interface Viewer extends Coach {
  /** Windows whose other scores must wait until this device has sent its own. */
  blindWindowIds: string[];
}

type Query = SelectQueryBuilder<AnySchema, string, unknown>;

/** Lists of ids are JSON text, in which one uuid cannot match part of another. */
const holding = (id: string): string => `%${id}%`;

/**
 * A column of the row with this id. Unlike a join, which PostgreSQL can plan a hundred times too
 * slow on a young table, it is always one look-up by key.
 */
function lookUp(
  table: TableName,
  column: string,
  id: Expression<unknown>,
  { programId }: Viewer,
): Expression<unknown> {
  return sql`(select ${sql.id(table, column)} from ${sql.id(table)}
    where ${sql.id(table, 'programId')} = ${programId} and ${sql.id(table, 'id')} = ${id})`;
}

/** The team at the top of each row's chain of parents, for a table that has one. */
function teamIdOf(table: TableName, viewer: Viewer): Expression<unknown> | undefined {
  if (table === 'teams') return sql.id(table, 'id');
  let { parent } = tableOf(table);
  if (!parent) return undefined;
  let id: Expression<unknown> = sql.id(table, parent.key);
  for (let above; (above = tableOf(parent.table).parent); parent = above) {
    id = lookUp(parent.table, above.key, id, viewer);
  }
  return id;
}

function withinOwnTeams(query: Query, table: TableName, viewer: Viewer): Query {
  const teamId = teamIdOf(table, viewer);
  if (!teamId) return query;
  // Inside `coalesce` it stays a test of each row, and cannot be turned into a join either.
  return query.where(sql<boolean>`coalesce(${teamId} in (select "id" from "teams"
    where "programId" = ${viewer.programId} and "coachIds" like ${holding(viewer.userId)}), false)`);
}

/** Tables of which a coach sees less than all that their teams hold. */
const narrowings: Partial<Record<TableName, (query: Query, viewer: Viewer) => Query>> = {
  notifications: (query, { userId }) => query.where('recipientId', '=', userId),

  staffScores: (query, viewer) => {
    const { userId, blindWindowIds } = viewer;
    const revealedTo = lookUp('windows', 'revealedTo', sql.id('staffScores', 'windowId'), viewer);
    return query.where((is) =>
      is('coachId', '=', userId).or(
        is.and([
          is(revealedTo, 'like', holding(userId)),
          is('submission', 'is not', null).or('setAside', 'is not', null),
          ...(blindWindowIds.length > 0 ? [is('windowId', 'not in', blindWindowIds)] : []),
        ]),
      ),
    );
  },
};

/** The rows of `table` that changed after `since` and that the viewer may see. */
export function visibleRows(db: Db, table: TableName, viewer: Viewer, since: number): Query {
  const changed = untyped(db)
    .selectFrom<string>(table)
    .where(`${table}.programId`, '=', viewer.programId)
    .where(`${table}.seq`, '>', since) as Query;
  const query = withinOwnTeams(changed, table, viewer);
  return narrowings[table]?.(query, viewer) ?? query;
}

/** A visible row as the viewer gets it. Drafts go to nobody but their author. */
export function rowFor(viewer: Viewer, table: TableName, record: AnyRecord): Row {
  const isColleagues = table === 'staffScores' && record.coachId !== viewer.userId;
  return decodeRow(table, isColleagues ? { ...record, draft: null } : record);
}
