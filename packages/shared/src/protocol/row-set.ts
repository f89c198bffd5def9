import { entryOf } from '../collections/group-by';
import type { Row, RowReader, TableName } from './rows';
import { parentOf } from './tables';

const NONE: readonly never[] = [];

/** Rows by id, with a list that keeps its identity until one of them changes. */
class Bucket {
  readonly byId = new Map<string, Row>();
  private listed: readonly Row[] | undefined;

  set(id: string, row: Row | undefined): void {
    if (row) this.byId.set(id, row);
    else this.byId.delete(id);
    this.listed = undefined;
  }

  list(): readonly Row[] {
    return (this.listed ??= [...this.byId.values()]);
  }
}

const newBucket = (): Bucket => new Bucket();
const newFamilies = (): Map<string, Bucket> => new Map();

/** Rows in memory, indexed by id and by parent. */
export class RowSet implements RowReader {
  private readonly tables = new Map<TableName, Bucket>();
  private readonly families = new Map<TableName, Map<string, Bucket>>();

  get<Name extends TableName>(table: Name, id: string): Row<Name> | undefined {
    return this.tables.get(table)?.byId.get(id) as Row<Name> | undefined;
  }

  under<Name extends TableName>(table: Name, parentId: string): readonly Row<Name>[] {
    return (this.families.get(table)?.get(parentId)?.list() ?? NONE) as readonly Row<Name>[];
  }

  all<Name extends TableName>(table: Name): readonly Row<Name>[] {
    return (this.tables.get(table)?.list() ?? NONE) as readonly Row<Name>[];
  }

  /** Stores the row, or removes it when given none. Returns the one it replaced. */
  set(table: TableName, id: string, row: Row | undefined): Row | undefined {
    const whole = entryOf(this.tables, table, newBucket);
    const before = whole.byId.get(id);
    if (before === row) return before;
    whole.set(id, row);
    const oldFamily = before && this.familyOf(table, before);
    const newFamily = row && this.familyOf(table, row);
    if (oldFamily !== newFamily) oldFamily?.set(id, undefined);
    newFamily?.set(id, row);
    return before;
  }

  private familyOf(table: TableName, row: Row): Bucket | undefined {
    const parent = parentOf(table, row);
    if (!parent) return undefined;
    return entryOf(entryOf(this.families, table, newFamilies), parent.id, newBucket);
  }
}
