import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { build } from 'esbuild';
import { root } from './stale.js';

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Lets a module find the files beside its source, wherever the bundle is. */
function keepSourceUrls(outfile) {
  return {
    name: 'keep-source-urls',
    setup({ onLoad }) {
      onLoad({ filter: /services[\\/]api[\\/]src[\\/].*\.ts$/ }, ({ path }) => {
        const source = JSON.stringify(relative(dirname(outfile), path).replaceAll('\\', '/'));
        const url = `new URL(${source}, import.meta.url).href`;
        const contents = readFileSync(path, 'utf8').replaceAll('import.meta.url', url);
        return { contents, loader: 'ts' };
      });
    },
  };
}

/**
 * Writes the gainline command as one file, which needs only the root package's dependencies.
 * Returns the paths of the files that went into it.
 */
export async function bundleServer(outfile) {
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['services/api/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Libraries compare the names of classes, which bundling would otherwise change.
    keepNames: true,
    // Node keeps the text in memory. Names and short lines keep its stack traces readable.
    minifyWhitespace: true,
    lineLimit: 200,
    metafile: true,
    external: Object.keys(readJson(join(root, 'package.json')).dependencies),
    plugins: [keepSourceUrls(outfile)],
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
      ].join('\n'),
    },
  });
  return Object.keys(metafile.inputs);
}

/** The licence of every library that has one of these files. */
export function licencesOf(files) {
  const folders = files.flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  return [...new Set(folders)]
    .sort()
    .map((folder) => join(root, folder))
    .flatMap((folder) => {
      const { name, version, license } = readJson(join(folder, 'package.json'));
      const texts = readdirSync(folder)
        .filter((file) => /^(licen[cs]e|notice)([.-]|$)/i.test(file))
        .map((file) => readFileSync(join(folder, file), 'utf8'));
      return [`==== ${name} ${version} (${license}) ====`, ...texts];
    })
    .join('\n\n');
}
