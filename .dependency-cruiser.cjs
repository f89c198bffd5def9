const tests = '(\\.test\\.tsx?$|/testing/)';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'shared-stands-alone',
      severity: 'error',
      from: { path: '^packages/shared' },
      to: { path: '^(packages/sync|services|mobile)' },
    },
    {
      name: 'sync-needs-only-shared',
      severity: 'error',
      from: { path: '^packages/sync', pathNot: tests },
      to: { path: '^(services|mobile)' },
    },
    {
      name: 'packages-know-no-platform',
      severity: 'error',
      from: { path: '^packages', pathNot: tests },
      to: { path: '^(node:|(fs|path|crypto|os|http|zlib)$)|node_modules/@?(react|expo)' },
    },
    {
      name: 'api-needs-only-shared',
      severity: 'error',
      from: { path: '^services', pathNot: tests },
      to: { path: '^(packages/sync|mobile)' },
    },
    {
      name: 'app-never-imports-the-server',
      severity: 'error',
      from: { path: '^mobile', pathNot: tests },
      to: { path: '^services' },
    },
    {
      name: 'screens-never-touch-storage',
      severity: 'error',
      from: { path: '^mobile/src/(app|components|hooks)', pathNot: tests },
      to: { path: 'async-storage|idb-keyval|react-native-keychain|^mobile/src/lib/storage' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(packages|services|mobile)/[^/]*/?dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
