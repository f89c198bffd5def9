// Builds what the gainline package holds: the bundled server and the compressed web version.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import './build.js';
import { root } from './stale.js';

async function compressWebVersion() {
  const folder = join(root, 'mobile/dist');
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => /\.(html|js|css|json|svg|ttf|ico)$/.test(name))
    .map((name) => join(folder, name));
  await Promise.all(
    files.map(async (file) => {
      const bytes = readFileSync(file);
      writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes));
    }),
  );
}

// Imported late, because esbuild may only just have been installed.
const { bundleServer, licencesOf } = await import('./bundle-server.js');

console.error('Building the package…');
const bundled = await bundleServer(join(root, 'dist/gainline.js'));
writeFileSync(join(root, 'dist/licences.txt'), licencesOf(bundled));
await compressWebVersion();
