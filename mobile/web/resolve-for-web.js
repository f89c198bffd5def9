// Keeps the code that a browser must run to show Home small. README.md beside this file says how.
const fs = require('node:fs');
const path = require('node:path');
const { cutDownFile, isCutDown } = require('./cut-down');

const ROUTER = /\/node_modules\/expo-router\/(.*)$/;
const WHOLE_REACT_NATIVE = /^react-native(-web\/dist\/index)?$/;

const replacements = {
  '_ctx.web.js': 'routes.ts',
  'build/react-navigation/native-stack/views/NativeStackView.js': 'navigator-views.tsx',
  'build/react-navigation/bottom-tabs/views/BottomTabView.js': 'navigator-views.tsx',
  'build/head/index.js': 'router-stand-ins.ts',
  'build/screensFeatureFlags.js': 'router-stand-ins.ts',
};

const unused = [
  'build/color/',
  'build/layouts/experimental-stack/',
  'build/react-navigation/bottom-tabs/TransitionConfigs/',
  'build/react-navigation/bottom-tabs/views/BottomTabBar.js',
  'build/standard-navigation/',
  'build/views/Sitemap.js',
  'build/views/Toast.js',
];

const sourceFile = (name) => ({ type: 'sourceFile', filePath: path.resolve(__dirname, name) });
const withSlashes = (file) => file.replaceAll(path.sep, '/');
const pathInRouter = (file) => ROUTER.exec(withSlashes(file))?.[1];

/** Metro cannot list files without bundling them, so the routes' names are written down for it. */
function writeRouteNames() {
  const names = fs
    .readdirSync(path.join(__dirname, '../src/app'), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${withSlashes(file)}`);
  const { filePath } = sourceFile('../.expo/route-names.json');
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, JSON.stringify(names.sort()));
}

function resolveForWeb(context, name, platform) {
  const isOurs = !context.originModulePath.includes('node_modules');
  if (isOurs && isCutDown(name)) return sourceFile(cutDownFile(name));
  if (name === 'gainline:route-names') return sourceFile('../.expo/route-names.json');
  if (WHOLE_REACT_NATIVE.test(name) && pathInRouter(context.originModulePath)) {
    return sourceFile('router-primitives.ts');
  }

  const resolved = context.resolveRequest(context, name, platform);
  if (resolved.type !== 'sourceFile') return resolved;

  const file = pathInRouter(resolved.filePath);
  if (!file) return resolved;
  if (file in replacements) return sourceFile(replacements[file]);
  return unused.some((prefix) => file.startsWith(prefix)) ? { type: 'empty' } : resolved;
}

module.exports = { resolveForWeb, writeRouteNames };
