import { ManualClock } from '@gainline/sync/testing/manual-clock';
import { KICK_OFF } from './club';
import { Dice } from './dice';

/** What every part of one run shares: time, chance, the trace and the counts. */
export class World {
  readonly clock = new ManualClock(KICK_OFF);
  readonly dice: Dice;
  readonly trace: string[] = [];
  readonly violations: string[] = [];
  faults = 0;
  /** False once the faults have stopped. */
  stormy = false;
  /** Requests that the server is working on. */
  inHand = 0;

  constructor(seed: number) {
    this.dice = new Dice(seed);
  }

  log(line: string): void {
    this.trace.push(`${((this.clock.time - KICK_OFF) / 1000).toFixed(3).padStart(9)}  ${line}`);
  }

  fault(line: string): void {
    this.faults++;
    this.log(`FAULT ${line}`);
  }

  /** Rolls for a fault, and records it if it strikes. */
  strikes(probability: number, line: string): boolean {
    const struck = this.stormy && this.dice.chance(probability);
    if (struck) this.fault(line);
    return struck;
  }

  violate(check: string, detail: string): void {
    this.violations.push(`${check}: ${detail}`);
    this.log(`VIOLATION ${check}: ${detail}`);
  }

  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => this.clock.after(ms, resolve));
  }

  async pass(ms: number): Promise<void> {
    await this.settle();
    await this.clock.advance(ms, () => this.settle());
  }

  /** Nothing in a run waits on real I/O, and only the server takes more than a turn of the loop. */
  private async settle(): Promise<void> {
    do await new Promise(setImmediate);
    while (this.inHand > 0);
  }
}
