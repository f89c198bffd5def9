import { z } from 'zod';
import { text } from '../protocol/fields';

export const listLimits = {
  bytes: 2 * 1024 * 1024,
  sheets: 50,
  rows: 5000,
  columns: 256,
  /** Longer cells are cut short. */
  cellLength: 200,
  /** Players or fixtures in one import. */
  items: 1000,
};

export const FILE_TOO_LARGE = 'The file is larger than the limit of 2 MB.';

/** What a column can hold. */
export const fieldLabels = {
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  dob: 'Date of birth',
  email: "Player's e-mail",
  position: 'Position',
  team: 'Team',
  role: 'Role',
  date: 'Date',
  time: 'Kick-off',
  end: 'End',
  duration: 'Duration',
  meet: 'Meet time',
  opponent: 'Opponent',
  venue: 'Home/away',
  homeTeam: 'Home team',
  awayTeam: 'Away team',
  fixture: 'Both sides',
  location: 'Location',
  status: 'Status',
} as const;
export type ListField = keyof typeof fieldLabels;

const field = z.enum(Object.keys(fieldLabels) as ListField[]);
const readAs = field.or(z.literal('ignored'));
const cell = text(listLimits.cellLength);
const sentence = z.string().max(1000);
const sentences = z.array(sentence).max(20);

/** Rows count from 1, as in a spreadsheet. */
const rowNumber = z.int().min(1).max(listLimits.rows);

const questionId = z.enum(['sheet', 'name', 'dateOrder', 'year', 'zone', 'us']);
export type QuestionId = z.infer<typeof questionId>;

/** What the user has settled in the preview. Each list holds only what they changed. */
const choicesSchema = z.object({
  answers: z
    .partialRecord(questionId, cell)
    .meta({ maxProperties: questionId.options.length })
    .default({}),
  columns: z
    .array(z.object({ index: z.int().min(0).max(listLimits.columns), readAs }))
    .max(listLimits.columns)
    .default([]),
  corrections: z
    .array(z.object({ row: rowNumber, field, value: cell }))
    .max(listLimits.rows)
    .default([]),
  ticks: z
    .array(z.object({ row: rowNumber, ticked: z.boolean() }))
    .max(listLimits.rows)
    .default([]),
  /** Rows that are new matches, and not moves of ones in the calendar. */
  separate: z.array(rowNumber).max(listLimits.items).default([]),
});
export type ListChoices = z.infer<typeof choicesSchema>;

export const noChoices: ListChoices = {
  answers: {},
  columns: [],
  corrections: [],
  ticks: [],
  separate: [],
};

export const listFileSchema = choicesSchema.extend({
  base64: z.string().max(4 * Math.ceil(listLimits.bytes / 3), FILE_TOO_LARGE),
  fileName: text(255).default(''),
});
export type ListFile = z.infer<typeof listFileSchema>;

const questionSchema = z.object({
  id: questionId,
  label: sentence,
  options: z.array(z.object({ value: cell, label: sentence })).max(listLimits.items),
  /** Null holds the import up. */
  answer: cell.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

const columnSchema = z.object({ heading: sentence, sample: cell, readAs });
export type ListColumn = z.infer<typeof columnSchema>;

export const listRowSchema = z.object({
  row: rowNumber,
  /** As typed, with any corrections. */
  values: z.partialRecord(field, cell),
  ticked: z.boolean(),
  problems: sentences,
  /** What was left out, or read in a way that the user should see. Notes stop nothing. */
  notes: sentences,
});
export type ListRow = z.infer<typeof listRowSchema>;

/** How a list was read. Each kind of list adds what it made of the rows. */
export const listPreviewSchema = z.object({
  columns: z.array(columnSchema).max(listLimits.columns),
  questions: z.array(questionSchema).max(questionId.options.length),
  problems: sentences,
  notes: sentences,
  rows: z.array(listRowSchema).max(listLimits.rows),
});
export type ListPreview<Row extends ListRow = ListRow> = Omit<
  z.infer<typeof listPreviewSchema>,
  'rows'
> & { rows: Row[] };

/** Everything that stands in the way of importing. */
export function obstaclesIn({ problems, questions, rows }: ListPreview): string[] {
  return [
    ...problems,
    ...questions.flatMap(({ label, answer }) => (answer === null ? label : [])),
    ...rows.flatMap(({ row, ticked, problems }) =>
      ticked ? problems.map((problem) => `Row ${row}: ${problem}`) : [],
    ),
  ];
}
