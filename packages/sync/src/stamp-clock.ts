import type { MatchUnderWay } from '@gainline/shared/match/under-way';
import { syncLimits } from '@gainline/shared/protocol/limits';
import type { SyncReply, SyncRequest } from '@gainline/shared/protocol/sync';
import { z } from 'zod';
import type { Clock } from './ports';

const TOLERANCE_MS = syncLimits.clockToleranceMs;

/** A match that is further ahead than this is a stray, and not one to take the time from. */
const LONGEST_CATCH_UP_MS = 24 * 60 * 60_000;

export const clockReadingSchema = z.object({
  /** From the device's clock to this one. */
  offset: z.number(),
  /** How far this clock is kept ahead of the server's, or behind it, for a match's sake. */
  lead: z.number().default(0),
  /** This clock's time at the last reply. */
  heardAt: z.number().default(0),
  latestStamp: z.number(),
});
type ClockReading = z.infer<typeof clockReadingSchema>;

/**
 * The server's time as this device knows it. It does not run backwards between a device's taps,
 * and it ignores a jump of the server's clock for as long as a match is under way.
 */
export class StampClock {
  reading: ClockReading = { offset: 0, lead: 0, heardAt: 0, latestStamp: 0 };
  /** A reading that would set this clock back. It waits until the earlier taps are sent. */
  private deferred: ClockReading | undefined;
  private lastGiven = 0;
  /** When the device's clock was found set back, which loses the time since its last use. */
  private setBackAt = 0;

  constructor(
    private readonly device: Clock,
    private readonly matchesUnderWay: (now: number) => MatchUnderWay[],
  ) {}

  now(): number {
    const time = Math.round(this.device.now() + this.reading.offset);
    const lastUsed = Math.max(this.lastGiven, this.reading.heardAt);
    if (lastUsed - time <= TOLERANCE_MS) return time;
    this.reading.offset += lastUsed - time;
    return (this.setBackAt = lastUsed);
  }

  /** The stamp that a tap would get now. It follows a colleague's that is only a little ahead. */
  peek(): number {
    const [now, { latestStamp }] = [this.now(), this.reading];
    const seen = latestStamp < now + TOLERANCE_MS ? latestStamp : 0;
    return Math.max(now, seen + 1, this.lastGiven + 1);
  }

  next(): number {
    return (this.lastGiven = this.peek());
  }

  resumeAfter(stamp: number): void {
    this.lastGiven = Math.max(this.lastGiven, stamp);
  }

  /** What the server needs in order to tell whose clock has jumped. */
  report(): Pick<SyncRequest, 'stamp' | 'heardAt' | 'lead'> {
    return { stamp: this.peek(), heardAt: this.reading.heardAt, lead: this.reading.lead };
  }

  /** The server read its clock between `sentAt` and now, which bounds how far ours is out. */
  hear({ time, latestStamp, clockSetBack }: SyncReply, sentAt: number): void {
    const now = this.now();
    const { offset, lead } = this.reading;
    const [least, most] = [time - this.device.now(), time - sentAt];
    const toServer = Math.max(least, Math.min(most, offset - lead));
    const jump = toServer - (offset - lead);

    // A device whose own clock ran ahead gives way, and the server moves its taps back.
    const serverJumped = jump > TOLERANCE_MS || clockSetBack;
    const wanted = serverJumped ? Math.round(offset - toServer) : lead;
    const isTiming = (match: MatchUnderWay): boolean => match.firstActionAt >= this.setBackAt;
    const keepsLead = Math.abs(wanted) > TOLERANCE_MS && this.matchesUnderWay(now).some(isTiming);
    const newLead = keepsLead ? wanted : 0;
    const heardAt = Math.round(this.device.now() + toServer + newLead);
    const reading = { offset: toServer + newLead, lead: newLead, heardAt, latestStamp };

    this.setBackAt = 0;
    this.deferred = heardAt < now - TOLERANCE_MS ? reading : undefined;
    if (!this.deferred) this.reading = reading;
  }

  /** Joins a match that began before the server's clock was set back, so that taps follow on. */
  catchUp(): void {
    const now = this.now();
    const ahead = Math.min(...this.matchesUnderWay(now).map((match) => match.lastActionAt - now));
    if (this.deferred || ahead <= TOLERANCE_MS || ahead > LONGEST_CATCH_UP_MS) return;
    this.reading.offset += ahead;
    this.reading.lead += ahead;
    this.reading.heardAt = this.lastGiven = now + ahead;
  }

  /** To be called while no tap is unsent. Returns whether the reading has changed. */
  settle(): boolean {
    const { deferred } = this;
    this.reading = deferred ?? this.reading;
    this.deferred = undefined;
    this.lastGiven = 0;
    return deferred !== undefined;
  }
}
