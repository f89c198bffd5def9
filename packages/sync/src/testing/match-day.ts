import { randomUUID } from 'node:crypto';
import { openClub } from '@gainline/api/testing/open-club';
import type { TestClub } from '@gainline/api/testing/test-club';
import { recordScore } from '@gainline/shared/match/live-commands';
import { matchStateOf, type MatchState } from '@gainline/shared/match/match-state';
import type { ScoreType } from '@gainline/shared/match/scoring';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import type { Command } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { TestPhone } from './test-phone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

export function addEvent(club: TestClub, id: string, type: 'match' | 'training'): Command {
  const { teamId, clock } = club;
  const slot = { start: clock.time, end: clock.time + 90 * MINUTE, location: null };
  return createEvent({ ...slot, id, teamId, type, title: 'Saturday', opponent: 'Oakmere' });
}

/** Syncs each phone twice, so that every one has heard from all the others. */
export async function syncAll(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** A match in which 7 starts, with 20 and 21 on the bench, on the phones of Alex and Jo. */
export class MatchDay {
  readonly matchId = randomUUID();
  alex!: TestPhone;
  jo!: TestPhone;
  shirts!: Record<7 | 20 | 21, string>;

  private constructor(readonly club: TestClub) {}

  static async open(): Promise<MatchDay> {
    const club = await openClub();
    const day = new MatchDay(club);
    const add = (name: string): Promise<string> => club.addPlayer(name);
    day.shirts = { 7: await add('Seven'), 20: await add('Twenty'), 21: await add('Twenty-one') };
    const sheet = ([7, 20, 21] as const).map((shirt) => ({
      shirt,
      playerId: day.shirts[shirt],
      starts: shirt === 7,
    }));
    await club.run(club.admin, addEvent(club, day.matchId, 'match'));
    await club.run(club.admin, saveTeamSheet(day.matchId, sheet));
    day.alex = await TestPhone.of(club, club.admin);
    day.jo = await TestPhone.of(club, await club.addCoach('Jo Marsh'));
    return day;
  }

  /** Time passes, and no phone's timer fires. */
  wait(ms: number): void {
    this.club.clock.time += ms;
  }

  /** Taps a second after whatever came before, and gives the id of the action. */
  async tap(phone: TestPhone, command: Command): Promise<string> {
    this.wait(SECOND);
    await phone.tap(command);
    return phone.engine.waiting().at(-1)?.entries[0].payload.id ?? '';
  }

  score(phone: TestPhone, type: ScoreType): Promise<string> {
    return this.tap(phone, recordScore(this.matchId, type, 'us'));
  }

  on(phone: TestPhone): MatchState | undefined {
    return matchStateOf(phone.rows, this.matchId);
  }

  /** Our points and the number of actions, as the server holds them. */
  stored(): Promise<{ points: number | undefined; actions: number }> {
    return this.club.read((rows) => ({
      points: matchStateOf(rows, this.matchId)?.score.us,
      actions: rows.where('matchActions', 'matchId', this.matchId).length,
    }));
  }
}
