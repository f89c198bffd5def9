import { NOT_OBSERVED, type ScoreSheet } from '../evaluation/score-sheet';
import { clockText } from '../match/clock';
import type { Tap } from '../match/match-action';
import { actionNames, clockNames } from '../match/wording';
import type { Write } from '../protocol/command';
import type { RowReader } from '../protocol/rows';
import type { Entry } from '../protocol/sync';
import { standardOf } from '../standard/standard';

export interface WorkInWords {
  title: string;
  /** What the coach entered, a line at a time. */
  details: string[];
}

const windowChanges = {
  close: 'Close the evaluation',
  cancel: 'Cancel the evaluation',
  extend: 'Extend the evaluation',
  takeOver: 'Take over as lead',
};

type Part = string | false | null | undefined;

function words(titleParts: Part[], details: Part[] = []): WorkInWords {
  const given = (parts: Part[]): string[] => parts.filter((part): part is string => !!part);
  return { title: given(titleParts).join(', '), details: given(details) };
}

function playerName(rows: RowReader, playerId: string | undefined): string | undefined {
  return playerId && rows.get('players', playerId)?.name;
}

function evaluated(rows: RowReader, windowId: string): string | undefined {
  return playerName(rows, rows.get('windows', windowId)?.playerId);
}

function versus(rows: RowReader, matchId: string, opponent?: string): string | undefined {
  const name = opponent ?? rows.get('matches', matchId)?.opponent;
  return name && `v ${name}`;
}

function describeTap(rows: RowReader, tap: Tap): WorkInWords {
  const name = tap.clockKind ? clockNames[tap.clockKind] : actionNames[tap.type];
  const [off, on] = [playerName(rows, tap.playerOffId), playerName(rows, tap.playerOnId)];
  return words(
    [
      tap.side === 'them' ? `${name} against` : name,
      clockText(tap.atSec),
      versus(rows, tap.matchId),
    ],
    [off && `Off: ${off}`, on && `On: ${on}`],
  );
}

/** Each band or comment under the name of its pillar or sub-attribute. */
function named(
  rows: RowReader,
  windowId: string,
  ...parts: Record<string, string | number>[]
): string[] {
  const version = rows.get('windows', windowId)?.standardVersion;
  const pillars = standardOf(rows, version ?? 0)?.pillars ?? [];
  const names = new Map(
    pillars
      .flatMap((pillar) => [pillar, ...pillar.subAttributes])
      .map(({ key, name }) => [key, name]),
  );
  return parts
    .flatMap((part) => Object.entries(part))
    .filter(([, value]) => value !== '')
    .map(
      ([key, value]) =>
        `${names.get(key) ?? key}: ${value === NOT_OBSERVED ? 'not observed' : value}`,
    );
}

function describeSheet(rows: RowReader, windowId: string, sheet: ScoreSheet): Part[] {
  return [
    ...named(rows, windowId, sheet.pillars, sheet.subAttributes, sheet.pillarComments),
    sheet.comment,
  ];
}

function describeWrite(rows: RowReader, { table, op, payload }: Write): WorkInWords {
  switch (table) {
    case 'matchActions':
      return describeTap(rows, payload);
    case 'matches': {
      const change = op === 'insert' ? 'New match' : payload.sheet ? 'Team sheet' : 'Match details';
      return words([change, versus(rows, payload.id, payload.opponent)]);
    }
    case 'staffScores':
      return words(
        [
          payload.submitted ? 'Submitted scores' : 'Draft scores',
          evaluated(rows, payload.windowId),
        ],
        describeSheet(rows, payload.windowId, payload.sheet),
      );
    case 'seals':
      if (op === 'update') return words(['Publish', evaluated(rows, payload.id)]);
      return words(
        ['Seal', evaluated(rows, payload.id)],
        [...named(rows, payload.id, payload.finalBands, payload.overrideReasons), payload.summary],
      );
    case 'windows':
      if (op === 'update')
        return words([windowChanges[payload.change], evaluated(rows, payload.id)]);
      return words(['New evaluation', playerName(rows, payload.playerId), payload.roundName]);
    case 'players':
      return words(
        [
          op === 'insert' ? 'New player' : 'Player details',
          payload.name ?? playerName(rows, payload.id),
        ],
        [payload.dob, payload.email, payload.position],
      );
    case 'events':
      return words(
        [
          op === 'insert' ? 'New event' : payload.cancelled ? 'Cancel event' : 'Event',
          payload.title,
        ],
        [new Date(payload.start).toLocaleString(), payload.location],
      );
    case 'sessions':
      return words(
        ['Session plan', payload.title],
        payload.blocks
          .flatMap((block) => block.drills)
          .flatMap(({ name, minutes, points, equipment }) => [
            `${name}, ${minutes} min`,
            points,
            equipment,
          ]),
      );
    case 'goals': {
      const playerId = op === 'insert' ? payload.playerId : rows.get('goals', payload.id)?.playerId;
      return words(['Goal', playerName(rows, playerId)], [payload.text]);
    }
    case 'testResults':
      return words(
        ['Test result', payload.name],
        [`${payload.value ?? ''} ${payload.unit ?? ''}`.trim()],
      );
    case 'requests':
      return words([
        'Decline a request',
        playerName(rows, rows.get('requests', payload.id)?.playerId),
      ]);
    case 'teams':
      return words(['Match format', rows.get('teams', payload.id)?.name]);
    case 'notifications':
      return words(['Notification read']);
  }
}

/** A group of outbox entries as a coach would say it: "Try, 23:10, v Oakmere". */
export function describeWork(rows: RowReader, entries: readonly Entry[]): WorkInWords {
  const entry = entries.find(({ table }) => table === 'matchActions') ?? entries[0];
  if (!entry) return words(['Work on an erased player']);
  if (entry.op === 'restore')
    return words(['Earlier work, sent again after the server was restored']);
  return describeWrite(rows, entry as Write);
}
