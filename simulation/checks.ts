import { isDeepStrictEqual } from 'node:util';
import { matchStateOf } from '@gainline/shared/match/match-state';
import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { sameValue } from '@gainline/shared/protocol/same-value';
import type { Verdict } from '@gainline/shared/protocol/sync';
import { tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { pillarKeys, STARTERS, type Club } from './club';
import type { Device } from './device';
import { allowedRefusals, modelDefaultBand, modelMatch } from './model';
import { sealContent, type Deed, type Witness } from './witness';

/** A run at rest, after the faults have stopped. */
export interface Ending {
  club: Club;
  witness: Witness;
  devices: Device[];
  rows: RowReader;
  receipts: ReadonlyMap<string, Verdict['status']>;
}

/** Yields what is wrong. */
type Check = (ending: Ending) => Iterable<string>;

const noticesOn = (device: Device) => device.engine?.status.notices ?? [];
const confirmed = ({ deeds }: Witness): Deed[] => deeds.filter(({ entryId }) => entryId);
const wasRefused = ({ device, groupId }: Deed): boolean =>
  noticesOn(device).some(({ id }) => id === groupId);

const queuesDrain: Check = function* ({ devices }) {
  for (const { name, engine } of devices) {
    if (engine?.status.pending !== 0)
      yield `${name} still holds ${JSON.stringify(engine?.waiting())}`;
  }
};

const tapsAccountedFor: Check = function* ({ witness, receipts }) {
  for (const deed of confirmed(witness)) {
    const { entryId = '', label, device, payload } = deed;
    // What a restore wiped comes back under a new entry, and is checked by its content.
    const status = receipts.get(entryId) ?? (witness.forgotten.has(entryId) ? 'applied' : 'lost');
    const isShown = noticesOn(device).some(({ entries }) => entries[0]?.payload.id === payload.id);
    const isRedone = witness.deeds
      .slice(witness.deeds.indexOf(deed) + 1)
      .some((later) => later.device === device && later.payload.id === payload.id);
    if (status === 'lost') yield `${label} never reached the server`;
    if (status === 'refused' && !wasRefused(deed)) yield `${label} was refused in silence`;
    if (status === 'superseded' && !isShown && !isRedone) yield `${label} was replaced in silence`;
  }
};

const refusalsAllowed: Check = function* ({ devices }) {
  for (const { status, code = '', message, entries } of devices.flatMap(noticesOn)) {
    const kind = `${entries[0]?.table} ${entries[0]?.op}`;
    if (status === 'refused' && !allowedRefusals[kind]?.includes(code)) yield `${kind}: ${message}`;
  }
};

const matchesFollowModel: Check = function* ({ witness, rows, club }) {
  for (const { id: matchId } of rows.all('matches')) {
    const log = witness.deeds.flatMap(({ table, payload, entryId, early, stamp }) => {
      if (table !== 'matchActions' || payload.matchId !== matchId) return [];
      const stored = rows.get('matchActions', payload.id);
      return stored || entryId
        ? { ...payload, at: early && stored ? stored.createdAt : stamp }
        : [];
    });
    const starters = matchId === club.matchId ? club.playerIds.slice(0, STARTERS) : [];
    const { score, lineup } = matchStateOf(rows, matchId) ?? {};
    const actions = rows.where('matchActions', 'matchId', matchId).length;
    const expected = { ...modelMatch(log, starters), actions: log.length };
    if (!isDeepStrictEqual({ score, lineup, actions }, expected)) {
      yield `${JSON.stringify({ score, lineup, actions })}, not ${JSON.stringify(expected)}`;
    }
  }
};

/** The versions that the server keeps of what a deed wrote, where the latest stamp wins. */
function versionsOf(
  { table, payload }: Deed,
  rows: RowReader,
): { at: number; label: string }[] | undefined {
  if (table === 'events' || table === 'sessions') {
    const row = rows.get(table, payload.id);
    return row ? [{ at: row.updatedAt, label: row.title }] : [];
  }
  if (table !== 'staffScores') return undefined;
  const row = rows.get(table, payload.id);
  const parts = payload.submitted ? [row?.submission, row?.setAside] : [row?.draft];
  return parts.flatMap((part) => (part ? { at: part.at, label: part.sheet.comment } : []));
}

const latestEditWins: Check = function* ({ witness, rows }) {
  for (const deed of confirmed(witness)) {
    const { table, op, payload, label, stamp, early, entryId = '' } = deed;
    if (witness.forgotten.has(entryId) && !tableOf(table).restore) continue;
    if (op === 'insert' && !rows.get(table, payload.id) && !wasRefused(deed)) {
      yield `${label} left no row`;
    }
    const stands = versionsOf(deed, rows)?.some(
      (kept) => early || kept.at > stamp || kept.label === label || kept.at === stamp,
    );
    if (stands === false) yield `${label} gave way to an earlier edit`;
  }
};

const sealsStand: Check = function* ({ witness, rows, devices }) {
  for (const [id, first] of witness.firstSeals) {
    const seal = rows.get('seals', id);
    const isSame =
      seal && (sealContent(seal) === sealContent(first) || seal.summary === first.summary);
    // A restored server may refuse a seal that it once held, and its author is then told.
    const isShown = devices
      .flatMap(noticesOn)
      .some(({ entries }) => entries[0]?.payload.summary === first.summary);
    if (!isSame && !isShown) yield `${first.summary} is gone`;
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
    if (countedIds.some((entryId) => !basedOn.includes(entryId)) || !missing.every(wasReplaced)) {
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
  if (table === 'notifications') return rows.all(table).filter((row) => row.recipientId === userId);
  if (table === 'conflicts') return rows.all(table).filter((row) => row.coachId === userId);
  if (table !== 'staffScores') return rows.all(table);
  return rows.all(table).flatMap((score) => {
    if (score.coachId === userId) return score;
    const window = rows.get('windows', score.windowId);
    if (!window || !(score.submission ?? score.setAside)) return [];
    const { status, leadCoachId, submittedBy, revealedTo } = window;
    const hasClosed = status !== 'open' && status !== 'cancelled';
    const readers = [...revealedTo, ...(hasClosed ? [leadCoachId, ...submittedBy] : [])];
    return readers.includes(userId) ? { ...score, draft: null, revisions: undefined } : [];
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
  'taps accounted for': tapsAccountedFor,
  'refusals allowed': refusalsAllowed,
  'match model': matchesFollowModel,
  'latest edit wins': latestEditWins,
  'seal stands': sealsStand,
  'devices agree': devicesAgree,
};
