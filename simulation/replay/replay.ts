import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { replayLines } from './replay-lines';
import { replaySeason } from './replay-season';

function giveUp(message: string): never {
  console.error(message);
  process.exit(2);
}

const asSeason = process.argv.includes('--season');
const [file, ...extra] = process.argv.slice(2).filter((argument) => argument !== '--season');
if (!file || extra.length > 0) giveUp('Usage: npm run replay -- FILE [--season]');

// npm runs scripts from the project's root, wherever it was called from.
const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', file)).catch((error: Error) =>
  giveUp(`Cannot read ${file}: ${error.message}`),
);
const lines = new TextDecoder().decode(bytes).split('\n');
const replay = asSeason ? replaySeason : replayLines;
const failed = await replay(lines, { result: console.log, note: console.error });
process.exitCode = failed > 0 ? 1 : 0;
