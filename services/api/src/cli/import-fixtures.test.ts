import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { addImportFixtures } from './import-fixtures';

const folder = mkdtempSync(join(tmpdir(), 'gainline-fixtures-'));
const file = join(folder, 'league.csv');
writeFileSync(
  file,
  'Date,Time,Home,Away,Ground\n2028-04-02,14:30,Kilbride,Ardmore,Top field\n2028-04-09,TBC,Dunlea,Kilbride,',
);
afterEach(() => vi.restoreAllMocks());
afterAll(() => rmSync(folder, { recursive: true }));

async function importFixtures(us, zone) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addImportFixtures(program);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const words = ['import-fixtures', file, '--us', us, '--zone', zone, '--dry-run'];
  await program.parseAsync(words, { from: 'user' });
  return JSON.parse(log.mock.calls.join(''));
}

test('it prints our matches, and invents no kick-off', async () => {
  expect(await importFixtures('Kilbride', 'Pacific/Auckland')).toEqual([
    { start: '2028-04-02T14:30', opponent: 'Ardmore', home: true, location: 'Top field' },
    { start: '2028-04-09', opponent: 'Dunlea', home: false, location: null },
  ]);
});

test.each([
  ['Rathmoy', 'UTC', /Ardmore; Dunlea; Kilbride.*--us/],
  ['Kilbride', 'Ireland', /not a time zone/],
])('it fails with the cause for %s in %s', async (us, zone, cause) => {
  await expect(importFixtures(us, zone)).rejects.toMatchObject({
    exitCode: 1,
    message: expect.stringMatching(cause),
  });
});
