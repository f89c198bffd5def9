import './install.js';
import { runStep } from './run.js';
import { whenStale } from './stale.js';

await whenStale(
  'mobile/dist',
  ['mobile', 'packages', 'package-lock.json', 'scripts/build-web.js'],
  () => runStep('Building the web version', process.execPath, ['scripts/build-web.js']),
);
