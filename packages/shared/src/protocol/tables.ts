import { z } from 'zod';
import { entryOf } from '../collections/group-by';
import { conflicts } from '../conflicts/conflict';
import { observations } from '../evaluation/observation';
import { seals } from '../evaluation/seal';
import { staffScores } from '../evaluation/staff-score';
import { windows } from '../evaluation/window';
import { fitnessTests } from '../fitness/fitness-test';
import { testResults } from '../fitness/test-result';
import { matches } from '../match/match';
import { matchActions } from '../match/match-action';
import { notifications } from '../notifications/notification';
import { requests } from '../pathway/evaluation-request';
import { goals } from '../pathway/goal';
import { takes } from '../pathway/player-take';
import { replies } from '../pathway/take-reply';
import { formerPlayers } from '../people/former-player';
import { players } from '../people/player';
import { programs } from '../people/program';
import { teams } from '../people/team';
import { users } from '../people/user';
import { registers } from '../register/register';
import { events } from '../schedule/event';
import { libraryDrills } from '../schedule/library-drill';
import { feeds } from '../schedule/feed';
import { sessions } from '../schedule/session';
import { seasons } from '../season/season';
import { standards } from '../standard/standard';
import { welfareRecords } from '../welfare/welfare-record';
import { MOST_PARTS, revisionSchema } from './revision';
import type { Row, RowTypes, TableName } from './rows';
import type { Table } from './table';

/** Every synced table. A row comes after the rows it refers to, and Home's tables come first. */
export const tables = {
  programs,
  users,
  teams,
  standards,
  players,
  formerPlayers,
  welfareRecords,
  events,
  matches,
  requests,
  windows,
  goals,
  testResults,
  notifications,
  sessions,
  seasons,
  fitnessTests,
  registers,
  libraryDrills,
  seals,
  takes,
  replies,
  observations,
  staffScores,
  matchActions,
  feeds,
  conflicts,
} satisfies { [Name in TableName]: Table<RowTypes[Name]> };

export const tableNames = Object.keys(tables) as TableName[];

export const tablesOfHome = tableNames.slice(0, tableNames.indexOf('sessions'));

/** A table's definition, for code that handles every table alike. */
export function tableOf(name: TableName): Table<Row> {
  return tables[name] as unknown as Table<Row>;
}

export const tableVersions = Object.fromEntries(
  tableNames.map((name) => [name, tableOf(name).version]),
);

const revisions = z.array(revisionSchema).max(MOST_PARTS).optional();
const schemas = new Map<TableName, z.ZodObject>();

/** A row as the server stores it. */
export function schemaOf(name: TableName): z.ZodObject {
  return entryOf(schemas, name, () => tableOf(name).row.safeExtend({ revisions }));
}

/** A row of this or an earlier version in its present shape, or undefined if it is unreadable. */
export function readRow(name: TableName, stored: object): Row | undefined {
  const { upgrade = (row) => row } = tableOf(name);
  return schemaOf(name).safeParse(upgrade(stored as Row)).data as Row | undefined;
}
