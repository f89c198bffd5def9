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

/** Joins a table up its chain of parents, and keeps the rows of the viewer's teams. */
function withinOwnTeams(query: Query, table: TableName, viewer: Viewer): Query {
  if (table === 'teams') return query.where('teams.coachIds', 'like', holding(viewer.userId));
  const { parent } = tableOf(table);
  if (!parent) return query;
  const joined = query.innerJoin(parent.table, (join) =>
    join
      .onRef(`${parent.table}.programId`, '=', `${table}.programId`)
      .onRef(`${parent.table}.id`, '=', `${table}.${parent.key}`),
  );
  return withinOwnTeams(joined, parent.table, viewer);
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
