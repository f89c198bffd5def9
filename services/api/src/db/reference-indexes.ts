import { links } from '@gainline/shared/protocol/references';
import { sql, type Kysely } from 'kysely';
import { isJson } from './row-codec';
import type { AnySchema } from './schema';

/** Indexes every declared reference that a migration has not. Rows are never searched by user. */
export async function indexReferences(db: Kysely<AnySchema>): Promise<void> {
  for (const { from, field, table } of links) {
    if (field === 'id' || table === 'users' || isJson(from, field)) continue;
    await db.schema
      .createIndex(`${from}_by_${field}`)
      .ifNotExists()
      .on(from)
      .columns(['programId', field])
      .where(sql.ref(field), 'is not', null)
      .execute();
  }
}
