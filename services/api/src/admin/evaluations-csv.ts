import { programDay } from '@gainline/shared/people/player';
import { dated } from '@gainline/shared/progress/record';
import type { RowReader } from '@gainline/shared/protocol/rows';
import { standardOf } from '@gainline/shared/standard/standard';
import { stringify } from 'csv-stringify/sync';

const headings = [
  'Player',
  'Date of birth',
  'Team',
  'Round',
  'Sealed on',
  'Sealed by',
  'Published on',
  'Standard version',
  'Staff scores',
  'Pillar',
  'Final band',
  'Band label',
  'Default band',
  'Override reason',
  'Summary',
];

/** One line for each pillar of each sealed evaluation, so every version of the Standard fits. */
export function evaluationsCsv(rows: RowReader): string {
  const seals = rows
    .all('seals')
    .map((seal) => dated(rows, seal))
    .sort((a, b) => a.closedAt - b.closedAt);
  const lines = seals.flatMap((seal) => {
    const player = rows.get('players', seal.playerId);
    const evaluation = [
      player?.name,
      player?.dob,
      rows.get('windows', seal.id)?.teamName,
      rows.get('windows', seal.id)?.roundName,
      programDay(rows, seal.sealedAt),
      rows.get('users', seal.sealedBy)?.name,
      seal.publishedAt === null ? null : programDay(rows, seal.publishedAt),
      seal.standardVersion,
      seal.basedOn.length,
    ];
    return (standardOf(rows, seal.standardVersion)?.pillars ?? []).map(({ key, name, bands }) => [
      ...evaluation,
      name,
      seal.finalBands[key],
      bands.find(({ level }) => level === seal.finalBands[key])?.label,
      seal.defaultBands[key],
      Object.hasOwn(seal.overrideReasons, key) ? seal.overrideReasons[key]?.trim() : null,
      seal.summary.trim(),
    ]);
  });
  // All text is quoted, or a spreadsheet that splits at semicolons could find a formula inside it.
  return stringify([headings, ...lines], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
