import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Database } from '../db/open-database';
import { decodeRow } from '../db/row-codec';
import { write } from '../ledger/ledger';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { startFor } from './search-start';
import { holding, visibleRows, type Viewer } from './visibility';

/** Once a window closes, its scores go to the lead and to the raters who submitted. */
function mayRead(window: EvaluationWindow, { userId, blindWindowIds }: Viewer): boolean {
  return (
    window.status !== 'open' &&
    window.status !== 'cancelled' &&
    (window.leadCoachId === userId ||
      window.submittedBy.includes(userId) ||
      window.revealedTo.includes(userId)) &&
    !blindWindowIds.includes(window.id)
  );
}

/** The windows that changed after `since` and whose scores the viewer is now owed. */
export async function windowsToReveal(
  database: Database,
  viewer: Viewer,
  since: number,
  counter: number,
): Promise<string[]> {
  const start = await startFor(database, viewer, { since, counter });
  const records = await visibleRows(database.db, 'windows', viewer, since, start)
    .where('windows.status', '!=', 'open')
    .where('windows.revealedTo', 'not like', holding(viewer.userId))
    .selectAll('windows')
    .execute();
  return records
    .map((record) => decodeRow('windows', record))
    .flatMap((window) => (mayRead(window, viewer) ? window.id : []));
}

/**
 * Records that the viewer is no longer blind, before any score is sent, and marks the scores as
 * changed, so that a pull brings them even though nobody has touched them.
 */
export async function reveal(
  services: Services,
  viewer: Viewer,
  windowIds: string[],
): Promise<void> {
  const readable = (workspace: Workspace): Promise<EvaluationWindow[]> =>
    workspace.read((rows) =>
      windowIds
        .flatMap((id) => rows.get('windows', id) ?? [])
        .filter((window) => mayRead(window, viewer)),
    );
  if ((await readable(new Workspace(services.db, viewer.programId))).length === 0) return;

  await write(services, viewer.programId, async (tx) => {
    const windows = await readable(tx);
    const scores = await tx.read((rows) =>
      windows.flatMap(({ id }) => rows.where('staffScores', 'windowId', id)),
    );
    for (const window of windows.filter(({ revealedTo }) => !revealedTo.includes(viewer.userId))) {
      const revealedTo = [...window.revealedTo, viewer.userId];
      tx.put({ table: 'windows', row: { ...window, revealedTo } });
    }
    for (const row of scores)
      if (row.coachId !== viewer.userId) tx.put({ table: 'staffScores', row });
  });
}
