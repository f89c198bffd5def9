import { seals } from '../evaluation/seal';
import { staffScores } from '../evaluation/staff-score';
import { windows } from '../evaluation/window';
import { matches } from '../match/match';
import { matchActions } from '../match/match-action';
import { notifications } from '../notifications/notification';
import { requests } from '../pathway/evaluation-request';
import { goals } from '../pathway/goal';
import { takes } from '../pathway/player-take';
import { testResults } from '../pathway/test-result';
import { players } from '../people/player';
import { programs } from '../people/program';
import { teams } from '../people/team';
import { users } from '../people/user';
import { events } from '../schedule/event';
import { sessions } from '../schedule/session';
import { standards } from '../standard/standard';
import type { Row, RowRef, TableName } from './rows';
import type { Table } from './table';

/** Every synced table. A row comes after the rows it refers to, and Home's tables come first. */
export const tables = {
  programs,
  users,
  teams,
  standards,
  players,
  events,
  matches,
  requests,
  windows,
  goals,
  testResults,
  notifications,
  sessions,
  seals,
  takes,
  staffScores,
  matchActions,
} satisfies { [Name in TableName]: Table<Row<Name>> };

export const tableNames = Object.keys(tables) as TableName[];

export const tablesOfHome = tableNames.slice(0, tableNames.indexOf('sessions'));

/** A table's definition, for code that handles every table alike. */
export function tableOf(name: TableName): Table<Row> {
  return tables[name] as Table<Row>;
}

/** The parent that a row, or the payload of a write, names. */
export function parentOf(name: TableName, fields: object): RowRef | undefined {
  const { parent } = tableOf(name);
  const id: unknown = parent && Reflect.get(fields, parent.key);
  return parent && typeof id === 'string' ? { table: parent.table, id } : undefined;
}
