import { statusAt } from '@gainline/shared/evaluation/window';
import { prepared } from '../db/prepared';
import { write } from '../ledger/ledger';
import type { Services } from '../services';

const selectDue = prepared((db, { programId, now }: { programId: string; now: number }) =>
  db
    .selectFrom('windows')
    .select('id')
    .where('programId', '=', programId)
    .where('status', '=', 'open')
    .where('closesAt', '<=', now),
);

export async function closeDueWindows(services: Services, programId: string): Promise<void> {
  const due = await selectDue(services.db, { programId, now: services.now() });
  if (due.length === 0) return;

  await write(services, programId, async (tx) => {
    const windows = await tx.read((rows) => due.flatMap(({ id }) => rows.get('windows', id) ?? []));
    for (const window of windows) {
      const status = statusAt(window, tx.now);
      if (status !== window.status) tx.put({ table: 'windows', row: { ...window, status } });
    }
  });
}
