const shippedAsModules = ['uuid', '@shopify/flash-list'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,testing}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    cacheDirectory: '<rootDir>/../.cache/jest',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/native-stand-ins.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/presses.js'],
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
