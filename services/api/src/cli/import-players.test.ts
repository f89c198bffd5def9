import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { addImportPlayers } from './import-players';

const folder = mkdtempSync(join(tmpdir(), 'gainline-roster-'));
const file = join(folder, 'squad.csv');
writeFileSync(file, 'Name,DOB,Email\nKit Rao,02/05/2010,KIT@example.com\n');
afterEach(() => vi.restoreAllMocks());
afterAll(() => rmSync(folder, { recursive: true }));

async function importPlayers(...words: string[]): Promise<unknown> {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  addImportPlayers(program);
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await program.parseAsync(['import-players', ...words], { from: 'user' });
  return JSON.parse(log.mock.calls.join(''));
}

describe('gainline import-players', () => {
  it('prints the players as JSON', async () => {
    expect(await importPlayers(file, '--dry-run', '--date-order', 'day-first')).toEqual([
      { name: 'Kit Rao', dob: '2010-05-02', email: 'kit@example.com', position: null },
    ]);
  });

  it('takes what a column holds', async () => {
    const words = ['--dry-run', '--date-order', 'day-first', '--column', 'Email=ignored'];
    expect(await importPlayers(file, ...words)).toMatchObject([{ email: null }]);
  });

  it.each([
    ['the dates are ambiguous', [file, '--dry-run'], /row 2 .*\n.*--date-order/],
    ['the file is missing', [join(folder, 'none.csv'), '--dry-run'], /Cannot read/],
    ['it is not a dry run', [file], /admin page/],
  ])('fails with the cause when %s', async (_, words, cause) => {
    await expect(importPlayers(...words)).rejects.toMatchObject({
      exitCode: 1,
      message: expect.stringMatching(cause),
    });
  });
});
