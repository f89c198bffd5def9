// Runs the gainline command from a checkout, after installing and building whatever is stale.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root, whenStale } from './stale.js';

const servesTheWebVersion = ['serve', 'demo'].includes(process.argv[2]);
await import(servesTheWebVersion ? './build.js' : './install.js');

// The bundle starts in a quarter of the time that the sources take.
const folder = '.cache/command';
const command = join(root, folder, 'gainline.js');
const inputs = ['services', 'packages', 'package-lock.json', 'scripts/bundle-server.js'];
await whenStale(folder, inputs, async () => {
  const { bundleServer } = await import('./bundle-server.js');
  await bundleServer(command);
});
await import(pathToFileURL(command).href);
