// Cuts the Ionicons font down to the icons that the app lists, and any that are named as arguments.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const asset = (name) => new URL(`../mobile/assets/${name}`, import.meta.url);

const allGlyphs = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const wholeFont = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

const names = [...Object.keys(require('../mobile/assets/ionicons.json')), ...process.argv.slice(2)];
const unknown = names.filter((name) => !Object.hasOwn(allGlyphs, name));
if (unknown.length > 0) throw new Error(`Ionicons has no ${unknown.join(', ')}.`);

const glyphs = Object.fromEntries(names.sort().map((name) => [name, allGlyphs[name]]));
const characters = String.fromCodePoint(...Object.values(glyphs));
await writeFile(asset('ionicons.ttf'), await subsetFont(await readFile(wholeFont), characters));
await writeFile(asset('ionicons.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
