import { z } from 'zod';
import { id, instant, text } from '../protocol/fields';
import { apply, refuse, waitFor, type Outcome } from '../protocol/outcome';
import { tableRow } from '../protocol/rows';
import { rule, type RuleContext, type Table } from '../protocol/table';
import { words } from '../protocol/wording';
import { standardId, standardOf } from '../standard/standard';
import { defaultBands, subAttributeMeans } from './band-means';
import { bandLevel, byKey, COMMENT_LIMIT } from './score-sheet';
import { asSealed, type StaffScore } from './staff-score';
import { ALREADY_SEALED, statusAt, type EvaluationWindow } from './window';
import { evaluatedName, underTheirNames } from './write-wording';

export const OVERRIDE_REASON_LIMIT = 500;

/** A seal has its window's id, so a window can have only one. */
const sealRequestSchema = z.object({
  id,
  playerId: id,
  /** The submissions that the lead had in view. */
  basedOn: z.array(id).max(250),
  finalBands: byKey(bandLevel),
  overrideReasons: byKey(text(OVERRIDE_REASON_LIMIT)),
  summary: text(COMMENT_LIMIT),
});

const sealSchema = sealRequestSchema.extend({
  standardVersion: z.int().min(1),
  defaultBands: byKey(bandLevel.nullable()),
  subAttributeMeans: byKey(z.number().min(1).max(5)),
  sealedAt: instant,
  sealedBy: id,
  publishedAt: instant.nullable(),
});
export type Seal = z.infer<typeof sealSchema>;

function save(seal: Seal, window: EvaluationWindow, scores: StaffScore[] = []): Outcome {
  const status = seal.publishedAt === null ? 'sealed' : 'published';
  return apply(
    { table: 'seals', row: seal },
    { table: 'windows', row: { ...window, status } },
    ...scores.map((score) => tableRow('staffScores', score)),
  );
}

function hasChoices(made: Seal, request: z.infer<typeof sealRequestSchema>): boolean {
  return (
    made.summary === request.summary &&
    Object.entries(made.finalBands).every(([key, band]) => request.finalBands[key] === band)
  );
}

function seal(
  request: z.infer<typeof sealRequestSchema>,
  { rows, userId, stamp, now }: RuleContext,
  current: Seal | undefined,
): Outcome {
  const window = rows.get('windows', request.id);
  if (!window) return waitFor('windows', request.id);
  if (window.playerId !== request.playerId) return refuse('invalid', 'This is another player.');
  // A restore takes receipts with it, so this very seal can arrive again.
  const isAgain = current?.sealedBy === userId && current.sealedAt === stamp;
  if (isAgain && hasChoices(current, request)) return apply();
  if (current) return refuse('sealed', ALREADY_SEALED);
  const { standardVersion } = window;
  const pillars = standardOf(rows, standardVersion)?.pillars;
  if (!pillars) return waitFor('standards', standardId(standardVersion));
  if (window.leadCoachId !== userId) return refuse('forbidden', 'Only the lead coach can seal.');
  if (statusAt(window, now) !== 'closed') return refuse('invalid', 'Close the window first.');

  const submissions = rows
    .where('staffScores', 'windowId', window.id)
    .flatMap((each) => each.submission ?? []);
  if (submissions.length === 0) return refuse('invalid', 'Nobody has submitted a score.');
  const sawAll = submissions.every((submission) => request.basedOn.includes(submission.id));
  if (!sawAll || submissions.length !== request.basedOn.length) {
    return refuse('outOfDate', 'The staff scores changed before this seal arrived. Review them.');
  }

  const unchosen = pillars.find(({ key }) => !Object.hasOwn(request.finalBands, key));
  if (unchosen) return refuse('invalid', `Choose a final band for ${unchosen.name}.`);

  const sheets = submissions.map(({ sheet }) => sheet);
  const defaults = defaultBands(sheets, pillars);
  const finals = Object.entries(request.finalBands).filter(([key]) => Object.hasOwn(defaults, key));
  const reasons = Object.entries(request.overrideReasons).filter(
    ([key]) => Object.hasOwn(defaults, key) && request.finalBands[key] !== defaults[key],
  );
  const sealed: Seal = {
    ...request,
    standardVersion,
    finalBands: Object.fromEntries(finals),
    overrideReasons: Object.fromEntries(reasons),
    defaultBands: defaults,
    subAttributeMeans: subAttributeMeans(sheets, pillars),
    sealedAt: stamp,
    sealedBy: userId,
    publishedAt: null,
  };
  return save(sealed, window);
}

function publish(_: unknown, { rows, userId, stamp }: RuleContext, current: Seal): Outcome {
  const window = rows.get('windows', current.id);
  if (!window) return waitFor('windows', current.id);
  if (current.publishedAt !== null) return apply();
  if (window.leadCoachId !== userId) return refuse('forbidden', 'Only the lead coach can publish.');
  return save({ ...current, publishedAt: stamp }, window);
}

function restore(
  _: Seal,
  { held, current }: { held: Seal; current: Seal | undefined },
  { rows }: RuleContext,
): Outcome {
  const window = rows.get('windows', held.id);
  if (!window) return waitFor('windows', held.id);
  if (!current) {
    const scores = rows
      .where('staffScores', 'windowId', held.id)
      .map((each) => asSealed(each, held.basedOn));
    const submittedBy = scores.flatMap(({ submission, coachId }) => (submission ? coachId : []));
    return save(held, { ...window, submittedBy }, scores);
  }
  if (current.sealedAt !== held.sealedAt) return refuse('sealed', ALREADY_SEALED);
  return current.publishedAt === null && held.publishedAt !== null
    ? save({ ...current, publishedAt: held.publishedAt }, window)
    : apply();
}

export const seals = {
  row: sealSchema,
  version: 1,
  references: {
    id: { table: 'windows', onErase: 'cascade' },
    playerId: { table: 'players', onErase: 'cascade' },
    sealedBy: { table: 'users', onErase: 'keep' },
  },
  scope: { through: ['playerId'] },
  merge: [],
  wording: {
    noun: 'Sealed evaluation',
    describe: ({ id, finalBands, overrideReasons, summary }: Seal, rows, op) =>
      op === 'update'
        ? words(['Publish', evaluatedName(rows, id)])
        : words(
            ['Seal', evaluatedName(rows, id)],
            [...underTheirNames(rows, id, finalBands, overrideReasons), summary],
          ),
  },
  idOf: ({ id }: Seal) => id,
  history: { dateOf: (row) => row.sealedAt },
  insert: rule(sealRequestSchema, seal),
  update: rule(z.object({ id, published: z.literal(true) }), publish),
  restore,
} satisfies Table<Seal>;

declare module '../protocol/rows' {
  interface RowTypes {
    seals: Seal;
  }
}
