import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PlayerDetails } from '@gainline/shared/people/player';
import { defaultMatchFormat } from '@gainline/shared/people/team';
import { writing, type Command } from '@gainline/shared/protocol/command';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { ManualClock } from '@gainline/sync/testing/manual-clock';
import { addAccount } from '../accounts/add-account';
import { foundProgram } from '../accounts/found-program';
import { startSignIn, type Coach } from '../accounts/sign-ins';
import type { App } from '../http/routes';
import { createServer } from '../http/server';
import { write } from '../ledger/ledger';
import { Workspace } from '../ledger/workspace';
import { servicesOn, type Services } from '../services';
import { readSettings } from '../settings';
import { runCommand } from '../sync/run-command';
import { openTestDatabase, type TestDatabase } from './test-database';

export interface TestCoach extends Coach {
  name: string;
  email: string;
  token: string;
}

const A_SATURDAY_MORNING = Date.UTC(2027, 0, 9, 10);

interface ClubOptions {
  /** Further settings, as in the environment. */
  environment?: NodeJS.ProcessEnv;
  webFolder?: string;
  startAt?: number;
}

/** The real server on a throwaway database, with one program, one team and its admin. */
export class TestClub {
  /** What the server reported as its own faults. */
  readonly faults: unknown[] = [];
  readonly services: Services;
  app!: App;
  admin!: TestCoach;
  teamId!: string;

  private constructor(
    readonly database: TestDatabase,
    readonly clock: ManualClock,
    environment: NodeJS.ProcessEnv,
  ) {
    this.services = {
      ...servicesOn(database, readSettings(environment)),
      now: clock.now,
      reportFault: (error) => this.faults.push(error),
    };
  }

  /** Call `close` when done. */
  static async open(options?: ClubOptions): Promise<TestClub> {
    const club = await TestClub.on(await openTestDatabase(), options);
    return Object.assign(club, await club.addProgram('Harbour RFC', 'Alex Reid'));
  }

  /** A server on a database as it stands. The caller sets `admin` and `teamId`. */
  static async on(
    database: TestDatabase,
    { environment, webFolder, startAt }: ClubOptions = {},
  ): Promise<TestClub> {
    const GAINLINE_DATA = await mkdtemp(join(tmpdir(), 'gainline-test-'));
    const clock = new ManualClock(startAt ?? A_SATURDAY_MORNING);
    const club = new TestClub(database, clock, { GAINLINE_DATA, ...environment });
    club.app = await createServer(club.services, webFolder);
    return club;
  }

  get programId(): string {
    return this.admin.programId;
  }

  async addProgram(
    programName: string,
    name: string,
  ): Promise<{ admin: TestCoach; teamId: string }> {
    const email = emailOf(name);
    const founding = {
      programName,
      timeZone: 'Europe/London',
      teamName: 'U18',
      passwordHash: null,
    };
    const { teamId, ...coach } = await foundProgram(this.services, { ...founding, name, email });
    return { admin: await this.signIn({ ...coach, name, email }), teamId };
  }

  async addTeam(name: string, coaches: Coach[] = []): Promise<string> {
    const id = randomUUID();
    const row = {
      id,
      name,
      coachIds: coaches.map(({ userId }) => userId),
      format: defaultMatchFormat,
    };
    await write(this.services, this.programId, async (tx) => tx.put({ table: 'teams', row }));
    return id;
  }

  async addCoach(name: string, teamIds = [this.teamId]): Promise<TestCoach> {
    const [id, email, { programId }] = [randomUUID(), emailOf(name), this];
    await write(this.services, programId, (tx) =>
      addAccount(tx, { id, name, email, role: 'coach', passwordHash: null, teamIds }),
    );
    return this.signIn({ userId: id, programId, name, email });
  }

  async addPlayer(
    name: string,
    details: Partial<PlayerDetails> & { teamId?: string } = {},
    coach = this.admin,
  ): Promise<string> {
    const id = randomUUID();
    const usual = { teamId: this.teamId, dob: '2010-03-04', email: null, position: null };
    await this.run(
      coach,
      writing({ table: 'players', op: 'insert', payload: { ...usual, ...details, id, name } }),
    );
    return id;
  }

  /** Gives the coach a new token, with no password asked. */
  async signIn(coach: Omit<TestCoach, 'token'>): Promise<TestCoach> {
    const { programId, userId: subjectId } = coach;
    return {
      ...coach,
      token: await startSignIn(this.services, { programId, subjectId, kind: 'coach' }),
    };
  }

  /** Carries out a command on the server, as if the coach had tapped it online just now. */
  async run({ userId, programId }: Coach, command: Command): Promise<void> {
    await write(this.services, programId, (tx) => {
      const stamp = Math.max(tx.now, tx.ledger.latestStamp + 1);
      return runCommand(tx, { userId, stamp, newId: randomUUID }, command);
    });
  }

  /** Reads the program's rows as the database holds them. */
  read<Result>(query: (rows: RowReader) => Result): Promise<Result> {
    return new Workspace(this.services.db, this.programId).read(query);
  }

  async call(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    token?: string,
    body?: object,
  ): Promise<{ status: number; body: unknown }> {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await this.app.inject({ method, url, headers, ...(body && { payload: body }) });
    const isJson = String(reply.headers['content-type']).includes('json');
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body };
  }

  /** Opens a loopback port, and returns the server's address. */
  async listen(): Promise<string> {
    await this.settle();
    return (this.services.settings.publicUrl = await this.app.listen({
      port: 0,
      host: '127.0.0.1',
    }));
  }

  /** On PostgreSQL, a commit's broadcasts are still on their way when the write resolves. */
  private async settle(): Promise<void> {
    const { pool } = this.database;
    if (!pool) return;
    do await sleep(10);
    while (pool.waitingCount > 0 || pool.idleCount < pool.totalCount);
  }

  async close(): Promise<void> {
    const closed = this.app.close();
    this.app.server.closeAllConnections();
    await closed;
    await this.database.drop();
    await rm(this.services.settings.dataFolder, { recursive: true, force: true });
  }
}

function emailOf(name: string): string {
  return `${name.toLowerCase().replaceAll(/[^a-z0-9]+/g, '.')}@example.org`;
}
