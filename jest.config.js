const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@backpackapp-io',
  'color',
  'crypto-es',
  'nativewind',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/backoffice', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: '100%',
  // A suite's first test also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};
