import type { Seal } from '../evaluation/seal';
import type { StaffScore } from '../evaluation/staff-score';
import type { EvaluationWindow } from '../evaluation/window';
import type { Match } from '../match/match';
import type { MatchAction } from '../match/match-action';
import type { Notification } from '../notifications/notification';
import type { EvaluationRequest } from '../pathway/evaluation-request';
import type { Goal } from '../pathway/goal';
import type { PlayerTake } from '../pathway/player-take';
import type { TestResult } from '../pathway/test-result';
import type { Player } from '../people/player';
import type { Program } from '../people/program';
import type { Team } from '../people/team';
import type { User } from '../people/user';
import type { CalendarEvent } from '../schedule/event';
import type { Session } from '../schedule/session';
import type { Standard } from '../standard/standard';

interface RowTypes {
  programs: Program;
  users: User;
  teams: Team;
  standards: Standard;
  players: Player;
  events: CalendarEvent;
  matches: Match;
  requests: EvaluationRequest;
  windows: EvaluationWindow;
  goals: Goal;
  testResults: TestResult;
  notifications: Notification;
  sessions: Session;
  seals: Seal;
  takes: PlayerTake;
  staffScores: StaffScore;
  matchActions: MatchAction;
}

export type TableName = keyof RowTypes;
export type Row<Name extends TableName = TableName> = RowTypes[Name];

export type Field<Name extends TableName> = keyof Row<Name> & string;

export interface RowRef {
  table: TableName;
  id: string;
}

/** A row together with its table. Checking `table` narrows `row`. */
export type TableRow = { [Name in TableName]: { table: Name; row: Row<Name> } }[TableName];

/** What rules and screens read. Lists come in no particular order. */
export interface RowReader {
  get<Name extends TableName>(table: Name, id: string): Row<Name> | undefined;
  /** The rows whose `field` is `id`, or is a list that holds it. */
  where<Name extends TableName>(table: Name, field: Field<Name>, id: string): readonly Row<Name>[];
  all<Name extends TableName>(table: Name): readonly Row<Name>[];
}

/** For code that handles every table alike, where the compiler cannot pair the two. */
export function tableRow(table: TableName, row: Row): TableRow {
  return { table, row } as TableRow;
}
