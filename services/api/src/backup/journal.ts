import { existsSync } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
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
]);

/** Something that no backup may undo. Facts hold ids only, so they outlive an erasure. */
export type Fact = z.infer<typeof factSchema>;

const lineSchema = z.object({ programId: id, facts: z.array(factSchema) });

const noted = new WeakMap<Transaction, Fact[]>();

const journalFile = ({ dataFolder }: Settings): string => join(dataFolder, 'journal.jsonl');

export function noteInJournal(tx: Transaction, fact: Fact): void {
  noted.set(tx, [...(noted.get(tx) ?? []), fact]);
}

/** Runs just before the commit, so that the database never holds a fact that the journal lacks. */
export async function saveJournal(settings: Settings, tx: Transaction): Promise<void> {
  const facts = noted.get(tx);
  if (!facts) return;
  const isNew = !existsSync(journalFile(settings));
  const file = await open(journalFile(settings), 'a', 0o600);
  try {
    // The line break comes first, which keeps this line apart from one that a crash cut short.
    await file.appendFile(`\n${JSON.stringify({ programId: tx.programId, facts })}`);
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

export async function readJournal(settings: Settings, programId: string): Promise<Fact[]> {
  if (!existsSync(journalFile(settings))) return [];
  const lines = (await readFile(journalFile(settings), 'utf8')).split('\n').flatMap(parseLine);
  return lines.flatMap((line) => (line.programId === programId ? line.facts : []));
}
