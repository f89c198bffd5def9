import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { userSchema } from '@gainline/shared/people/user';
import { tableNames } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { Transaction } from '../ledger/transaction';
import type { Settings } from '../settings';
import { syncToDisk } from './sync-to-disk';

const id = z.string();

const factSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('playerErased'),
    playerId: id,
    rows: z.array(z.object({ table: z.enum(tableNames), id })),
  }),
  z.object({ kind: z.literal('accountRemoved'), userId: id }),
  z.object({ kind: z.literal('linkReplaced'), matchId: id, slug: id, replacedBy: id }),
  z.object({ kind: z.literal('staffChanged'), teamId: id, userId: id, joined: z.boolean() }),
  z.object({ kind: z.literal('playerMoved'), playerId: id, teamId: id }),
  z.object({ kind: z.literal('roleChanged'), userId: id, role: userSchema.shape.role }),
  z.object({ kind: z.literal('passwordEnded'), userId: id, passwordId: id }),
]);

/** Something that no backup may undo. Facts hold ids only, so they outlive an erasure. */
export type Fact = z.infer<typeof factSchema>;

/** Version 0.1.0's lines have no time. */
const lineSchema = z.object({
  programId: id,
  at: z.number().default(0),
  facts: z.array(factSchema),
});

const noted = new WeakMap<Transaction, Fact[]>();

const journalFile = ({ dataFolder }: Settings): string => join(dataFolder, 'journal.jsonl');

export function noteInJournal(tx: Transaction, fact: Fact): void {
  const facts = noted.get(tx) ?? [];
  facts.push(fact);
  noted.set(tx, facts);
}

/** Runs just before the commit, so that the database never holds a fact that the journal lacks. */
export async function saveJournal(settings: Settings, tx: Transaction): Promise<void> {
  const facts = noted.get(tx);
  if (!facts) return;
  // Lines are read in order of time, and a clock can step back or lag another server's.
  const at = (tx.ledger.journalledAt = Math.max(tx.now, tx.ledger.journalledAt + 1));
  const isNew = !existsSync(journalFile(settings));
  const file = await open(journalFile(settings), 'a', 0o600);
  try {
    // The line break comes first, which keeps this line apart from one that a crash cut short.
    await file.appendFile(`\n${JSON.stringify({ programId: tx.programId, at, facts })}`);
    await file.datasync();
  } finally {
    await file.close();
  }
  if (isNew) await syncToDisk(settings.dataFolder);
}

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

/** In order of time, since the file may be several servers' journals joined. */
export async function readJournal(
  settings: Settings,
  programId: string,
): Promise<{ facts: Fact[]; endsAt: number }> {
  const file = journalFile(settings);
  const lines = (existsSync(file) ? await readFile(file, 'utf8') : '')
    .split('\n')
    .flatMap(parseLine)
    .filter((line) => line.programId === programId)
    .sort((a, b) => a.at - b.at);
  return { facts: lines.flatMap(({ facts }) => facts), endsAt: lines.at(-1)?.at ?? 0 };
}
