function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dist', '<rootDir>/dev/dist'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|@noble|@shopify|nativewind|react-error-boundary|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/testing/bottomSheetMock.tsx',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
