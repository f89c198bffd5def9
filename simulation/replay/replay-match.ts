import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { TestClub } from '@gainline/api/testing/test-club';
import {
  recordCard,
  recordClock,
  recordScore,
  recordSub,
} from '@gainline/shared/match/live-commands';
import { awaitsConversion, matchStateOf, openConversion } from '@gainline/shared/match/match-state';
import { byStamp } from '@gainline/shared/match/plays';
import { saveTeamSheet } from '@gainline/shared/match/setup-commands';
import { shirtOf } from '@gainline/shared/match/team-sheet';
import { entriesByTap } from '@gainline/shared/match/timeline';
import { addConversion } from '@gainline/shared/match/timeline-commands';
import { writing, type Command, type Write } from '@gainline/shared/protocol/command';
import { createEvent } from '@gainline/shared/schedule/event-commands';
import {
  inOrderOfPlay,
  shirtsIn,
  type RecordedEvent,
  type RecordedMatch,
  type Result,
} from './recorded-match';
import { ReplayPhone } from './replay-phone';
import { scheduleOf, type Roll, type Step } from './schedule';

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

/** Two coaches of a new team record one match. */
export class MatchReplay {
  private readonly matchId = randomUUID();
  private readonly playerIds: Map<number, string>;
  private readonly play: ReturnType<typeof inOrderOfPlay>;
  /** The action with which each phone recorded each try. */
  private readonly tryIds = [
    new Map<RecordedEvent, string>(),
    new Map<RecordedEvent, string>(),
  ] as const;
  private readonly refused: string[] = [];
  private fromTimeline = 0;

  constructor(
    private readonly club: TestClub,
    private readonly recorded: RecordedMatch,
    private readonly roll: Roll,
  ) {
    this.playerIds = new Map(shirtsIn(recorded).map((shirt) => [shirt, randomUUID()]));
    this.play = inOrderOfPlay(recorded.events);
  }

  async run(): Promise<Replayed> {
    const { clock } = this.club;
    const kickOff = clock.time + HOUR;
    const phones = await this.prepare(kickOff);
    for (const step of scheduleOf(this.play.events, this.play.tryOf, this.roll)) {
      clock.time = kickOff + step.at;
      await this.take(step, phones[step.phone]);
    }
    for (const phone of [...phones, phones[0]]) {
      phone.signal = 'good';
      await phone.engine.sync();
    }
    return this.compare(phones);
  }

  private async prepare(start: number): Promise<[ReplayPhone, ReplayPhone]> {
    const { club, matchId, playerIds, recorded } = this;
    const teamId = await club.addTeam('First XV');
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

  private async take(step: Step, phone: ReplayPhone): Promise<void> {
    if ('signal' in step) return void (phone.signal = step.signal);
    if ('chore' in step) return step.chore === 'sync' ? phone.engine.sync() : phone.restart();
    if ('clock' in step)
      return void (await phone.engine.record(recordClock(this.matchId, step.clock)));

    const event = step.record;
    const command = this.commandFor(event, phone, step.phone);
    const saved = command && (await phone.engine.record(command));
    if (saved && !saved.saved && step.phone === 0) {
      this.refused.push(`${event.type} at minute ${event.minute}: ${saved.message}`);
    }
    if (event.type === 'try') {
      const taps = phone.engine.rows.where('matchActions', 'matchId', this.matchId);
      const own = taps.filter((tap) => tap.deviceId === phone.deviceId).sort(byStamp);
      this.tryIds[step.phone].set(event, own.at(-1)?.id ?? '');
    }
  }

  /** What the coach would tap. The opponents' subs are not theirs to record. */
  private commandFor(event: RecordedEvent, phone: ReplayPhone, index: 0 | 1): Command | undefined {
    const { matchId } = this;
    const ours = event.side === 'us';
    const inShirt = (shirt: number): string => this.playerIds.get(shirt) ?? '';
    switch (event.type) {
      case 'sub':
        return ours ? recordSub(matchId, inShirt(event.off), inShirt(event.on)) : undefined;
      case 'yellowCard':
      case 'redCard':
        return recordCard(
          matchId,
          event.type,
          event.side,
          ours && event.shirt ? inShirt(event.shirt) : undefined,
        );
      case 'conversion':
        return this.conversionFor(event, phone, index);
      default:
        return recordScore(matchId, event.type, event.side);
    }
  }

  private conversionFor(
    event: RecordedEvent,
    { engine }: ReplayPhone,
    index: 0 | 1,
  ): Command | undefined {
    const button = recordScore(this.matchId, 'conversion', event.side);
    const state = matchStateOf(engine.rows, this.matchId);
    const itsTry = this.play.tryOf.get(event);
    const tryId = itsTry && this.tryIds[index].get(itsTry);
    if (!state || !tryId || openConversion(state, event.side, engine.now())) return button;

    const entry = entriesByTap(state.timeline).get(tryId);
    if (index === 1 || !entry || !awaitsConversion(entry)) return undefined;
    this.fromTimeline += 1;
    return addConversion(this.matchId, tryId);
  }

  private async compare(phones: ReplayPhone[]): Promise<Replayed> {
    const { matchId, refused, fromTimeline } = this;
    const state = await this.club.read((rows) => matchStateOf(rows, matchId));
    if (!state) throw new Error('The match never reached the server.');

    const disagreements = phones.flatMap(({ engine }, index) => {
      const { pending, notices } = engine.status;
      const same = isDeepStrictEqual(matchStateOf(engine.rows, matchId), state);
      return [
        ...(same ? [] : ['shows a different match from the server']),
        ...(pending > 0 ? [`still has ${pending} taps queued`] : []),
        ...notices.map(({ message }) => `had a tap refused by the server: ${message}`),
      ].map((what) => `phone ${index + 1} ${what}`);
    });
    const lineup = state.lineup
      .flatMap((id) => shirtOf(state.sheet, id) ?? [])
      .sort((a, b) => a - b);
    return { result: { ...state.score, lineup }, disagreements, refused, fromTimeline };
  }
}
