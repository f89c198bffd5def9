import type { TableName } from '@gainline/shared/protocol/rows';
import type { Coach } from '../accounts/sign-ins';
import { prepared } from '../db/prepared';
import type { Db, Schema } from '../db/schema';

/** One row a program. Every write locks it, so `counter` rises in the order of commits. */
export interface LedgerState {
  programId: string;
  epoch: string;
  restoredAt: number | null;
  counter: number;
  latestStamp: number;
  /** The time on the program's last line in the journal, whichever server wrote it. */
  journalledAt: number;
  /** The counter at each table's last change, which lets a pull skip most tables. */
  tableSeqs: Partial<Record<TableName, number>>;
  /** The counter when a row last left a coach's view. */
  removalSeq: number;
  /** The last commit that raised the counter. */
  commitId: string | null;
  /** Signs the rows that devices receive. Null until the program's first write. */
  signingKey: string | null;
}

export interface CoachLedger extends LedgerState {
  /** The counter at which what this coach may see last changed. An older cursor starts afresh. */
  viewResetAt: number | null;
}

type OfProgram = Pick<Coach, 'programId'>;

function decode<Stored extends Schema['ledgers']>([record]: Stored[]): Omit<Stored, 'tableSeqs'> &
  LedgerState {
  if (!record) throw new Error('This program has no ledger.');
  return { ...record, tableSeqs: JSON.parse(record.tableSeqs) };
}

export async function createLedger(db: Db, programId: string, epoch: string): Promise<void> {
  await db
    .insertInto('ledgers')
    .values({
      programId,
      epoch,
      counter: 0,
      latestStamp: 0,
      journalledAt: 0,
      removalSeq: 0,
      tableSeqs: '{}',
    })
    .execute();
}

const select = prepared((db, { programId }: OfProgram) =>
  db.selectFrom('ledgers').selectAll().where('programId', '=', programId),
);

export async function readLedger(db: Db, programId: string): Promise<LedgerState> {
  return decode(await select(db, { programId }));
}

const selectForCoach = prepared((db, { programId, userId }: Coach) =>
  db
    .selectFrom('ledgers')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('viewResets')
        .select('viewResets.counter')
        .where('viewResets.programId', '=', programId)
        .where('userId', '=', userId)
        .as('viewResetAt'),
    )
    .where('programId', '=', programId),
);

export async function readLedgerFor(db: Db, { programId, userId }: Coach): Promise<CoachLedger> {
  return decode(await selectForCoach(db, { programId, userId }));
}

/** An update that changes nothing takes the write lock on both databases. */
const lock = prepared((db, { programId }: OfProgram) =>
  db
    .updateTable('ledgers')
    .set((row) => ({ counter: row.ref('counter') }))
    .where('programId', '=', programId)
    .returningAll(),
);

export async function lockLedger(tx: Db, programId: string): Promise<LedgerState> {
  return decode(await lock(tx, { programId }));
}

const update = prepared((db, { programId, ...state }: Schema['ledgers']) =>
  db.updateTable('ledgers').set(state).where('programId', '=', programId),
);

const insertCommit = prepared((db, commit: Schema['commits']) =>
  db.insertInto('commits').values(commit),
);

export async function saveLedger(tx: Db, ledger: LedgerState, newCommitId?: string): Promise<void> {
  const { programId, commitId, tableSeqs } = ledger;
  if (newCommitId) await insertCommit(tx, { programId, id: newCommitId });
  await update(tx, {
    ...ledger,
    commitId: newCommitId ?? commitId,
    tableSeqs: JSON.stringify(tableSeqs),
  });
}

export async function allProgramIds(db: Db): Promise<string[]> {
  const ledgers = await db.selectFrom('ledgers').select('programId').execute();
  return ledgers.map(({ programId }) => programId);
}
