const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Release code must not import from dev/ or test/.',
};

const DEVICE_IMPORTS = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'react-native-nfc-manager',
    'react-native-signature-canvas',
    'react-native-webview',
  ],
  message: 'Only src/device may import a device library; use DeviceAdapters.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-native)$',
  message: 'This layer must run without React.',
};

/** Forbids imports of `layers` (directories of mobile/src) and of `patterns` in `directory`. */
function restrictImports(directory, layers, ...patterns) {
  const layerImports = layers.map((layer) => ({
    regex: `^@/${layer}/`,
    message: `src/${directory} must not import from src/${layer}.`,
  }));
  return {
    files: [`mobile/src/${directory}/**`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, ...layerImports, ...patterns] },
      ],
    },
  };
}

/** Names of the props and object properties whose value the user reads or hears. */
const TEXT_PROPERTY_PATTERN =
  '(title|subtitle|label|aria-label|message|placeholder|caption|hint|description|statusDetail|valueText|[a-z]+(Title|Label|Message|Hint))';

const WORDS_SELECTOR =
  ':matches(Literal[value=/^[A-Z][a-z]/], TemplateLiteral[quasis.0.value.raw=/^[A-Z][a-z]/])';

const UNTRANSLATED_TEXT_SYNTAX = [
  `Property[key.name=/^${TEXT_PROPERTY_PATTERN}$/]`,
  'CallExpression[callee.name=showToast]',
]
  .flatMap((parent) => [
    `${parent} > ${WORDS_SELECTOR}`,
    `${parent} > ConditionalExpression > ${WORDS_SELECTOR}`,
  ])
  .map((selector) => ({ selector, message: 'Text for the user must come from a translation.' }));

// The preview, Jest and TypeScript accept everything in the next three lists. A phone does not.

const MISSING_IN_HERMES = 'Hermes does not have it.';

const PHONE_RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes does not have it; use [...values].sort().' },
  { property: 'localeCompare', message: 'It is very slow on Hermes; use sortByText.' },
  { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
  { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
  { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
    message: MISSING_IN_HERMES,
  },
];

const PHONE_RESTRICTED_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
];

const WEB_ONLY_CLASS_PATTERN =
  /(^| )((grid|inline|block|fixed|sticky|truncate|divide|space|whitespace|break|order|shadow|ring|transition)(-| |$)|overflow-(auto|[xy]-)|(hover|first|last|odd|even|before|after):)/;

const PHONE_RESTRICTED_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name!=next] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers; spread the iterator into an array.',
  },
  {
    selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${WEB_ONLY_CLASS_PATTERN}]`,
    message:
      'On a phone, NativeWind ignores this class, draws it differently or remounts the view.',
  },
];

const VIEW_LAYERS = ['screens', 'components'];

module.exports = defineConfig([
  globalIgnores(['**/*.gen.ts', '**/.expo', '**/dist', 'dev/.data', 'dev/.output', 'server']),
  expoConfig,
  {
    // TypeScript reports these faults, and the rules would parse every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: {
            exclude: ['t', '(format|get|has|is|set)[A-Z].*', '.*(navigate|push|popTo|replace)'],
          },
          'jsx-attributes': {
            include: [TEXT_PROPERTY_PATTERN],
          },
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', ...PHONE_RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...PHONE_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTED_SYNTAX],
    },
  },
  {
    // `no-literal-string` reads only JSX. This one covers menus, confirmations, actions and toasts.
    files: ['mobile/src/{screens,components,hooks}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTED_SYNTAX, ...UNTRANSLATED_TEXT_SYNTAX],
    },
  },
  restrictImports('**', [], DEVICE_IMPORTS),
  restrictImports('components', ['screens'], DEVICE_IMPORTS),
  restrictImports('hooks', ['screens'], DEVICE_IMPORTS),
  restrictImports('device', ['screens', 'hooks', 'sync']),
  restrictImports('sync', [...VIEW_LAYERS, 'hooks'], DEVICE_IMPORTS, REACT_IMPORTS),
  restrictImports('api', [...VIEW_LAYERS, 'hooks', 'sync'], DEVICE_IMPORTS, REACT_IMPORTS),
  restrictImports('lib', [...VIEW_LAYERS, 'hooks', 'sync', 'store'], DEVICE_IMPORTS, REACT_IMPORTS),
]);
