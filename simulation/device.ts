import type { TableRow } from '@gainline/shared/protocol/rows';
import { Engine } from '@gainline/sync/engine';
import type { Clock, Storage } from '@gainline/sync/ports';
import { MemoryStorage } from '@gainline/sync/testing/memory-storage';
import { transportFor } from './network';
import type { Server } from './server';
import type { World } from './world';

const never = (): Promise<never> => new Promise(() => {});

/** One spell of the app, from its start until it is killed. */
interface Life {
  over: boolean;
}

/** A phone that runs the real engine on storage that can stall, fill up or die at any call. */
export class Device {
  /** Missing while the app is not running. */
  engine: Engine | undefined;
  token = '';
  hasSignal = true;
  skewMs = 0;
  fullUntil = 0;
  /** The app is killed this many edges of a storage call from now. */
  killIn = Infinity;
  private signingIn = false;
  private life: Life = { over: true };
  private readonly disk = new MemoryStorage();
  private readonly deviceId: string;

  constructor(
    private readonly world: World,
    private readonly server: Server,
    readonly name: string,
    readonly userId: string,
  ) {
    this.deviceId = world.dice.uuid();
  }

  async start(): Promise<void> {
    this.life.over = true;
    const life = (this.life = { over: false });
    const { world, userId, deviceId } = this;
    const send = transportFor(world, this.server, this);
    const engine = await Engine.open({
      server: 'simulated',
      userId,
      deviceId,
      newId: world.dice.uuid,
      storage: this.storageFor(life),
      clock: this.clockFor(life),
      transport: (request, signal) => (life.over ? never() : send(request, signal)),
    });
    this.engine = engine;
    engine.subscribe(() => this.signInWhenAsked(engine));
    void engine.sync();
  }

  /** The server's rows that are in this device's storage. */
  stored(): TableRow[] {
    return [...this.disk.values].flatMap(([key, json]) => {
      const [folder, table] = key.split('/').slice(3);
      return folder === 'cache' ? JSON.parse(json).rows.map((row: object) => ({ table, row })) : [];
    });
  }

  /** The coach signs in again a little after the app asks. */
  private signInWhenAsked({ status }: Engine): void {
    if (status.connection.state !== 'signedOut' || this.signingIn) return;
    this.signingIn = true;
    this.world.clock.after(this.world.dice.between(2000, 15_000), async () => {
      this.world.log(`${this.name} signs in`);
      this.token = await this.server.signIn(this.userId);
      this.signingIn = false;
      void this.engine?.sync();
    });
  }

  private clockFor(life: Life): Clock {
    const { clock } = this.world;
    return {
      now: () => clock.time + this.skewMs,
      after: (delayMs, task) => clock.after(delayMs, () => life.over || task()),
    };
  }

  private storageFor(life: Life): Storage {
    const { world, disk } = this;
    const edge = async (where: string): Promise<void> => {
      if (!life.over && --this.killIn <= 0) this.kill(where);
      if (life.over) await never();
    };
    const call = async <Result>(what: string, run: () => Promise<Result>): Promise<Result> => {
      if (world.stormy && world.dice.chance(0.1)) await world.sleep(world.dice.between(1, 300));
      await edge(`before ${what}`);
      const result = await run();
      await edge(`after ${what}`);
      return result;
    };
    const set = async (key: string, value: string): Promise<void> => {
      if (world.clock.time < this.fullUntil && world.dice.chance(0.7)) throw new Error('Full');
      await disk.set(key, value);
    };
    return {
      keys: () => call('listing keys', () => disk.keys()),
      getMany: (keys) => call('a read', () => disk.getMany(keys)),
      set: (key, value) =>
        call(`storing ${key.split('/').slice(3, 5).join('/')}`, () => set(key, value)),
      removeMany: (keys) => call('a removal', () => disk.removeMany(keys)),
    };
  }

  private kill(where: string): void {
    const { world } = this;
    world.fault(`${this.name} is killed ${where}`);
    this.life.over = true;
    this.engine = undefined;
    this.killIn = Infinity;
    world.clock.after(world.dice.between(500, 5000), () => void this.start());
  }
}
