import { randomUUID } from 'node:crypto';
import type { TestClub, TestCoach } from '@gainline/api/testing/test-club';
import type { Command } from '@gainline/shared/protocol/command';
import type { RowReader } from '@gainline/shared/protocol/rows';
import type { SyncRequest } from '@gainline/shared/protocol/sync';
import { Engine } from '../engine';
import type { Transport } from '../ports';
import { MemoryStorage } from './memory-storage';

type Answer = Awaited<ReturnType<Transport>>;

/** Stands between a phone and the server. `deliver` hands the request over. */
export type Network = (deliver: () => Promise<Answer>, request: SyncRequest) => Promise<Answer>;

export const goodSignal: Network = (deliver) => deliver();
export const noSignal: Network = () => Promise.reject(new Error('No signal'));
export const losingReplies: Network = (deliver, request) =>
  deliver().then(() => noSignal(deliver, request));

/** The real engine, talking to the real server in process through a network that tests control. */
export class TestPhone {
  engine!: Engine;
  network = goodSignal;
  /** How far this phone's clock is ahead. */
  skewMs = 0;
  deviceId: string = randomUUID();
  /** Every request sent, and every reply that the server gave. */
  readonly requests: SyncRequest[] = [];
  readonly replies: unknown[] = [];

  constructor(
    readonly club: TestClub,
    public coach: TestCoach,
    readonly storage = new MemoryStorage(),
  ) {}

  /** A phone that has signed in and synced once. */
  static async of(club: TestClub, coach: TestCoach): Promise<TestPhone> {
    const phone = new TestPhone(club, coach);
    await phone.restart();
    await phone.sync();
    return phone;
  }

  get rows(): RowReader {
    return this.engine.rows;
  }

  /** Keeps nothing but what is in storage. */
  async restart(): Promise<void> {
    void this.engine?.stop();
    const { club, storage, deviceId } = this;
    this.engine = await Engine.open({
      server: 'test',
      userId: this.coach.userId,
      deviceId,
      storage,
      newId: randomUUID,
      clock: { now: () => club.clock.now() + this.skewMs, after: club.clock.after },
      transport: (request) => {
        this.requests.push(request);
        return this.network(() => this.deliver(request), request);
      },
    });
  }

  /** Records a command and throws if it is not saved. Nothing is sent until `sync` or a timer. */
  async tap(command: Command): Promise<void> {
    const recorded = await this.engine.record(command);
    if (!recorded.saved) throw new Error(recorded.message);
  }

  sync(): Promise<void> {
    return this.engine.sync();
  }

  /** Resolves once the phone has finished what a timer started. */
  idle(): Promise<void> {
    return this.engine.nudge(0);
  }

  private async deliver(request: SyncRequest): Promise<Answer> {
    const answer = await this.club.call('POST', '/api/sync', this.coach.token, request);
    this.replies.push(answer.body);
    return answer;
  }
}
