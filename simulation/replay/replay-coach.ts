import { canNamePlayer, isKickAfterTry } from '@gainline/shared/match/action';
import { correctClock, insertBreak, setPeriodEnd } from '@gainline/shared/match/clock-commands';
import { awaitsConversion, openConversion } from '@gainline/shared/match/countdowns';
import {
  recordCard,
  recordClock,
  recordMiss,
  recordScore,
  recordSub,
} from '@gainline/shared/match/live-commands';
import type { MatchState } from '@gainline/shared/match/match-state';
import { openQuestions } from '@gainline/shared/match/questions';
import { stateIn } from '@gainline/shared/match/tap';
import { entriesByTap } from '@gainline/shared/match/timeline';
import { addConversion, namePlayer } from '@gainline/shared/match/timeline-commands';
import type { Command } from '@gainline/shared/protocol/command';
import type { RecordedEvent } from './recorded-match';
import type { ReplayPhone } from './replay-phone';
import type { Repair, Step } from './schedule';

/** A coach who is later than this looks at the screen before tapping. */
const REFLEX_MS = 25_000;

/** What one coach does with their phone at each step. */
export class ReplayCoach {
  /** Events that the app would not take, each with its reason. */
  readonly refused: string[] = [];
  /** Conversions added from the timeline, because the button was no longer live. */
  fromTimeline = 0;
  private readonly tapIds = new Map<RecordedEvent, string>();

  constructor(
    private readonly phone: ReplayPhone,
    private readonly matchId: string,
    private readonly playerIds: ReadonlyMap<number, string>,
    private readonly tryOf: ReadonlyMap<RecordedEvent, RecordedEvent>,
  ) {}

  async take(step: Step): Promise<unknown> {
    const { phone, matchId } = this;
    if ('signal' in step) return (phone.signal = step.signal);
    if ('chore' in step) return step.chore === 'sync' ? phone.engine.sync() : phone.restart();
    if ('clock' in step) return phone.engine.record(recordClock(matchId, step.clock));
    if ('repair' in step) return phone.engine.record(this.repairing(step.repair));
    if ('ifAsked' in step) {
      const isAsked = openQuestions(this.state, phone.engine.now()).some(
        ({ kind }) => kind === 'periodEnded',
      );
      return isAsked && phone.engine.record(setPeriodEnd(matchId, step.ifAsked));
    }
    if (step.lateMs > REFLEX_MS && this.showsAlready(step.record, step.lateMs)) return undefined;
    return this.record(step.record, step.phone === 0);
  }

  private get state(): MatchState {
    return stateIn(this.phone.engine, this.matchId);
  }

  private repairing(repair: Repair): Command {
    const { matchId } = this;
    if (repair.kind === 'correct') return correctClock(matchId, repair.atSec);
    if (repair.kind === 'setEnd') return setPeriodEnd(matchId, repair);
    return insertBreak(matchId, repair, repair.breakSeconds);
  }

  /** Whether the colleague's tap of this score has already reached the phone. */
  private showsAlready({ type, side }: RecordedEvent, lateMs: number): boolean {
    const { engine, deviceId } = this.phone;
    const since = engine.now() - lateMs - 1000;
    return this.state.actions.some(
      (tap) =>
        tap.deviceId !== deviceId &&
        tap.type === type &&
        tap.side === side &&
        tap.createdAt >= since,
    );
  }

  private async record(event: RecordedEvent, isThorough: boolean): Promise<void> {
    const { phone, matchId } = this;
    const shirt = 'shirt' in event && canNamePlayer(event) ? event.shirt : undefined;
    const playerId = this.playerIds.get(shirt ?? 0);
    const command = this.commandFor(event, playerId, isThorough);
    const saved = command && (await phone.engine.record(command));
    if (!saved) return;
    if (!saved.saved)
      return void this.refused.push(`${event.type} at minute ${event.minute}: ${saved.message}`);

    const tap = this.state.actions.findLast(({ deviceId }) => deviceId === phone.deviceId);
    if (!tap || !saved.changed) return;
    this.tapIds.set(event, tap.id);
    // As in the app, a score is one tap and its scorer another.
    if (playerId && isThorough) await phone.engine.record(namePlayer(matchId, tap.id, playerId));
  }

  /** The opponents' subs are not theirs to record. */
  private commandFor(
    event: RecordedEvent,
    playerId: string | undefined,
    isThorough: boolean,
  ): Command | undefined {
    const { matchId, playerIds, state } = this;
    const { type, side } = event;
    if (type === 'sub') {
      const [off = '', on = ''] = [playerIds.get(event.off), playerIds.get(event.on)];
      return side === 'us' ? recordSub(matchId, off, on) : undefined;
    }
    if (type === 'yellowCard' || type === 'redCard')
      return recordCard(matchId, type, side, playerId);
    const button =
      type === 'missedKick'
        ? recordMiss(matchId, event.kick, side)
        : recordScore(matchId, type, side);
    const itsTry = this.tryOf.get(event);
    if (!isKickAfterTry(event) || !itsTry) return button;

    const entry = entriesByTap(state.timeline).get(this.tapIds.get(itsTry) ?? '');
    if (!entry || !awaitsConversion(entry)) return undefined;
    if (openConversion(state, side, this.phone.engine.now())?.entry === entry) return button;
    if (!isThorough) return undefined;
    this.fromTimeline += 1;
    return addConversion(matchId, entry.action.id, { missed: type === 'missedKick' });
  }
}
