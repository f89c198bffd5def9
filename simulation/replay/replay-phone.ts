import { randomUUID } from 'node:crypto';
import type { TestClub, TestCoach } from '@gainline/api/testing/test-club';
import { Engine } from '@gainline/sync/engine';
import { httpTransport } from '@gainline/sync/http-transport';
import { MemoryStorage } from '@gainline/sync/testing/memory-storage';
import type { Signal } from './schedule';

/** The real engine over real HTTP. The schedule says when it syncs, so its timers never fire. */
export class ReplayPhone {
  engine!: Engine;
  signal: Signal = 'good';
  readonly deviceId = randomUUID();
  private readonly storage = new MemoryStorage();

  private constructor(
    private readonly club: TestClub,
    readonly coach: TestCoach,
  ) {}

  static async of(club: TestClub, coach: TestCoach): Promise<ReplayPhone> {
    const phone = new ReplayPhone(club, coach);
    await phone.restart();
    await phone.engine.sync();
    return phone;
  }

  /** Keeps nothing but what is in storage. */
  async restart(): Promise<void> {
    await this.engine?.stop();
    const { club, coach, deviceId, storage } = this;
    const server = club.services.settings.publicUrl;
    const send = httpTransport({ server, fetch, token: async () => coach.token });
    this.engine = await Engine.open({
      server,
      userId: coach.userId,
      deviceId,
      storage,
      newId: randomUUID,
      clock: { now: club.clock.now, after: () => () => {} },
      transport: async (request, signal) => {
        if (this.signal === 'none') throw new Error('No signal');
        const reply = await send(request, signal);
        if (this.signal === 'losesReplies') throw new Error('The reply was lost');
        return reply;
      },
    });
  }
}
