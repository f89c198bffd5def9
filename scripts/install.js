import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runStep } from './run.js';
import { root, whenStale } from './stale.js';

// Packages that someone installed by hand are brought up to date, not installed all over again.
const verb = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];

await whenStale('node_modules', ['package-lock.json'], () =>
  runStep('Installing packages (a few minutes the first time)', 'npm', [...verb, '--include=dev'], {
    shell: process.platform === 'win32',
  }),
);
