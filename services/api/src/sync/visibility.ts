import { linksFrom, type Link } from '@gainline/shared/protocol/references';
import type { TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';
import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Coach } from '../accounts/sign-ins';
import { isJson } from '../db/row-codec';
import { untyped, type AnySchema, type Db } from '../db/schema';

export type Query = SelectQueryBuilder<AnySchema, string, unknown>;
type Builder = ExpressionBuilder<AnySchema, string>;

/** Lists of ids are JSON text, in which one uuid cannot match part of another. */
export const holding = (id: unknown): RawBuilder<string> => sql`'%' || ${id} || '%'`;

/**
 * Where a search begins. Both find the same rows, but one costs as much as all the program's
 * changes, and the other as much as all that the viewer's teams hold.
 */
export type Start = 'changes' | 'teams';

function names(is: Builder, table: TableName, field: string, id: unknown): Expression<SqlBool> {
  const column = `${table}.${field}`;
  return isJson(table, field) ? is(column, 'like', holding(id)) : is(column, '=', id);
}

function namesOwnRow(is: Builder, link: Link, coach: Coach, start: Start): Expression<SqlBool> {
  const { from, field, table } = link;
  const owned = is
    .selectFrom<string>(table)
    .select(`${table}.id`)
    .where(`${table}.programId`, '=', coach.programId)
    .where((inner) => isOwnedBy(inner, table, coach, start));
  const column = `${from}.${field}`;
  const isNamed = is.exists(
    owned.where((inner) => names(inner, from, field, sql.ref(`${table}.id`))),
  );
  // Without statistics PostgreSQL may test every pair of rows, so no test may search the teams again.
  if (isJson(from, field)) return is.and([is(column, '!=', '[]'), isNamed]);
  return start === 'teams' || !tableOf(table).scope.through ? is(column, 'in', owned) : isNamed;
}

/** The table's scope in SQL, where `ownersOf` reads it for one row. */
function isOwnedBy(is: Builder, table: TableName, coach: Coach, start: Start): Expression<SqlBool> {
  const { row, scope } = tableOf(table);
  const links = linksFrom(table).filter(({ inScope }) => inScope);
  const ways = links.map((link) => namesOwnRow(is, link, coach, start));
  if (scope.coach && links.every(({ field }) => row.shape[field].safeParse(null).success)) {
    ways.push(is.and(links.map(({ field }) => is(`${table}.${field}`, 'is', null))));
  }
  return is.and([
    ...(scope.coach ? [names(is, table, scope.coach, coach.userId)] : []),
    ...(links.length > 0 ? [is.or(ways)] : []),
  ]);
}

/** Unary + stops SQLite using the seq index. */
export function seqOf(table: TableName, start: Start): RawBuilder<number> {
  return sql`${sql.raw(start === 'teams' ? '+' : '')}${sql.ref(`${table}.seq`)}`;
}

/** The rows of `table` that changed after `since` and are in the coach's scope. */
export function visibleRows(
  db: Db,
  table: TableName,
  coach: Coach,
  since: number,
  start: Start,
): Query {
  const changed = (untyped(db).selectFrom<string>(table) as Query)
    .where(`${table}.programId`, '=', coach.programId)
    .where(seqOf(table, start), '>', since);
  return tableOf(table).scope.program
    ? changed
    : changed.where((is) => isOwnedBy(is, table, coach, start));
}
