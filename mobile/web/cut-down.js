// Metro keeps the exports that nothing uses, so esbuild drops them from these libraries first.
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const SOURCE_FOLDERS = ['../src', '../../packages/shared/src', '../../packages/sync/src'];

/** `z` holds all of zod, so it is made again from the members that our code names. */
function zodAsUsed() {
  const source = SOURCE_FOLDERS.map((folder) => path.join(__dirname, folder))
    .flatMap((folder) =>
      fs.readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(file, 'utf8'));
  const { z } = require('zod');
  const named = new Set(source.join().match(/(?<=\bz\s*\.)\w+/g));
  const members = [...named].filter((name) => name in z).map((name) => `${name}: all.${name}`);
  return `import * as all from 'zod'; export const z = { ${members} };`;
}

/** All that our own code may import from these libraries in a browser. */
const entries = {
  fflate: () => `export { gzipSync, strToU8 } from 'fflate';`,
  uuid: () => `export { v4, v5 } from 'uuid';`,
  zod: zodAsUsed,
};

/** Returns each library's file, by its name. */
function writeCutDownLibraries() {
  const files = Object.entries(entries).map(([library, entry]) => {
    const outfile = path.join(__dirname, `../.expo/cut-down/${library}.js`);
    const stdin = { contents: entry(), resolveDir: __dirname };
    buildSync({ stdin, outfile, bundle: true, format: 'esm' });
    return [library, outfile];
  });
  return Object.fromEntries(files);
}

module.exports = { writeCutDownLibraries };
