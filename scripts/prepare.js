// npm runs this before it packs, and when another project installs Gainline from a git URL. It
// also runs it after installing a checkout's own packages, which is no time to build.
import { realpathSync } from 'node:fs';
import { root } from './stale.js';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
const isOwnProject = realpathSync(project) === realpathSync(root);

if (!isOwnProject || ['pack', 'publish'].includes(command)) await import('./build-package.js');
