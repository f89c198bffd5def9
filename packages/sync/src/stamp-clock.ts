import { z } from 'zod';
import type { Clock } from './ports';

export const clockReadingSchema = z.object({ offset: z.number(), latestStamp: z.number() });
type ClockReading = z.infer<typeof clockReadingSchema>;

/** The server's time as this device knows it, and stamps that only ever rise. */
export class StampClock {
  private lastGiven = 0;

  constructor(
    private readonly device: Clock,
    public reading: ClockReading = { offset: 0, latestStamp: 0 },
  ) {}

  now(): number {
    return Math.round(this.device.now() + this.reading.offset);
  }

  /** The stamp that a tap would get now. */
  peek(): number {
    return Math.max(this.now(), this.reading.latestStamp + 1, this.lastGiven + 1);
  }

  next(): number {
    return (this.lastGiven = this.peek());
  }

  /** Stamps resume after `stamp`, which frees them from a clock that once ran ahead. */
  resumeAfter(stamp: number): void {
    this.lastGiven = stamp;
  }

  /** The server read its clock between `sentAt` and now, which bounds how far ours is out. */
  hear({ time, latestStamp }: { time: number; latestStamp: number }, sentAt: number): void {
    const [least, most] = [time - this.device.now(), time - sentAt];
    this.reading = { offset: Math.max(least, Math.min(most, this.reading.offset)), latestStamp };
  }
}
