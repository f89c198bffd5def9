// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import './install.js';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runStep } from './run.js';
import { root } from './stale.js';

const app = join(root, 'mobile');
const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');

// The Hermes compiler has no build for Linux on Arm.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';
const options = ['--platform=ios', '--platform=android', '--output-dir=.expo/phones'];

runStep(
  'Exporting the phone bundles',
  process.execPath,
  [expo, 'export', ...options, ...(hasHermes ? [] : ['--no-bytecode'])],
  { cwd: app, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
