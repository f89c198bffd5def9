import { z } from 'zod';
import { programDay } from '../people/player';
import { playerName } from '../people/squad';
import { derivedId } from '../protocol/derived-id';
import { day, id, instant, requiredText } from '../protocol/fields';
import { byField, whole, type Merge } from '../protocol/merge';
import { apply, refuse, type Outcome } from '../protocol/outcome';
import { rule, type Authorship, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { earliestDates } from './stand-down';

/** The most serious first. */
export const welfareKinds = ['stoodDown', 'suspended', 'injured'] as const;
export type WelfareKind = (typeof welfareKinds)[number];

export const welfareLabels: Record<WelfareKind, string> = {
  stoodDown: 'Stood down',
  suspended: 'Suspended',
  injured: 'Injured',
};

export const welfareDetailsSchema = z.object({
  kind: z.enum(welfareKinds, 'Choose one.'),
  startedOn: day.refine((date) => date >= '2000', 'Check the year.'),
  /** The last day of a suspension, where that is known. */
  until: day.nullable(),
});
export type WelfareDetails = z.infer<typeof welfareDetailsSchema>;

export const clearedBySchema = requiredText(80, 'Say who cleared the player.');

/** Kind, dates and who cleared it. It has no room for a diagnosis, on purpose. */
export const welfareRecordSchema = welfareDetailsSchema.extend({
  id,
  playerId: id,
  recordedBy: id,
  createdAt: instant,
  /** The first day on which the player is available again. */
  clearedOn: day.nullable(),
  clearedBy: clearedBySchema.nullable(),
  withdrawnBy: id.nullable(),
});
export type WelfareRecord = z.infer<typeof welfareRecordSchema>;

type Key = Pick<WelfareRecord, 'playerId' | 'kind' | 'startedOn'>;

/** Two coaches who record one knock write one row. */
export function welfareId({ playerId, kind, startedOn }: Key): string {
  return derivedId('welfare', playerId, kind, startedOn);
}

export function newWelfareRecord(
  details: WelfareDetails & { playerId: string },
  { userId, stamp }: Authorship,
): WelfareRecord {
  const open = { clearedOn: null, clearedBy: null, withdrawnBy: null };
  return { ...details, ...open, id: welfareId(details), recordedBy: userId, createdAt: stamp };
}

function problemWith(record: WelfareRecord, { rows, now }: RuleContext): string | undefined {
  const { kind, startedOn, until, clearedOn, clearedBy } = record;
  const today = programDay(rows, now);
  if (startedOn > today || (clearedOn && clearedOn > today)) return 'That date is in the future.';
  if (until && kind !== 'suspended') return 'Only a suspension ends by itself.';
  if ((until ?? startedOn) < startedOn || (clearedOn ?? startedOn) < startedOn) {
    return 'It cannot end before it starts.';
  }
  if (kind === 'stoodDown' && clearedOn && !clearedBy) return 'Say who cleared the player.';
  return undefined;
}

function save(row: WelfareRecord, context: RuleContext): Outcome {
  const problem = problemWith(row, context);
  return problem ? refuse('invalid', problem) : apply({ table: 'welfareRecords', row });
}

const newRecordSchema = welfareDetailsSchema.extend({ id, playerId: id });

const changeSchema = welfareRecordSchema
  .pick({ until: true, clearedOn: true, clearedBy: true, withdrawnBy: true })
  .partial()
  .extend({ id });

function change(
  edit: z.infer<typeof changeSchema>,
  context: RuleContext,
  current: WelfareRecord,
): Outcome {
  const earliest = earliestDates(context.rows, current.startedOn).play;
  if (current.kind === 'stoodDown' && edit.clearedOn && edit.clearedOn < earliest) {
    return refuse('invalid', 'A stand-down cannot end before its minimum days have passed.');
  }
  const signed = edit.withdrawnBy ? { withdrawnBy: context.userId } : {};
  return save({ ...current, ...edit, ...signed }, context);
}

/** False and not null while it stands, so that a fresh entry meets a colleague's withdrawal. */
const byWithdrawal: Merge<WelfareRecord> = {
  fields: ['withdrawnBy'],
  split: ({ withdrawnBy }) => ({ withdrawnBy: withdrawnBy ?? false }),
  join: (record, parts) => ({
    ...record,
    withdrawnBy: id.safeParse(parts.withdrawnBy).data ?? null,
  }),
};

export const welfareRecords = {
  row: welfareRecordSchema,
  version: 1,
  references: {
    playerId: { table: 'players', onErase: 'cascade' },
    recordedBy: { table: 'users', onErase: 'keep' },
    withdrawnBy: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['playerId'] },
  merge: [whole('clearedOn', 'clearedBy'), byField('until'), byWithdrawal],
  wording: {
    noun: 'Player record',
    // The title can reach a lock screen, in the notice of a lost edit, so it gives nothing away.
    describe({ id, ...entered }: Partial<WelfareRecord> & { id: string }, rows) {
      const { playerId, kind, startedOn } = { ...rows.get('welfareRecords', id), ...entered };
      return words(
        ['Player record', playerName(rows, playerId)],
        [
          kind && `${welfareLabels[kind]} from ${startedOn}`,
          entered.until && `Until ${entered.until}`,
          entered.clearedOn && `Cleared on ${entered.clearedOn}`,
          entered.clearedBy && `Cleared by ${entered.clearedBy}`,
          entered.withdrawnBy && 'Withdrawn',
        ],
      );
    },
  },
  idOf: welfareId,
  insert: rule(newRecordSchema, (details, context, current: WelfareRecord | undefined) => {
    const record = newWelfareRecord(details, context);
    const { recordedBy, createdAt } = current ?? record;
    return save({ ...record, recordedBy, createdAt }, context);
  }),
  update: rule(changeSchema, change),
} satisfies Table<WelfareRecord>;

declare module '../protocol/rows' {
  interface RowTypes {
    welfareRecords: WelfareRecord;
  }
}
