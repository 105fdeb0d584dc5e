import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const DOMAIN_DIRECTORIES = [
  'alerts', 'formatting', 'guide', 'live-tv', 'navigation', 'playback', 'recordings',
  'schedules', 'settings'
]

// Directories of src/, highest layer first. A layer imports only itself and the layers below it.
const LAYERS = [
  { directories: ['pages'], allowsReact: true },
  { directories: ['components'], allowsReact: true },
  { directories: ['hooks', 'styles'], allowsReact: true },
  { directories: ['store'], allowsReact: true },
  { directories: DOMAIN_DIRECTORIES, allowsReact: false },
  { directories: ['api', 'storage'], allowsReact: false },
  { directories: ['utils'], allowsReact: false }
]

const DEV_IMPORTS = {
  regex: '^#(dev|test)/|^(\\.\\./)+(dev|test)/',
  message: 'Product code does not import dev/ or test/.'
}
const PARENT_IMPORTS = {
  regex: '^\\.\\./|^#server/',
  message: 'Import other directories of src/ through #app/.'
}
const PHONE_ONLY_IMPORTS = {
  regex: '^#app/native/|^@notifee/|^@react-native-async-storage/|' +
    '^react-native-(background-fetch|localize|sensitive-info)$',
  message: 'Phone-only modules reach the app through deviceAdapters.'
}
const REACT_IMPORTS = {
  regex: '^react($|-)|^@reduxjs/',
  message: 'This layer also runs under plain Node and in the headless task.'
}

const HERMES_MESSAGE = 'Hermes and React Native do not provide this API.'
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer', 'crypto', 'document', 'DOMException', 'FinalizationRegistry', 'Iterator',
  'localStorage', 'structuredClone', 'TextDecoder'
]
const PROPERTIES_MISSING_IN_HERMES = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'
  ],
  Map: ['groupBy'],
  Object: ['groupBy']
}
const ITERATOR_HELPER_SELECTOR = 'MemberExpression' +
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  '[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]'

function createLayerConfig ({ directories, allowsReact }, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flatMap((layer) => layer.directories)
  const patterns = higherDirectories.map((directory) => ({
    regex: `^#app/${directory}/`,
    message: `${directory}/ is a higher layer; see docs/architecture.md.`
  }))
  patterns.push(DEV_IMPORTS, PARENT_IMPORTS, PHONE_ONLY_IMPORTS)
  if (!allowsReact) patterns.push(REACT_IMPORTS)

  return {
    files: directories.map((directory) => `src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns }] }
  }
}

export default [
  ...neostandard({ ignores: ['android/', 'build/', 'src/api/generated-types.d.ts'] }),
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      '@stylistic/max-len': ['error', { code: 100, ignoreUrls: true, ignoreRegExpLiterals: true }]
    }
  },
  {
    files: ['src/**', 'dev/**/*.jsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['index.js', 'src/native/**', 'server/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] }
  },
  {
    files: ['src/*.jsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PHONE_ONLY_IMPORTS] }] }
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: 'URL', message: 'The URL class of React Native misparses smb URLs and LAN hosts.' },
        { name: 'fetch', message: 'fetch does not settle in the background; use api/transport.js.' }
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(PROPERTIES_MISSING_IN_HERMES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE }))
        ),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: HERMES_MESSAGE }
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }
      ]
    }
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**', 'test/screenshots/**'],
    languageOptions: { globals: globals.jest }
  },
  { files: ['dev/preview/**'], languageOptions: { globals: globals.browser } }
]
