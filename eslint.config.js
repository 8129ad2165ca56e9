const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-google-signin/google-signin',
  '@sentry/react-native',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

const DEV_IMPORTS = {
  regex: '^\\.\\.?/(.*/)?(dev|__tests__|e2e)/|^react-(dom|native-web)(/|$)',
  message: 'Release code cannot import development or browser code.',
};

const NATIVE_IMPORTS = {
  regex: `^(${NATIVE_LIBRARIES.join('|')})(/|$)|^\\.\\.?/(.*/)?native/`,
  message: 'Reach native code through PlatformServices.',
};

/**
 * A directory of src/ imports only from its own layer and from later ones.
 * Every directory that is not listed belongs to a last layer.
 */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['store'],
  ['services'],
];

const MISSING_ON_HERMES = 'Hermes does not implement this API.';
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_METHODS = ['formatToParts', 'toSorted'];
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder'];
const BROWSER_GLOBALS = [
  'document',
  'localStorage',
  'sessionStorage',
  'window',
];

function restrictImports(files, patterns) {
  return {
    files,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictLayer(files, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const upwardImports = higherDirectories.map(directory => ({
    regex: `^(\\.\\./)+${directory}/`,
    allowTypeImports: true,
    message: `src/${directory} is a higher layer; see docs/development.md.`,
  }));
  return restrictImports(files, [
    DEV_IMPORTS,
    NATIVE_IMPORTS,
    ...upwardImports,
  ]);
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'playwright-report/',
      'test-results/',
      'src/services/generatedApi.ts',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'no-console': ['error', {allow: ['warn', 'error']}],
      'no-warning-comments': ['error', {terms: ['todo', 'fixme']}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({name, message: MISSING_ON_HERMES})),
        ...BROWSER_GLOBALS.map(name => ({
          name,
          message: 'Phones have no DOM.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...MISSING_INTL_MEMBERS.map(property => ({object: 'Intl', property})),
          ...MISSING_METHODS.map(property => ({property})),
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
        ].map(restriction => ({...restriction, message: MISSING_ON_HERMES})),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'The app has no web-specific code.',
        },
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS does not implement this NumberFormat option.',
        },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside a text component is an error on a phone.',
        },
      ],
    },
  },
  restrictLayer(['App.tsx'], 0),
  restrictLayer(['src/**/*.{ts,tsx}'], LAYERS.length),
  ...LAYERS.map((directories, layerIndex) =>
    restrictLayer(
      directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      layerIndex,
    ),
  ),
  restrictImports(['src/native/**/*.{ts,tsx}'], [DEV_IMPORTS]),
  {
    files: ['__tests__/**/*.{ts,tsx}'],
    rules: {
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/preview/*.js', 'scripts/**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly', Buffer: 'readonly'}},
  },
];
