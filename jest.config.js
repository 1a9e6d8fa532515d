const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/emptyModule.js',
  '^@/(.*)$': '<rootDir>/$1',
};

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    roots: [`<rootDir>/tests/${name}`],
    transform: { '\\.tsx?$': '<rootDir>/tests/support/esbuildTransformer.js' },
    moduleNameMapper,
  };
}

function createComponentProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/component'],
    setupFilesAfterEnv: ['<rootDir>/tests/component/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('rules'),
    {
      ...createNodeProject('functions'),
      setupFilesAfterEnv: ['<rootDir>/tests/functions/support/setup.ts'],
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
