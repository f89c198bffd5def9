import { endSignInsOf, findCoach, startSignIn } from '@gainline/api/accounts/sign-ins';
import { afterRestore, recoverIfBehindJournal } from '@gainline/api/backup/after-restore';
import { connectSqlite } from '@gainline/api/db/open-database';
import { keepingStatements } from '@gainline/api/db/sqlite-statements';
import { Problem, signedOut } from '@gainline/api/http/problem';
import { write, type Commit } from '@gainline/api/ledger/ledger';
import { Workspace } from '@gainline/api/ledger/workspace';
import { servicesOn, type Services } from '@gainline/api/services';
import { sync } from '@gainline/api/sync/sync';
import type { RowReader, TableRow } from '@gainline/shared/protocol/rows';
import { syncRequestSchema, type Verdict } from '@gainline/shared/protocol/sync';
import { Kysely, SqliteDialect } from 'kysely';
import { administer, everything } from './admin';
import { bytesOf, MemoryJournal, settings, type Club } from './club';
import type { Witness } from './witness';
import type { World } from './world';

export interface Answer {
  status: number;
  text: string;
}

class InjectedFault extends Error {}

/** The real server's sync and sign-in, on SQLite in memory, with a database that can fail. */
export class Server {
  /** How far the server's clock is ahead. */
  skewMs = 0;
  rollbacks = 0;
  private services: Services;
  private readonly journal: MemoryJournal;
  private backup: Buffer;
  private downUntil = 0;
  /** The query that fails, counted from now. A dying server fails all after it too. */
  private failure: { inQueries: number; dying: boolean } | undefined;

  constructor(
    private readonly world: World,
    private readonly club: Club,
    private readonly witness: Witness,
  ) {
    this.journal = new MemoryJournal(club.journal);
    this.backup = club.bytes;
    this.services = this.start(club.bytes);
  }

  get isUp(): boolean {
    return this.world.clock.time >= this.downUntil;
  }

  async answer(token: string, json: string): Promise<Answer> {
    const { world, services } = this;
    if (world.strikes(0.04, 'a query fails')) {
      this.failure = { inQueries: world.dice.between(1, 20), dying: false };
    } else if (world.strikes(0.015, 'the server is killed during a request, and restarts')) {
      this.failure = { inQueries: world.dice.between(1, 20), dying: true };
    }
    const dying = this.failure?.dying;
    world.inHand++;
    try {
      const coach = await findCoach(services, token);
      if (!coach) throw signedOut();
      const request = syncRequestSchema.parse(JSON.parse(json));
      const reply = await sync(services, coach, request);
      this.witness.seeReply(request, reply);
      return { status: 200, text: JSON.stringify(reply) };
    } catch (error) {
      if (error instanceof Problem) {
        const { code, message } = error;
        return { status: 401, text: JSON.stringify({ code, message }) };
      }
      services.reportFault(error);
      return { status: 500, text: '{}' };
    } finally {
      this.failure = undefined;
      if (dying) await this.restartFrom(bytesOf(services));
      world.inHand--;
    }
  }

  signIn(subjectId: string): Promise<string> {
    return startSignIn(this.services, { programId: this.club.programId, subjectId, kind: 'coach' });
  }

  expireTokens(subjectId: string): Promise<void> {
    const { programId } = this.club;
    return endSignInsOf(this.services.db, { programId, subjectId, kind: 'coach' });
  }

  takeBackup(): void {
    this.backup = bytesOf(this.services);
  }

  /** With `announced` the operator restores it. Otherwise the server just starts on a snapshot. */
  async goBackToBackup(announced: boolean, held: TableRow[]): Promise<void> {
    this.rollbacks++;
    await this.restartFrom(this.backup);
    this.witness.startFrom(await this.rows());
    this.witness.seeRollback(await this.receipts(), held);
    await (announced ? afterRestore : recoverIfBehindJournal)(this.services);
  }

  async administer(): Promise<void> {
    const { services, world, club } = this;
    const what = await write(services, club.programId, (tx) => administer(tx, world, club));
    world.log(`on the server, ${what}`);
  }

  rows(): Promise<RowReader> {
    return new Workspace(this.services.db, this.club.programId).read(everything);
  }

  async erased(): Promise<Set<string>> {
    const absent = this.services.db.selectFrom('absentRows').select('id');
    return new Set((await absent.where('code', '=', 'erased').execute()).map(({ id }) => id));
  }

  async receipts(): Promise<Map<string, Verdict['status']>> {
    const receipts = await this.services.db.selectFrom('receipts').selectAll().execute();
    return new Map(receipts.map(({ entryId, status }) => [entryId, status]));
  }

  close(): Promise<void> {
    return this.services.db.destroy();
  }

  private async restartFrom(bytes: Buffer): Promise<void> {
    await this.close();
    this.services = this.start(bytes);
    this.downUntil = this.world.clock.time + this.world.dice.between(500, 8000);
  }

  private start(bytes: Buffer): Services {
    const { world, witness } = this;
    const { sqlite } = connectSqlite(bytes);
    const { prepare, close } = keepingStatements(sqlite);
    const prepareOrFail: typeof prepare = (sql) => {
      if (sql !== 'rollback') this.failIfDue();
      return prepare(sql);
    };
    const dialect = new SqliteDialect({ database: { close, prepare: prepareOrFail } });
    return {
      ...servicesOn({ db: new Kysely({ dialect }), sqlite }, settings),
      journal: this.journal,
      now: () => world.clock.time + this.skewMs,
      newId: world.dice.uuid,
      commitListeners: new Set([(commit: Commit) => witness.seeCommit(commit)]),
      reportFault: (error) => {
        if (typeof error === 'string') world.log(error);
        else if (!(error instanceof InjectedFault))
          world.violate('server fault', String((error as Error).stack));
      },
    };
  }

  private failIfDue(): void {
    if (!this.failure) return;
    const left = --this.failure.inQueries;
    if (left === 0 || (left < 0 && this.failure.dying)) throw new InjectedFault();
  }
}
