import { basename } from 'node:path';
import { fixtureFields } from '@gainline/shared/imports/fixtures';
import { dayIn } from '@gainline/shared/people/age';
import type { Command } from 'commander';
import { readFixtures } from '../fixtures/read-fixtures';
import { wallTime, zoneNamed } from '../fixtures/zones';
import { addListOptions, checkList } from './check-list';

interface Flags {
  us: string;
  zone: string;
  year?: string;
}

export function addImportFixtures(program: Command): void {
  const command = program
    .command('import-fixtures')
    .description('check a fixture list and print our matches as JSON')
    .argument('<file>', 'a CSV, TSV, xlsx or ICS file of up to 2 MB')
    .requiredOption('--us <name>', 'our side, as the list names it')
    .requiredOption('--zone <zone>', 'our time zone, such as Europe/London')
    .option('--year <year>', 'the year of the first date, where the list gives none');

  addListOptions(command, fixtureFields).action(async (file: string, flags: Flags) => {
    const zone =
      zoneNamed(flags.zone) ??
      command.error(`"${flags.zone}" is not a time zone. Give one like Europe/London.`);
    const club = { us: { names: [flags.us], insist: true }, zone, today: dayIn(zone, Date.now()) };
    const rows = await checkList(command, {
      file,
      fields: fixtureFields,
      answers: { year: flags.year },
      place: 'the calendar of the web version',
      read: (bytes, choices) => readFixtures(bytes, { ...choices, fileName: basename(file) }, club),
    });

    const fixtures = rows.flatMap(({ row, fixture }) => {
      if (fixture?.cancelled) console.error(`Row ${row}: It is called off, so it is left out.`);
      if (!fixture || fixture.cancelled) return [];
      const { start, hasKickOff, opponent, venue, location } = fixture;
      return {
        start: wallTime(zone, start).slice(0, hasKickOff ? undefined : 'YYYY-MM-DD'.length),
        opponent,
        home: venue && venue === 'home',
        location,
      };
    });
    console.log(JSON.stringify(fixtures, null, 2));
  });
}
