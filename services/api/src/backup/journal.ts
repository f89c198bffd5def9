import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { groupBy } from '@gainline/shared/collections/group-by';
import { userSchema } from '@gainline/shared/people/user';
import { revisionSchema } from '@gainline/shared/protocol/revision';
import type { TableName } from '@gainline/shared/protocol/rows';
import { tableNames } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { Reaction } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { Settings } from '../settings';
import { syncToDisk } from './sync-to-disk';

const id = z.string();

const editSchema = z.object({
  kind: z.literal('edited'),
  table: z.enum(tableNames),
  id,
  part: z.string(),
  value: z.unknown(),
  revision: revisionSchema.optional(),
});
export type LastingEdit = z.infer<typeof editSchema>;

const edit = (table: TableName, id: string, part: string, value: string): LastingEdit => {
  return { kind: 'edited', table, id, part, value };
};

const factSchema = z.union([
  editSchema,
  z.object({ kind: z.literal('signingKey'), key: z.string() }),
  z.object({
    kind: z.literal('playerErased'),
    playerId: id,
    rows: z.array(z.object({ table: z.enum(tableNames), id })),
  }),
  z.object({ kind: z.literal('accountRemoved'), userId: id }),
  z.object({ kind: z.literal('staffChanged'), teamId: id, userId: id, joined: z.boolean() }),
  z.object({ kind: z.literal('roleChanged'), userId: id, role: userSchema.shape.role }),
  z.object({ kind: z.literal('passwordEnded'), userId: id, passwordId: id }),
  z.object({ kind: z.literal('emailChanged'), userId: id, emailId: id }),
  // Up to version 0.2.0, these two edits had kinds of their own.
  z
    .object({ kind: z.literal('linkReplaced'), matchId: id, replacedBy: id })
    .transform(({ matchId, replacedBy }) => edit('matches', matchId, 'liveSlug', replacedBy)),
  z
    .object({ kind: z.literal('playerMoved'), playerId: id, teamId: id })
    .transform(({ playerId, teamId }) => edit('players', playerId, 'teamId', teamId)),
]);

/** Something that no backup may undo. Facts name people by id only, so they outlive an erasure. */
export type Fact = z.infer<typeof factSchema>;

/** Version 0.1.0's lines have no time. */
const lineSchema = z.object({
  programId: id,
  at: z.number().default(0),
  facts: z.array(factSchema),
});

/** Text that is kept outside the database, and only ever grows. */
export interface Journal {
  append(text: string): Promise<void>;
  read(): Promise<string>;
}

export function journalFileIn({ dataFolder }: Settings): Journal {
  const path = join(dataFolder, 'journal.jsonl');
  return {
    async append(text) {
      const isNew = !existsSync(path);
      const file = await open(path, 'a', 0o600);
      try {
        await file.appendFile(text);
        await file.datasync();
      } finally {
        await file.close();
      }
      if (isNew) await syncToDisk(dataFolder);
    },
    read: async () => (existsSync(path) ? readFile(path, 'utf8') : ''),
  };
}

const noted = new WeakMap<Transaction, Fact[]>();

export function noteInJournal(tx: Transaction, fact: Fact): void {
  const facts = noted.get(tx) ?? [];
  facts.push(fact);
  noted.set(tx, facts);
}

/** Runs just before the commit, so that the database never holds a fact that the journal lacks. */
export const saveJournal: Reaction = async (tx, _, { journal }) => {
  if (!tx.ledger.signingKey) {
    // Journalled, since a backup from before the key must still know the rows that it signed.
    tx.ledger.signingKey = tx.newId() + tx.newId();
    noteInJournal(tx, { kind: 'signingKey', key: tx.ledger.signingKey });
  }
  const facts = noted.get(tx);
  if (!facts) return;
  // Lines are read in order of time, and a clock can step back or lag another server's.
  const at = (tx.ledger.journalledAt = Math.max(tx.now, tx.ledger.journalledAt + 1));
  // The line break comes first, which keeps this line apart from one that a crash cut short.
  await journal.append(`\n${JSON.stringify({ programId: tx.programId, at, facts })}`);
};

/** A line that a crash cut short was never committed, and is passed over. */
function parseLine(line: string): z.infer<typeof lineSchema>[] {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return [];
  }
  return [lineSchema.parse(json)];
}

interface ProgramJournal {
  facts: Fact[];
  endsAt: number;
}

/** Gives each program's part, in order of time, since the file may be several servers' joined. */
export async function readJournal(
  journal: Journal,
): Promise<(programId: string) => ProgramJournal> {
  const lines = (await journal.read()).split('\n').flatMap(parseLine);
  const byProgram = groupBy(
    lines.sort((a, b) => a.at - b.at),
    ({ programId }) => programId,
  );
  return (programId) => {
    const own = byProgram.get(programId) ?? [];
    return { facts: own.flatMap(({ facts }) => facts), endsAt: own.at(-1)?.at ?? 0 };
  };
}
