const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writeRouteNames } = require('./web/route-names');

const config = getDefaultConfig(__dirname);

// Metro's default cache is one folder for the whole machine, which checkouts would share.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, '../.cache/metro') }),
];

// A module runs when it is first used, so start-up pays only for what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// See web/README.md.
const routeNames = writeRouteNames();

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'gainline:route-names' ? routeNames : name, platform);

module.exports = config;
