import type { TableName } from './rows';
import { tableOf } from './tables';

/** Whether the table's rows are dated by their entries' stamps, as a match's actions are. */
export function isLog(name: TableName): boolean {
  return tableOf(name).rowFromInsert !== undefined;
}
