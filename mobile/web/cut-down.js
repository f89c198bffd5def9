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

const isCutDown = (library) => Object.hasOwn(entries, library);
const cutDownFile = (library) => path.join(__dirname, `../.expo/cut-down/${library}.js`);

function writeCutDownLibraries() {
  for (const [library, entry] of Object.entries(entries)) {
    buildSync({
      stdin: { contents: entry(), resolveDir: __dirname },
      outfile: cutDownFile(library),
      bundle: true,
      format: 'esm',
    });
  }
}

module.exports = { cutDownFile, isCutDown, writeCutDownLibraries };
