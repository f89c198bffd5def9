import { Refusal, type Command } from '../../protocol/command';
import { decide } from '../../protocol/decide';
import { derivedId } from '../../protocol/derived-id';
import type { Outcome } from '../../protocol/outcome';
import { RowSet } from '../../protocol/row-set';
import type { Entry } from '../../protocol/sync';
import type { MatchAction } from '../action';
import { defaultMatchFormat } from '../format';
import { matchStateOf, type MatchState } from '../match-state';
import { newMatchWrite, saveTeamSheet } from '../setup-commands';

export const KICK_OFF = Date.UTC(2026, 8, 5, 14);
export const matchId = derivedId('match');
export const teamId = derivedId('team');

export const shirt = (number: number): string => derivedId('player', String(number));

/** The instant this many minutes and seconds after the scheduled kick-off. */
export const at = (minutes: number, seconds = 0): number =>
  KICK_OFF + (minutes * 60 + seconds) * 1000;

export const fullSheet = Array.from({ length: 23 }, (_, index) => ({
  playerId: shirt(index + 1),
  shirt: index + 1,
  starts: index < 15,
}));

/** A copy of one match that runs the real commands and rules, with no storage or network. */
export class Touchline {
  readonly rows = new RowSet();
  /** The match actions tapped here, as they would be sent. */
  readonly sent: Entry[] = [];
  private readonly userId: string;
  private ids = 0;

  constructor(private readonly name: string) {
    this.userId = derivedId('coach', name);
    const team = { id: teamId, name: 'U18', coachIds: [], format: defaultMatchFormat };
    this.rows.set('teams', teamId, team);
    this.schedule(matchId, KICK_OFF, 'Oakmere');
    this.tap(at(-60), saveTeamSheet(matchId, fullSheet));
  }

  get state(): MatchState {
    const state = matchStateOf(this.rows, matchId);
    if (!state) throw new Error('The match is missing.');
    return state;
  }

  get actions(): readonly MatchAction[] {
    return this.rows.where('matchActions', 'matchId', matchId);
  }

  schedule(id: string, start: number, opponent: string): void {
    const details = { title: opponent, start, end: start + 6e6, location: null, cancelled: false };
    this.tap(at(-120), (context) => [
      [
        { table: 'events', op: 'insert', payload: { id, teamId, type: 'match', ...details } },
        newMatchWrite(context, id, opponent),
      ],
    ]);
  }

  /** Returns the id of the row written, or an empty string if the command wrote none. */
  tap(stamp: number, command: Command): string {
    const { rows, userId } = this;
    const newId = (): string => derivedId(this.name, String(this.ids++));
    const deviceId = derivedId('device', this.name);
    const writes = command({ rows, userId, deviceId, stamp, newId }).flat();
    for (const write of writes) {
      const entry = { ...write, id: newId(), stamp };
      const outcome = this.receive(entry);
      if (outcome.status === 'refused') throw new Refusal(outcome.message);
      if (entry.table === 'matchActions') this.sent.push(entry);
    }
    return writes[0]?.payload.id ?? '';
  }

  receive(entry: Entry, userId = this.userId): Outcome {
    const outcome = decide(entry, this.rows, userId, entry.stamp);
    if (outcome.status === 'applied') {
      for (const { table, row } of outcome.changes) this.rows.set(table, row.id, row);
    }
    return outcome;
  }

  /** Takes in what those phones tapped, one phone after the other. */
  hear(...phones: Touchline[]): this {
    for (const phone of phones) {
      for (const entry of phone.sent) this.receive(entry, phone.userId);
    }
    return this;
  }
}

/** The server's copy, after those phones have synced in that order. */
export function merged(...phones: Touchline[]): Touchline {
  return new Touchline('server').hear(...phones);
}

export function twoPhones(): [Touchline, Touchline] {
  return [new Touchline('a'), new Touchline('b')];
}

export function faultsOf({ state }: Touchline): string[] {
  return state.timeline.flatMap(({ action, fault }) => (fault ? `${action.type}: ${fault}` : []));
}
