import type { Clock } from './ports';

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 300_000;

/** The socket usually says when to pull. This covers for one that is down. */
const IDLE_PULL_MS = 60_000;

export type RoundResult = 'done' | 'retry' | 'pause';

/** Runs one round at a time: when asked, and then on a timer that backs off while they fail. */
export class Scheduler {
  private running: Promise<void> | undefined;
  private askedAgain = false;
  private failures = 0;
  private cancelTimer: (() => void) | undefined;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly round: () => Promise<RoundResult>,
  ) {}

  /** Resolves once a round that began after this call has ended. */
  runNow(): Promise<void> {
    this.askedAgain = true;
    if (!this.running && !this.stopped) this.running = this.run();
    return this.running ?? Promise.resolve();
  }

  runAfter(delayMs: number): void {
    this.cancelTimer?.();
    if (!this.stopped) this.cancelTimer = this.clock.after(delayMs, () => void this.runNow());
  }

  /** Resolves once the round in hand, if there is one, has ended. */
  async idle(): Promise<void> {
    await this.running;
  }

  stop(): Promise<void> {
    this.stopped = true;
    this.cancelTimer?.();
    return this.idle();
  }

  private async run(): Promise<void> {
    let result: RoundResult;
    do {
      this.cancelTimer?.();
      this.cancelTimer = undefined;
      this.askedAgain = false;
      result = await this.round();
      this.failures = result === 'retry' ? this.failures + 1 : 0;
    } while (this.askedAgain && !this.stopped);
    this.running = undefined;

    if (result === 'pause' || this.cancelTimer) return;
    const retryMs = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), SLOWEST_RETRY_MS);
    this.runAfter(result === 'done' ? IDLE_PULL_MS : retryMs);
  }
}
