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
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};
