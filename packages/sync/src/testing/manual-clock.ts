import type { Clock } from '../ports';

/** Time that moves only when a test says so. */
export class ManualClock implements Clock {
  private timers: { at: number; task: () => void }[] = [];

  constructor(public time: number) {}

  readonly now = (): number => this.time;

  readonly after = (delayMs: number, task: () => void): (() => void) => {
    const timer = { at: this.time + delayMs, task };
    this.timers.push(timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  /** Runs the timers that fall due, in order, letting `settle` finish what each one starts. */
  async advance(ms: number, settle: () => Promise<unknown> = async () => {}): Promise<void> {
    const end = this.time + ms;
    for (;;) {
      const [next] = this.timers.sort((a, b) => a.at - b.at);
      if (!next || next.at > end) break;
      this.timers.shift();
      this.time = Math.max(this.time, next.at);
      next.task();
      await settle();
    }
    this.time = end;
  }
}
