import { entryOf } from '@gainline/shared/collections/group-by';
import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import type { AnyRecord } from './schema';

const STATEMENTS_KEPT = 300;

/** The driver gives lists of values twice as fast as it gives records, so they are named here. */
function withNamedValues(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  const names = statement.columns().map(({ name }) => name);
  const recordOf = (values: unknown[]): AnyRecord => {
    const record: AnyRecord = {};
    names.forEach((name, index) => (record[name] = values[index]));
    return record;
  };
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(recordOf),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield recordOf(values);
    },
  };
}

/** The connection as Kysely is to use it, which would otherwise prepare every query anew. */
export function keepingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => sqlite.close(),
    prepare(sql) {
      // On a full disk SQLite rolls back by itself, and failing to do so again would hide why.
      if (sql === 'rollback' && !sqlite.inTransaction) return sqlite.prepare('select 1');
      // A change of schema can change what `*` stands for.
      if (statements.size > STATEMENTS_KEPT || sql.startsWith('alter ')) statements.clear();
      return entryOf(statements, sql, () => withNamedValues(sqlite.prepare(sql)));
    },
  };
}
