import { squadFields } from '@gainline/shared/imports/squad';
import type { Command } from 'commander';
import { format } from 'date-fns/format';
import { readRoster } from '../roster/read-roster';
import { addListOptions, checkList } from './check-list';

export function addImportPlayers(program: Command): void {
  const command = program
    .command('import-players')
    .description('check a squad list and print its players as JSON')
    .argument('<file>', 'a CSV, TSV or xlsx file of up to 2 MB and 1,000 players');

  addListOptions(command, squadFields).action(async (file: string) => {
    const rows = await checkList(command, {
      file,
      fields: squadFields,
      place: 'the admin page of the web version',
      read: (bytes, choices) => readRoster(bytes, choices, format(new Date(), 'yyyy-MM-dd')),
    });
    const players = rows.map(({ player }) => ({ ...player, team: player?.team ?? undefined }));
    console.log(JSON.stringify(players, null, 2));
  });
}
