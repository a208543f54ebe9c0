const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bugsnag',
  '@react-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'uuid',
  'standard-navigation',
];

const appProjects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/map/'],
  clearMocks: true,
  setupFiles: [
    // The automatic cleanup lets timers run outside act() before it unmounts, so setup.ts unmounts instead.
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/nativeMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.pmtiles$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

const mapPageProject = { displayName: 'map', testEnvironment: 'jsdom', testMatch: ['<rootDir>/map/*.test.ts'] };

module.exports = { testTimeout: 60_000, projects: [...appProjects, mapPageProject] };
