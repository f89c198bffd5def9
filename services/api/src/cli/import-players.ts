import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  type DateOrder,
  dateOrderSchema,
  MAX_ROSTER_BYTES,
  type RosterRemark,
} from '@gainline/shared/people/roster';
import { type Command, Option } from 'commander';
import { format } from 'date-fns/format';
import { readRoster } from '../roster/read-roster';

interface Flags {
  dryRun?: true;
  dateOrder?: DateOrder;
}

export function addImportPlayers(program: Command): void {
  program
    .command('import-players')
    .description('check a squad list and print its players as JSON')
    .argument('<file>', 'a CSV, TSV or xlsx file of up to 2 MB and 1,000 players')
    .option('--dry-run', 'read the file and change nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 04/03/2008').choices(
        dateOrderSchema.options,
      ),
    )
    .action(printPlayers);
}

async function printPlayers(
  file: string,
  { dryRun, dateOrder }: Flags,
  command: Command,
): Promise<void> {
  if (!dryRun) {
    command.error(
      'Import players from the admin page of the web version. To check the file first, add --dry-run.',
    );
  }
  // One byte past the limit is enough for the reader to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: MAX_ROSTER_BYTES })).catch(
    (error: Error) => command.error(`Cannot read ${file}: ${error.message}`),
  );
  const roster = await readRoster(bytes, { dateOrder, today: format(new Date(), 'yyyy-MM-dd') });
  if (roster.problems.length > 0) {
    const hint = roster.needsDateOrder
      ? ['Add --date-order day-first or --date-order month-first.']
      : [];
    command.error([...roster.problems.map(toLine), ...hint].join('\n'));
  }

  const ignored = roster.columns.filter(({ heading, readAs }) => heading && readAs === 'ignored');
  if (ignored.length > 0)
    console.error(`Columns left out: ${ignored.map(({ heading }) => heading).join(', ')}`);
  for (const note of roster.notes) console.error(toLine(note));
  const players = roster.players.map(({ name, dob, email, position }) => ({
    name,
    dob,
    email,
    position,
  }));
  console.log(JSON.stringify(players, null, 2));
}

function toLine({ row, message }: RosterRemark): string {
  return row === null ? message : `Row ${row}: ${message}`;
}
