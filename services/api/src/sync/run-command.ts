import { entryFor, Refusal, type Command } from '@gainline/shared/protocol/command';
import type { Transaction } from '../ledger/transaction';
import { applyGroup } from './apply-group';

interface Tapper {
  userId: string;
  stamp: number;
  newId(): string;
}

/** Carries out a coach's command on the server, under the rules and permissions of a sync. */
export async function runCommand(tx: Transaction, tapper: Tapper, command: Command): Promise<void> {
  const { userId, stamp, newId } = tapper;
  const groups = await tx.read((rows) => command({ ...tapper, rows, deviceId: userId }));
  for (const writes of groups) {
    const ids = writes.map(() => newId());
    const entries = await tx.read((rows) =>
      writes.map((write, index) => entryFor(write, ids[index] ?? '', { rows, userId, stamp })),
    );
    const [verdict] = await applyGroup(tx, userId, entries);
    if (verdict && verdict.status !== 'applied' && verdict.status !== 'duplicate') {
      throw new Refusal(verdict.message ?? 'It needs a row that is not there.');
    }
  }
}
