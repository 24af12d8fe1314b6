const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|uuid|pitchy|fast-check|pure-rand))',
  ],
};

module.exports = {
  // Cold Babel transforms run inside the first test of a file.
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'services',
      testMatch: ['**/*.test.ts', '!**/*.audio.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'audio',
      testMatch: ['**/*.audio.test.ts'],
      globalSetup: './test/audioEngine/jestGlobalSetup.js',
      testEnvironment: './test/audioEngine/jestEnvironment.js',
    },
    {
      ...sharedOptions,
      displayName: 'components',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironment: './test/support/canvasKitEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        './test/support/setUpSkiaRenderer.js',
      ],
    },
  ],
};
