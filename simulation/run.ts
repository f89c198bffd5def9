import type { TableName } from '@gainline/shared/protocol/rows';
import { checks } from './checks';
import type { Club } from './club';
import { Device } from './device';
import { enteredBy } from './entered';
import { Server } from './server';
import { anyTap } from './taps';
import { Witness, type Deed } from './witness';
import { World } from './world';

export const FEWEST_TAPS = 50;
export const FEWEST_FAULTS = 10;
const MINUTE = 60_000;
const SKEWS = [
  -60 * MINUTE,
  -MINUTE / 2,
  0,
  MINUTE / 3,
  20 * MINUTE,
  365 * 24 * 60 * MINUTE,
] as const;

export interface RunResult {
  seed: number;
  taps: number;
  faults: number;
  refusals: number;
  tables: TableName[];
  violations: string[];
  trace: string[];
}

/** One seed's story: a storm of taps and faults, then calm, then the checks. */
class Run {
  readonly world: World;
  readonly witness: Witness;
  readonly server: Server;
  readonly devices: [Device, ...Device[]];
  taps = 0;
  private tries = 0;
  /**
   * A run restores backups or fills storage, never both: a full disk evicts the cache, and after
   * a restore the promise covers only what phones still hold.
   */
  private readonly restores: boolean;

  constructor(
    seed: number,
    private readonly club: Club,
  ) {
    this.world = new World(seed);
    this.witness = new Witness(this.world);
    this.server = new Server(this.world, club, this.witness);
    this.restores = this.world.dice.chance(0.4);
    const [ana, ben, cat] = club.coachIds;
    const device = (name: string, userId: string): Device =>
      new Device(this.world, this.server, name, userId);
    this.devices = [
      device('Ana', ana),
      device('Ana-tablet', ana),
      device('Ben', ben),
      device('Cat', cat),
    ];
  }

  async storm(): Promise<void> {
    const { world, devices } = this;
    const { dice } = world;
    this.witness.startFrom(await this.server.rows());
    for (const device of devices) {
      device.token = await this.server.signIn(device.userId);
      await device.start();
    }
    await world.pass(1000);
    world.stormy = true;
    while (this.taps < FEWEST_TAPS || world.faults < FEWEST_FAULTS) {
      const device = dice.pick(devices);
      for (let burst = dice.between(1, 7); burst > 0; burst--) void this.tap(device);
      await world.pass(dice.between(0, 1500));
      if (dice.chance(0.6)) await this.misfortune(dice.pick(devices));
      if (dice.chance(0.25)) await this.server.administer();
      if (dice.chance(0.2)) void dice.pick(devices).engine?.sync();
      await world.pass(dice.between(0, 6000));
    }
    if (dice.chance(0.05)) await this.longOutage();
  }

  /** Nobody taps. Only the engine's own timers move anything. */
  async calm(): Promise<void> {
    const { world, devices } = this;
    world.stormy = false;
    this.server.skewMs = 0;
    world.log('the faults stop');
    for (const device of devices) {
      Object.assign(device, { hasSignal: true, fullUntil: 0, killIn: Infinity });
    }
    const calmFrom = world.clock.time;
    const isAtRest = ({ engine }: Device): boolean => {
      const syncedAt = engine?.status.syncedAt ?? 0;
      const isUpToDate = syncedAt > Math.max(calmFrom, this.witness.lastChangeAt);
      return engine?.status.pending === 0 && isUpToDate && syncedAt <= world.clock.time;
    };
    do await world.pass(5000);
    while (!devices.every(isAtRest) && world.clock.time < calmFrom + 30 * MINUTE);

    // What is checked is what each device has stored, not what it remembers.
    for (const device of devices) {
      device.hasSignal = false;
      await device.start();
    }
    await world.pass(0);
  }

