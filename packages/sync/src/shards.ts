import { chunks } from '@gainline/shared/collections/chunks';
import { entryOf, groupBy } from '@gainline/shared/collections/group-by';
import { links, rowsNaming } from '@gainline/shared/protocol/references';
import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';

const PERIOD_MS = 14 * 24 * 3_600_000;

/** So that one changed row does not rewrite the whole of a busy fortnight. */
const SHARDS_IN_PERIOD = 4;

const followersOf = groupBy(
  links.filter(({ from, field }) => tableOf(from).history?.follows === field),
  ({ table }) => table,
);

export function tableOfShard(name: string): TableName {
  return name.slice(0, name.indexOf('/')) as TableName;
}

/**
 * Sorts rows into the values that are stored. History goes by date, so that a start need not read
 * old seasons. A row stays put when its date changes, since a move cannot be stored in one write.
 */
export class Shards {
  private readonly contents = new Map<string, Map<string, Row>>();
  private readonly homes = new Map<TableName, Map<string, string>>();

  constructor(private readonly rows: RowReader) {}

  names(): string[] {
    return [...this.contents.keys()];
  }

  rowsIn(name: string): Row[] {
    return [...(this.contents.get(name)?.values() ?? [])];
  }

  /** Takes in a stored shard, and returns those of its rows that no other holds. */
  load(name: string, stored: Row[]): Row[] {
    const homes = this.homesOf(tableOfShard(name));
    const rows = stored.filter(({ id }) => !homes.has(id));
    const contents = this.contentsOf(name);
    for (const row of rows) {
      homes.set(row.id, name);
      contents.set(row.id, row);
    }
    return rows;
  }

  /** Returns the name of the shard that changed. */
  put(table: TableName, row: Row): string {
    const name = entryOf(
      this.homesOf(table),
      row.id,
      () => `${table}/${this.placeFor(table, row)}`,
    );
    this.contentsOf(name).set(row.id, row);
    return name;
  }

  /** Returns the name of the shard that changed. */
  remove(table: TableName, row: Row): string {
    const name = this.put(table, row);
    this.contentsOf(name).delete(row.id);
    this.homesOf(table).delete(row.id);
    return name;
  }

  /** Cuts a shard into parts, of which it keeps the last. Returns the names of the others. */
  split(name: string, parts: number): string[] {
    const rows = this.rowsIn(name);
    const leaving = chunks(rows, Math.ceil(rows.length / parts)).slice(0, -1);
    return leaving.map((part) => {
      const partName = this.unusedNameAfter(name);
      for (const row of part) this.remove(tableOfShard(name), row);
      this.load(partName, part);
      return partName;
    });
  }

  /** The latest date of a shard's rows. Undefined where a start always needs them. */
  dateOf(name: string): number | undefined {
    const { history } = tableOf(tableOfShard(name));
    const rows = this.rowsIn(name);
    if (!history || rows.some((row) => history.isUnfinished?.(row, this.rows))) return undefined;
    return rows.reduce((latest, row) => Math.max(latest, history.dateOf(row, this.rows)), 0);
  }

  /** The shards of other tables whose dates depend on this row. */
  datedBy(table: TableName, row: Row): string[] | undefined {
    return followersOf.get(table)?.flatMap((link) => {
      const homes = this.homesOf(link.from);
      return rowsNaming(this.rows, link, row.id).flatMap(({ id }) => homes.get(id) ?? []);
    });
  }

  private placeFor(table: TableName, row: Row): string {
    const { history } = tableOf(table);
    const digit = row.id.slice(-1);
    if (!history) return digit;
    if (history.shardOf) return history.shardOf(row);
    const period = Math.floor(history.dateOf(row, this.rows) / PERIOD_MS);
    return `${period}-${parseInt(digit, 16) % SHARDS_IN_PERIOD}`;
  }

  private unusedNameAfter(name: string): string {
    let number = 1;
    while (this.contents.has(`${name}.${number}`)) number++;
    return `${name}.${number}`;
  }

  private homesOf(table: TableName): Map<string, string> {
    return entryOf(this.homes, table, () => new Map<string, string>());
  }

  private contentsOf(name: string): Map<string, Row> {
    return entryOf(this.contents, name, () => new Map<string, Row>());
  }
}
