import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import { tableNames } from '@gainline/shared/protocol/tables';
import { pillarKeys } from './club';
import { inSightOn, isErased, type Check } from './ending';
import { matchesFollowModel } from './match-check';
import { modelDefaultBand } from './model';
import { latestEditWins, nothingLost, rowsComeBack } from './nothing-lost';
import { mayHold } from './scope-model';
import { sealContent } from './witness';

/** After a rollback, work may wait in sight for a row that no phone held. */
const queuesDrain: Check = function* ({ devices, witness }) {
  for (const { name, engine } of devices) {
    const waiting = engine?.waiting() ?? [];
    if (engine && (waiting.length === 0 || witness.heldAtRollbacks.length > 0)) continue;
    yield `${name} still holds ${JSON.stringify(waiting)}`;
  }
};

const sealsStand: Check = function* (ending) {
  const { witness, rows, devices } = ending;
  for (const [id, first] of witness.firstSeals) {
    const seal = rows.get('seals', id);
    const isSame =
      seal && (sealContent(seal) === sealContent(first) || seal.summary === first.summary);
    // A restored server may refuse a seal that it once held, and its author is then told.
    const isShown = devices
      .flatMap(inSightOn)
      .some(({ payload }) => payload.summary === first.summary);
    const isHeld = witness.heldAtRollbacks.every((held) =>
      held.some(({ table, row }) => table === 'seals' && row.id === id),
    );
    const wasKept = isHeld || !witness.unsealedByRestore.has(id);
    if (!isSame && !isShown && wasKept && !isErased(ending, first))
      yield `${first.summary} is gone`;
  }
  for (const { id, basedOn, defaultBands, summary } of rows.all('seals')) {
    const counted = rows
      .where('staffScores', 'windowId', id)
      .flatMap(({ submission }) => submission ?? []);
    const countedIds = counted.map((submission) => submission.id);
    const missing = basedOn.filter((entryId) => !countedIds.includes(entryId));
    // Its author can replace a submission while a restored server still lacks the seal.
    const wasReplaced = (entryId: string): boolean => {
      const deed = witness.deeds.find((each) => each.entryId === entryId);
      const kept = deed && rows.get('staffScores', deed.payload.id)?.setAside;
      return witness.unsealedByRestore.has(id) && !!kept && kept.sheet.comment !== deed.label;
    };
    const wasOnNoPhone = (entryId: string): boolean =>
      witness.forgotten.has(entryId) &&
      witness.heldAtRollbacks.some(
        (held) =>
          !held.some(({ table, row }) => table === 'staffScores' && row.submission?.id === entryId),
      );
    const isExcused = (entryId: string): boolean => wasReplaced(entryId) || wasOnNoPhone(entryId);
    if (countedIds.some((entryId) => !basedOn.includes(entryId)) || !missing.every(isExcused)) {
      yield `${summary} rests on other scores than those that count`;
      continue;
    }
    for (const key of missing.length === 0 ? pillarKeys : []) {
      const expected = modelDefaultBand(counted.map(({ sheet }) => Number(sheet.pillars[key])));
      if (defaultBands[key] !== expected) yield `${summary} has the wrong default for ${key}`;
    }
  }
};

function visibleTo(userId: string, table: TableName, rows: RowReader): readonly Row[] {
  const inScope = rows.all(table).filter((row) => mayHold(rows, userId, table, row));
  if (table !== 'staffScores') return inScope;
  return (inScope as Row<'staffScores'>[]).flatMap((score) => {
    if (score.coachId === userId) return score;
    const window = rows.get('windows', score.windowId);
    if (!window || !(score.submission ?? score.setAside)) return [];
    return window.revealedTo.includes(userId)
      ? { ...score, draft: null, revisions: undefined }
      : [];
  });
}

const devicesAgree: Check = function* ({ devices, rows }) {
  for (const { name, userId, engine } of devices) {
    for (const table of tableNames) {
      const expected = visibleTo(userId, table, rows);
      const differing = expected.find(
        (row) => !sameValue({ ...engine?.rows.get(table, row.id), signature: undefined }, row),
      );
      if (differing) yield `${name} lacks ${table} ${JSON.stringify(differing)}`;
      else if (engine?.rows.all(table).length !== expected.length)
        yield `${name} has extra ${table}`;
    }
  }
};

export const checks: Record<string, Check> = {
  'queues drain': queuesDrain,
  'nothing lost': nothingLost,
  'rows come back': rowsComeBack,
  'match model': matchesFollowModel,
  'latest edit wins': latestEditWins,
  'seal stands': sealsStand,
  'devices agree': devicesAgree,
};
