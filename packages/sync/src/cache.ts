import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { cursorSchema, type Cursor } from '@gainline/shared/protocol/sync';
import { tableVersions } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { Folder } from './folder';
import { matchesChecksum, checksumOf, checksumSchema } from './checksum';
import { Shards, tableOfShard } from './shards';

/** History older than this is loaded after the first screen, and evicted first. */
const COLD_AFTER_MS = 14 * 24 * 3_600_000;

/** Android cannot read a value of over 2 MB, and a character can take three bytes. */
const MOST_CHARACTERS_IN_SHARD = 600_000;

const listingSchema = z.object({
  version: z.number(),
  touchedAt: z.number().optional(),
  checksum: checksumSchema.optional(),
});

/** Stored after the shards it lists, so its cursor never runs ahead of their rows. */
const manifestSchema = z.object({
  cursor: cursorSchema.nullable(),
  /** The tables' versions in the app that last fetched everything. */
  versions: z.record(z.string(), z.number()).optional(),
  shards: z.record(z.string(), listingSchema),
});
type Manifest = z.infer<typeof manifestSchema>;

/** Its rows were checked on arrival. Checking them again would slow every start. */
const shardSchema = z.object({ version: z.number(), rows: z.custom<Row[]>(Array.isArray) });

/** The server's rows as this device last heard them. Whatever is lost here is fetched again. */
export class Cache {
  /** Null where everything must be fetched. */
  cursor: Cursor | null = null;
  /** Some rows may be in an earlier version's shape, and others missing because of it. */
  outdated = false;
  private listed: Manifest['shards'] = {};
  private readonly shards: Shards;
  private readonly unsaved = new Set<string>();
  /** Shards whose rows are stored, but whose dates in the manifest may be out. */
  private readonly undated = new Set<string>();
  private readonly files: Folder;
  private lastSave = Promise.resolve();

  constructor(
    private readonly root: Folder,
    rows: RowReader,
  ) {
    this.shards = new Shards(rows);
    this.files = root.folder('cache');
  }

  /** Returns the names of the shards to load, those that the first screen may need apart. */
  async open(now: number): Promise<{ recent: string[]; cold: string[] }> {
    const [manifest, stored] = await Promise.all([
      this.root.read('manifest', manifestSchema),
      this.files.names(),
    ]);
    this.outdated = !sameValue(manifest?.versions, tableVersions);
    this.cursor = this.outdated ? null : (manifest?.cursor ?? null);
    this.listed = manifest?.shards ?? {};
    const names = [...new Set([...stored, ...Object.keys(this.listed)])];
    return {
      recent: names.filter((name) => !this.isCold(name, now)),
      cold: names.filter((name) => this.isCold(name, now)),
    };
  }

  async read(names: string[]): Promise<{ table: TableName; rows: Row[] }[]> {
    const values = await this.files.readMany(names);
    return names.map((name, index) => {
      const shard = shardSchema.safeParse(values[index]).data;
      const { version = 0, checksum } = this.listed[name] ?? {};
      // A version is the server's counter. An older one was written over ours by another tab.
      if (shard && shard.version < version) this.cursor = null;
      // Another tab keeps one of our rows elsewhere, and we may have written over that shard.
      if (shard && checksum && !matchesChecksum(shard.rows, checksum)) this.cursor = null;
      const rows = this.shards.load(name, shard?.rows ?? []);
      // Two tabs can each store a row in a shard of their own choice, and one copy may be stale.
      if (rows.length !== shard?.rows.length) {
        this.cursor = null;
        this.unsaved.add(name);
      }
      return { table: tableOfShard(name), rows };
    });
  }

  put(table: TableName, row: Row): void {
    this.unsaved.add(this.shards.put(table, row));
    this.shards.datedBy(table, row)?.forEach((name) => this.undated.add(name));
  }

  remove(table: TableName, row: Row): void {
    this.unsaved.add(this.shards.remove(table, row));
  }

  forEach(visit: (table: TableName, row: Row) => void): void {
    for (const name of this.shards.names()) {
      const table = tableOfShard(name);
      for (const row of this.shards.rowsIn(name)) visit(table, row);
    }
  }

  /** Stores the changed shards, then the cursor. Saves take turns, so none overtakes another. */
  save(cursorToStore: () => Cursor | null): Promise<void> {
    const store = (): Promise<void> => this.store(cursorToStore());
    return (this.lastSave = this.lastSave.then(store, store));
  }

  /** Frees storage for a tap. The rows stay in memory, and the next save puts them back. */
  async evict(which: 'cold' | 'all', now: number): Promise<void> {
    const names = this.shards.names().filter((name) => which === 'all' || this.isCold(name, now));
    // Marked afterwards: a save that ran meanwhile has had its shards removed again.
    await this.files.remove(names).finally(() => names.forEach((name) => this.unsaved.add(name)));
  }

  async clear(): Promise<void> {
    await this.root.remove(['manifest']);
    await this.files.remove(await this.files.names());
  }

  private async store(cursor: Cursor | null): Promise<void> {
    // Half-fetched shards must never sit under an earlier cursor, which would pass them as whole.
    if (!cursor) await this.saveManifest(cursor);
    const version = this.cursor?.page?.upTo ?? this.cursor?.since ?? 0;
    const names = [...this.unsaved];
    this.unsaved.clear();
    await this.saveShards(names, version);
    this.redate();
    if (cursor) this.outdated = false;
    await this.saveManifest(cursor);
  }

  private saveManifest(cursor: Cursor | null): Promise<void> {
    const versions = this.outdated ? undefined : tableVersions;
    return this.root.write('manifest', { cursor, versions, shards: this.listed });
  }

  private redate(): void {
    for (const name of this.undated) {
      const listing = this.listed[name];
      if (listing) listing.touchedAt = this.shards.dateOf(name);
    }
    this.undated.clear();
  }

  private isCold(name: string, now: number): boolean {
    return (this.listed[name]?.touchedAt ?? now) < now - COLD_AFTER_MS;
  }

  private async saveShards(names: string[], version: number): Promise<void> {
    const results = await Promise.allSettled(names.map((name) => this.saveShard(name, version)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  private async saveShard(name: string, version: number): Promise<void> {
    const rows = this.shards.rowsIn(name);
    try {
      if (rows.length === 0) {
        await this.files.remove([name]);
        delete this.listed[name];
        return;
      }
      const json = JSON.stringify({ version, rows });
      const parts = Math.ceil(json.length / MOST_CHARACTERS_IN_SHARD);
      if (parts > 1 && rows.length > 1) {
        // The rows that leave are stored first, so a kill in between loses none.
        await this.saveShards(this.shards.split(name, parts), version);
        return await this.saveShard(name, version);
      }
      await this.files.writeJson(name, json);
      this.listed[name] = {
        version,
        touchedAt: this.shards.dateOf(name),
        checksum: checksumOf(rows),
      };
    } catch (error) {
      this.unsaved.add(name);
      throw error;
    }
  }
}
