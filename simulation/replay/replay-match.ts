import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { TestClub } from '@gainline/api/testing/test-club';
import { matchStateOf, type MatchState } from '@gainline/shared/match/match-state';
import { playerLines } from '@gainline/shared/match/player-lines';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { writing, type Write } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import { inOrderOfPlay, shirtsIn, type RecordedMatch, type Result } from './recorded-match';
import { ReplayCoach } from './replay-coach';
import { ReplayPhone } from './replay-phone';
import { scheduleOf, type Roll } from './schedule';

const HOUR = 3_600_000;

export interface Replayed {
  /** Read back from the server. */
  result: Result;
  /** How phones and server differ, which they must not. */
  disagreements: string[];
  /** Events that the app would not take, each with its reason. */
  refused: string[];
  /** Conversions added from the timeline, because the button was no longer live. */
  fromTimeline: number;
}

/** A team that plays several matches, with the same player in each shirt. */
export interface Side {
  teamId: string;
  playerIds: Map<number, string>;
}

/** Two new coaches record one match, of a new team unless one is given. */
export class MatchReplay {
  private readonly matchId = randomUUID();
  private readonly playerIds: Map<number, string>;
  private readonly play: ReturnType<typeof inOrderOfPlay>;

  constructor(
    private readonly club: TestClub,
    private readonly recorded: RecordedMatch,
    private readonly roll: Roll,
    private readonly side?: Side,
  ) {
    this.playerIds = new Map(
      shirtsIn(recorded).map((shirt) => [shirt, side?.playerIds.get(shirt) ?? randomUUID()]),
    );
    for (const [shirt, id] of this.playerIds) side?.playerIds.set(shirt, id);
    this.play = inOrderOfPlay(recorded.events);
  }

  async run(): Promise<Replayed> {
    const { clock } = this.club;
    const kickOff = clock.time + HOUR;
    const phones = await this.prepare(kickOff);
    const { matchId, playerIds, play, recorded, roll } = this;
    const coaches = phones.map((phone) => new ReplayCoach(phone, matchId, playerIds, play.tryOf));
    for (const step of scheduleOf(play, recorded.length, roll)) {
      clock.time = kickOff + step.at;
      await coaches[step.phone]?.take(step);
    }
    for (const phone of [...phones, phones[0]]) {
      phone.signal = 'good';
      await phone.engine.sync();
    }
    const { refused = [], fromTimeline = 0 } = coaches[0] ?? {};
    return { ...(await this.compare(phones)), refused, fromTimeline };
  }

  private async prepare(start: number): Promise<[ReplayPhone, ReplayPhone]> {
    const { club, matchId, playerIds, recorded } = this;
    const teamId = this.side?.teamId ?? (await club.addTeam('First XV'));
    const newPhone = async (): Promise<ReplayPhone> =>
      ReplayPhone.of(club, await club.addCoach(`Coach ${randomUUID()}`, [teamId]));
    const first = await newPhone();

    const details = { teamId, dob: '2000-01-01', email: null, position: null };
    const squad = [...playerIds].map(([shirt, id]): Write => ({
      table: 'players',
      op: 'insert',
      payload: { ...details, id, name: `Player ${shirt}` },
    }));
    const sheet = [...playerIds].map(([shirt, playerId]) => ({
      playerId,
      shirt,
      starts: recorded.starters.includes(shirt),
    }));
    const fixture = {
      title: 'Replay',
      opponent: 'Visitors',
      start,
      end: start + 2 * HOUR,
      location: null,
    };
    for (const command of [
      writing(...squad),
      createEvent({ ...fixture, id: matchId, teamId, type: 'match' }),
      saveTeamSheet(matchId, sheet),
    ]) {
      const saved = await first.engine.record(command);
      if (!saved.saved) throw new Error(saved.message);
    }
    await first.engine.sync();
    return [first, await newPhone()];
  }

  private async compare(
    phones: ReplayPhone[],
  ): Promise<Pick<Replayed, 'result' | 'disagreements'>> {
    const { matchId } = this;
    const state = await this.club.read((rows) => matchStateOf(rows, matchId));
    if (!state) throw new Error('The match never reached the server.');

    const disagreements = phones.flatMap(({ engine }, index) => {
      const { pending, notices } = engine.status;
      const same = isDeepStrictEqual(unsigned(matchStateOf(engine.rows, matchId)), unsigned(state));
      return [
        ...(same ? [] : ['shows a different match from the server']),
        ...(pending > 0 ? [`still has ${pending} taps queued`] : []),
        ...notices.map(({ message }) => `had a tap refused by the server: ${message}`),
      ].map((what) => `phone ${index + 1} ${what}`);
    });
    return { result: resultOf(state), disagreements };
  }
}

/** Rows are signed on their way to a phone. */
function unsigned(state: MatchState | undefined): unknown {
  return JSON.parse(
    JSON.stringify(state ?? null, (key, value) => (key === 'signature' ? undefined : value)),
  );
}

function resultOf(state: MatchState): Result {
  const lines = playerLines(state, state.lastActionAt);
  const players = lines
    .filter(({ appeared, points }) => appeared || points > 0)
    .map(({ shirt, minutes, points }) => [shirt, { minutes, points }]);
  const lineup = lines.flatMap(({ shirt, inLineup }) => (inLineup && shirt) || []);
  return { ...state.score, lineup, players: Object.fromEntries(players) };
}
