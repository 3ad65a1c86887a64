// These ship only as ES modules or as untransformed React Native source.
const transformed = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@legendapp',
  'lucide-react-native',
  'eventsource-parser',
  'marked',
  'ofetch',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${transformed.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
