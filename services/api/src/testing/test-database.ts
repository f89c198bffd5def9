import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrate } from '../db/migrate';
import { connectPostgres, connectSqlite, type Database } from '../db/open-database';

export interface TestDatabase extends Database {
  /** Set on PostgreSQL, so that a second server can open the same database. */
  url?: string;
  drop(): Promise<void>;
}

async function onCluster(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty, migrated database: on the PostgreSQL at TEST_DATABASE_URL, or else SQLite in memory. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) {
    const database = connectSqlite(':memory:');
    await migrate(database);
    return { ...database, drop: () => database.db.destroy() };
  }

  const name = `gainline_test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(cluster, `create database ${name}`);
  const url = Object.assign(new URL(cluster), { pathname: `/${name}` }).href;
  const database = connectPostgres(url);
  await migrate(database);
  const drop = async (): Promise<void> => {
    await database.db.destroy();
    await onCluster(cluster, `drop database ${name} with (force)`);
  };
  return { ...database, url, drop };
}
