import { overlapping } from '@gainline/shared/evaluation/duplicates';
import { isDueScores } from '@gainline/shared/evaluation/may-score';
import { idsOf } from '@gainline/shared/evaluation/round';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Viewer } from '@gainline/shared/protocol/table';
import type { Coach } from '../accounts/sign-ins';
import type { Database } from '../db/open-database';
import { write, type Reaction } from '../ledger/ledger';
import { Workspace } from '../ledger/workspace';
import type { Services } from '../services';
import { startFor } from '../sync/search-start';
import type { PullPolicy } from '../sync/sync';
import { holding, visibleRows } from '../sync/visibility';
import { closeDueWindows } from './close-due-windows';

function revealable(
  workspace: Workspace,
  viewer: Viewer,
  ids: string[],
): Promise<EvaluationWindow[]> {
  return workspace.read((rows) =>
    ids
      .flatMap((id) => rows.get('windows', id) ?? [])
      .filter((it) => isDueScores(rows, it, viewer.userId))
      .filter((it) => ![it, ...overlapping(rows, it)].some(({ id }) => viewer.unsent.includes(id))),
  );
}

/** The windows that changed after `since` and whose scores the viewer is now owed. */
async function windowsToReveal(
  database: Database,
  viewer: Coach & Viewer,
  since: number,
  counter: number,
): Promise<string[]> {
  const start = await startFor(database, viewer, { since, counter });
  const records = await visibleRows(database.db, 'windows', viewer, since, start)
    .where('windows.status', '!=', 'open')
    .where('windows.revealedTo', 'not like', holding(viewer.userId))
    .where((is) =>
      is('windows.leadCoachId', '=', viewer.userId).or(
        'windows.submittedBy',
        'like',
        holding(viewer.userId),
      ),
    )
    .select('windows.id')
    .execute();
  const ids = records.map(({ id }) => String(id));
  return idsOf(await revealable(new Workspace(database.db, viewer.programId), viewer, ids));
}

/**
 * Records that the viewer is no longer blind, before any score is sent, and marks the scores as
 * changed, so that a pull brings them even though nobody has touched them.
 */
async function reveal(
  services: Services,
  viewer: Coach & Viewer,
  windowIds: string[],
): Promise<void> {
  const workspace = new Workspace(services.db, viewer.programId);
  if ((await revealable(workspace, viewer, windowIds)).length === 0) return;

  await write(services, viewer.programId, async (tx) => {
    const windows = await revealable(tx, viewer, windowIds);
    const scores = await tx.read((rows) =>
      windows.flatMap(({ id }) => rows.where('staffScores', 'windowId', id)),
    );
    for (const window of windows.filter(({ revealedTo }) => !revealedTo.includes(viewer.userId))) {
      const revealedTo = [...window.revealedTo, viewer.userId];
      tx.put({ table: 'windows', row: { ...window, revealedTo } });
    }
    for (const row of scores)
      if (row.coachId !== viewer.userId) tx.touch({ table: 'staffScores', row });
  });
}

export const blindScoring: PullPolicy = {
  async afterPush(services, viewer, scoredWindowIds) {
    await closeDueWindows(services, viewer.programId);
    // An earlier pull may have passed these by, while the device still held its own scores.
    const duplicates = await new Workspace(services.db, viewer.programId).read((rows) =>
      scoredWindowIds
        .flatMap((id) => rows.get('windows', id) ?? [])
        .flatMap((window) => overlapping(rows, window)),
    );
    await reveal(services, viewer, [...new Set([...scoredWindowIds, ...idsOf(duplicates)])]);
  },
  async release(services, viewer, since, { tableSeqs, counter }) {
    if ((tableSeqs.windows ?? 0) <= since) return false;
    const owed = await windowsToReveal(services, viewer, since, counter);
    await reveal(services, viewer, owed);
    return owed.length > 0;
  },
};

/** A coach's own request, or a window that a phone hands back, can bring scores into view. */
export const resendRevealedScores: Reaction = async (tx, changes) => {
  for (const { table, before, after } of changes) {
    if (table !== 'windows' || !before || after.revealedTo.length <= before.revealedTo.length)
      continue;
    const scores = await tx.read((rows) => rows.where('staffScores', 'windowId', after.id));
    for (const row of scores) tx.touch({ table: 'staffScores', row });
  }
};

/** Scores that were held back for a duplicate's sake may be due once it has moved on. */
export const revisitDuplicates: Reaction = async (tx, changes) => {
  const movedOn = changes.flatMap(({ table, before, after }) =>
    table === 'windows' && before && before.status !== after.status ? after : [],
  );
  const duplicates = await tx.read((rows) => movedOn.flatMap((it) => overlapping(rows, it)));
  for (const row of duplicates) tx.touch({ table: 'windows', row });
};
