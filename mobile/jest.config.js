const shippedAsModules = ['uuid', '@shopify/flash-list'];

const SCRIPTS = '\\.[jt]sx?$';
const APP_SOURCE = '^(?!.*(node_modules|\\.test\\.)).*[/\\\\]src[/\\\\].*\\.tsx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,testing}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    cacheDirectory: '<rootDir>/../.cache/jest',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: [
      '<rootDir>/testing/node-fetch.js',
      ...preset.setupFiles,
      '<rootDir>/testing/native-stand-ins.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/presses.js'],
    // As in Metro, React Compiler takes our own source and leaves the libraries be.
    transform: {
      [APP_SOURCE]: [babel, { caller: { ...caller, supportsReactCompiler: true } }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${shippedAsModules.join('|')}|`),
    ),
  };
}

const plugins = {
  displayName: 'Plugins',
  testMatch: ['<rootDir>/plugins/*.test.js'],
  transform: {},
};

module.exports = { projects: [project('ios'), project('android'), plugins], testTimeout: 60_000 };