  async check(): Promise<void> {
    const { world, witness, server, devices } = this;
    const [rows, receipts, erased] = [
      await server.rows(),
      await server.receipts(),
      await server.erased(),
    ];
    const ending = { witness, devices, rows, receipts, erased };
    for (const [name, check] of Object.entries(checks)) {
      for (const detail of check(ending)) world.violate(name, detail);
    }
  }

  private async tap(device: Device): Promise<void> {
    const { world, witness } = this;
    const { engine } = device;
    const label = `tap ${++this.tries}`;
    let deeds: Deed[] = [];
    const recorded = await engine?.record((context) => {
      const groups = anyTap(world.dice, this.club, label)(context);
      const { stamp } = context;
      const aheadMs = stamp - world.clock.time;
      const known = { label, device, stamp, aheadMs, rollbacksBefore: this.server.rollbacks };
      deeds = groups
        .flat()
        .map((write) => ({ ...write, ...known, entered: enteredBy(write, context) }));
      witness.deeds.push(...deeds);
      return groups;
    });
    if (!recorded?.saved) witness.withdraw(deeds);
    if (!engine || !recorded?.saved || !recorded.changed) return;

    this.taps++;
    for (const deed of deeds) {
      const isIt = ({ op, stamp, table }: { op: string; stamp: number; table: string }): boolean =>
        op === deed.op && stamp === deed.stamp && table === deed.table;
      const group = engine.waiting().findLast(({ entries }) => entries.some(isIt));
      deed.entryId = group?.entries.find(isIt)?.id ?? 'never queued';
      const what = `${deed.op} ${deed.table} ${JSON.stringify(deed.payload)}`;
      world.log(`${device.name} confirms ${label} as ${deed.entryId.slice(-4)}: ${what}`);
    }
  }

  private async misfortune(device: Device): Promise<void> {
    const { world, server } = this;
    const { dice } = world;
    const roll = dice.between(1, 100);
    if (roll <= 35) {
      device.killIn = dice.between(1, 16);
    } else if (roll <= 62) {
      world.fault(`${device.name} loses signal`);
      device.hasSignal = false;
      world.clock.after(dice.between(10_000, 70_000), () => (device.hasSignal = true));
    } else if (roll <= 74) {
      device.skewMs = dice.pick(SKEWS);
      world.fault(`${device.name}'s clock is now ${device.skewMs} ms out`);
    } else if (roll <= 80) {
      world.fault(`${device.name}'s coach is signed out`);
      await server.expireTokens(device.userId);
    } else if (roll <= 84) {
      server.skewMs = server.skewMs > 0 ? 0 : 60 * MINUTE;
      world.fault(`the server's clock is now ${server.skewMs} ms ahead`);
    } else if (!this.restores) {
      world.fault(`${device.name}'s storage fills up`);
      device.fullUntil = world.clock.time + dice.between(2000, 20_000);
    } else if (roll <= 91) {
      world.log('a backup is taken');
      server.takeBackup();
    } else {
      const announced = dice.chance(0.5);
      world.fault(announced ? 'a backup is restored' : 'the server starts on a snapshot');
      await server.goBackToBackup(
        announced,
        this.devices.flatMap((each) => each.stored()),
      );
    }
  }

  /** Long enough for waiting work to be marked as failed. */
  private async longOutage(): Promise<void> {
    this.world.fault('nobody has signal for 45 minutes');
    for (let minute = 0; minute < 45; minute++) {
      for (const device of this.devices) device.hasSignal = false;
      await this.world.pass(MINUTE);
    }
  }
}

export async function runSeed(seed: number, club: Club): Promise<RunResult> {
  const run = new Run(seed, club);
  await run.storm();
  await run.calm();
  await run.check();
  await run.server.close();
  const notices = run.devices.flatMap(({ engine }) => engine?.status.notices ?? []);
  const refusals = notices.filter(({ status }) => status === 'refused').length;
  const { faults, violations, trace } = run.world;
  return {
    seed,
    taps: run.taps,
    faults,
    refusals,
    tables: [...run.witness.writtenTables],
    violations,
    trace,
  };
}
