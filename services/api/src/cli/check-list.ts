import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  listLimits,
  noChoices,
  obstaclesIn,
  type ListChoices,
  type ListField,
  type ListPreview,
  type ListRow,
  type QuestionId,
} from '@gainline/shared/imports/list';
import { Option, type Command } from 'commander';
import { dateOrders } from '../lists/dates';

interface Flags {
  dryRun?: true;
  dateOrder?: string;
  sheet?: string;
  column?: string[];
}

/** The options that answer the preview's questions. */
const hints: Partial<Record<QuestionId, string>> = {
  name: 'Add --column HEADING=name.',
  dateOrder: 'Add --date-order day-first or --date-order month-first.',
  year: 'Add --year, such as --year 2027.',
  us: 'Give one of these as --us.',
};

export function addListOptions(command: Command, fields: readonly ListField[]): Command {
  return command
    .option('--dry-run', 'read the file and change nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 04/03/2008').choices(
        dateOrders,
      ),
    )
    .option('--sheet <name>', 'the sheet of a workbook to read')
    .option(
      '--column <heading=field>',
      `what a column holds, by its heading or number: ${fields.join(', ')} or ignored`,
      (choice: string, earlier: string[] = []) => [...earlier, choice],
    );
}

interface Check<Row extends ListRow> {
  file: string;
  fields: readonly ListField[];
  answers?: ListChoices['answers'];
  /** Where the real import is made. */
  place: string;
  read(bytes: Uint8Array, choices: ListChoices): Promise<ListPreview<Row>>;
}

/** Reads a list as the preview would, and gives its ticked rows. It exits if anything is in doubt. */
export async function checkList<Row extends ListRow>(
  command: Command,
  { file, fields, answers, place, read }: Check<Row>,
): Promise<Row[]> {
  const { dryRun, dateOrder, sheet, column = [] } = command.opts<Flags>();
  if (!dryRun) command.error(`Import from ${place}. To check the file first, add --dry-run.`);
  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: listLimits.bytes })).catch(
    (error: Error) => command.error(`Cannot read ${file}: ${error.message}`),
  );

  const choices = { ...noChoices, answers: { ...answers, dateOrder, sheet } };
  let preview = await read(bytes, choices);
  const headings = preview.columns.map(({ heading }) => heading);
  if (column.length > 0 && headings.length > 0) {
    const columns = column.map((choice) => {
      const [, heading = '', field] = /^(.*)=(\w+)$/.exec(choice) ?? [];
      const index = headings.includes(heading) ? headings.indexOf(heading) : Number(heading) - 1;
      const readAs = [...fields, 'ignored' as const].find((each) => each === field);
      return readAs && index in headings
        ? { index, readAs }
        : command.error(`--column ${choice} needs a heading and one of: ${fields.join(', ')}.`);
    });
    preview = await read(bytes, { ...choices, columns });
  }
  const sheets = preview.questions.find(({ id }) => id === 'sheet');
  if (sheet && sheets?.answer !== sheet)
    command.error(`The file has no sheet "${sheet}" to choose.`);

  const obstacles = obstaclesIn(preview);
  if (obstacles.length > 0) command.error([...obstacles, ...adviceOn(preview)].join('\n'));
  const ignored = preview.columns.filter(({ heading, readAs }) => heading && readAs === 'ignored');
  if (ignored.length > 0) {
    console.error(`Columns left out: ${ignored.map(({ heading }) => heading).join(', ')}`);
  }
  for (const note of preview.notes) console.error(note);
  for (const { row, notes } of preview.rows) {
    for (const note of notes) console.error(`Row ${row}: ${note}`);
  }
  return preview.rows.filter(({ ticked }) => ticked);
}

function adviceOn({ questions, problems, columns, notes }: ListPreview): string[] {
  const headings = columns.map(({ heading }, index) => heading || index + 1).join(', ');
  return [
    ...questions
      .filter(({ answer }) => answer === null)
      .map(({ id, options }) => `${options.map(({ label }) => label).join('; ')}. ${hints[id]}`),
    ...notes,
    ...(problems.length > 0 && headings
      ? [`The columns are ${headings}. To set one, add --column HEADING=FIELD.`]
      : []),
  ];
}
