const nativeModules = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    'react-native-audio-record',
    'react-native-background-actions',
    'react-native-biometrics',
    'react-native-device-info',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-sherpa-onnx',
    '@device/*',
  ],
  message: 'Only src/device/ imports native modules. Use `services`.',
};
const developmentCode = {
  group: ['**/dev/**', '**/__tests__/**', '**/bench/**'],
  message: 'The release does not import development code.',
};
const userInterface = {
  group: [
    'react',
    'react-native',
    '@components/*',
    '@hooks/*',
    '@navigation/*',
    '@runtime/*',
    '@screens/*',
    '@store/*',
  ],
  message: 'This layer does not import the user interface.',
};
const features = {
  group: ['@recording/*', '@sync/*', '@transcription/*'],
  message: 'database/ and api/ do not import the layers that use them.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const hermesMessage = 'Hermes does not implement this.';
const missingInHermes = [
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property, message: hermesMessage })),
  { property: 'toSorted', message: hermesMessage },
];
const browserAndNodeGlobals = [
  'Buffer',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['.cache/', 'build/', 'coverage/', 'src/api/generated/'],
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['./*.js', '{__tests__,bench,dev,e2e,scripts}/**'],
      env: { node: true },
    },
    { files: ['__tests__/**', 'bench/screens/**'], env: { jest: true } },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['App.js', 'src/**'],
      rules: {
        ...restrictImports(developmentCode, nativeModules),
        'no-restricted-globals': ['error', ...browserAndNodeGlobals],
        'no-restricted-properties': ['error', ...missingInHermes],
      },
    },
    {
      files: ['index.js', 'src/device/**'],
      rules: restrictImports(developmentCode),
    },
    {
      files: ['src/{notes,recording,sync,transcription}/**'],
      rules: restrictImports(developmentCode, nativeModules, userInterface),
    },
    {
      files: ['src/{api,database}/**'],
      rules: restrictImports(
        developmentCode,
        nativeModules,
        userInterface,
        features,
      ),
    },
  ],
};
