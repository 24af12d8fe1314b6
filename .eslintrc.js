const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-audio-api',
  'react-native-background-timer',
  'react-native-ble-plx',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-permissions',
];
const UI_LIBRARIES = [
  'react',
  'react-native',
  'react-native-reanimated',
  '@shopify/react-native-skia',
];

const SERVICE_DIRECTORIES = [
  'account',
  'api',
  'audio',
  'catalog',
  'database',
  'devices',
  'live',
  'metronome',
  'midi',
  'midiRouting',
  'packs',
  'presets',
  'purchases',
  'settings',
  'setups',
  'sync',
  'synth',
  'tuner',
  'utilities',
].map(name => `./src/${name}`);

const deviceLibraryRestrictions = DEVICE_LIBRARIES.map(name => ({
  name,
  allowTypeImports: true,
  message: 'Only src/platform/native imports a device library at run time.',
}));
const uiLibraryRestrictions = UI_LIBRARIES.map(name => ({
  name,
  message: 'A service imports no UI library.',
}));

// Each zone forbids `target` to import from `from`.
const layerZones = [
  { target: ['./src', './index.js'], from: ['./dev', './test'] },
  {
    target: [...SERVICE_DIRECTORIES, './src/platform'],
    from: [
      './src/runtime',
      './src/theme',
      './src/components',
      './src/features',
      './src/screens',
      './src/navigation',
    ],
  },
  {
    target: [
      ...SERVICE_DIRECTORIES,
      './src/runtime',
      './src/features',
      './src/screens',
      './src/components',
    ],
    from: ['./src/platform/native', './src/specs'],
  },
  {
    target: ['./src/runtime', './src/theme', './src/components'],
    from: ['./src/features', './src/screens'],
  },
  { target: './src/features', from: './src/screens' },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'server/', 'generated/', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    // MIDI and file formats are bit fields.
    'no-bitwise': 'off',
    // `void` marks a promise that reports its own failure and is not awaited.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'index.js'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: layerZones }],
        'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'process'],
        'no-restricted-syntax': [
          'error',
          { selector: "Literal[value='web']", message: 'src/ has no branch for the preview.' },
        ],
        '@typescript-eslint/no-restricted-imports': ['error', { paths: deviceLibraryRestrictions }],
      },
    },
    {
      files: SERVICE_DIRECTORIES.map(directory => `${directory.slice(2)}/**/*.ts`),
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [...deviceLibraryRestrictions, ...uiLibraryRestrictions] },
        ],
      },
    },
    {
      files: ['src/platform/native/**/*.ts'],
      rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
    { files: ['dev/**', 'test/**', '**/__tests__/**'], env: { node: true, es2021: true } },
    { files: ['dev/preview/**', 'test/e2e/**', 'test/screenshots/**'], env: { browser: true } },
    { files: ['test/support/**'], env: { jest: true } },
  ],
};
