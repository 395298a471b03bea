import lingui from 'eslint-plugin-lingui';
import hooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const hermes = 'Hermes lacks this on one phone or on both.';
const lacking = (object, ...properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message: hermes }));
const hermesLacks = [
  ...lacking(null, 'toSorted', 'toReversed', 'toSpliced', 'throwIfAborted'),
  ...lacking(null, 'formatToParts', 'formatRange', 'getWeekInfo', 'weekInfo'),
  ...lacking('Intl', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'),
  ...lacking('Intl', 'DurationFormat', 'supportedValuesOf'),
  ...lacking('Map', 'groupBy'),
  ...lacking('Object', 'groupBy'),
  ...lacking('Array', 'fromAsync'),
  { property: 'localeCompare', message: 'It is slow on Hermes. Use compareKeys or one Collator.' },
];
const hermesIgnores = [
  'Property[key.name=/^(signDisplay|notation|compactDisplay|numberingSystem|dayPeriod|roundingMode)$/]',
  "Property[key.name='style'][value.value='unit']",
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: hermes }));
// The compiler knows these from the DOM's and Node's types. A phone lacks them, or has half of one.
const notOnPhones = [
  ...['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'indexedDB'],
  ...['alert', 'confirm', 'crypto', 'Blob', 'File', 'Worker', 'Buffer', 'TextDecoder'],
  ...['CompressionStream', 'DecompressionStream', 'BroadcastChannel', 'EventTarget'],
].map((name) => ({ name, message: 'Phones lack this. Use it only in a .web file.' }));

export default [
  {
    ignores: [
      'dist',
      'bin',
      'android',
      'ios',
      '.expo',
      'test-results',
      'bench/out',
      'bench/bare/dist',
    ],
  },
  ...typescript.configs.recommended,
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['src/**'],
    plugins: { hooks },
    rules: {
      'hooks/rules-of-hooks': 'error',
      'hooks/exhaustive-deps': 'error',
      'no-restricted-properties': ['error', ...hermesLacks],
      'no-restricted-syntax': [
        'error',
        ...hermesIgnores,
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$|^Heading$/] > JSXExpressionContainer > Literal[value=/^ +$/]',
          message: 'Text outside a Text throws on a phone.',
        },
        {
          selector: 'Property[key.name=/^(left|right|(margin|padding|border)(Left|Right).*)$/]',
          message: 'Lay out with start and end.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.{web,test}.*', '**/fake.ts', 'src/ui/window-frame.tsx'],
    rules: {
      'no-restricted-globals': ['error', ...notOnPhones],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'KeyboardAvoidingView'],
          message: 'Use Layer, Dialog or Sheet, which know the keyboard and the safe areas.',
        },
      ],
    },
  },
  {
    files: ['src/{app,screens,ui,engine,i18n,core}/**'],
    // These hold words that are read or are proper names, rather than words that are shown.
    ignores: [
      '**/*.test.*',
      'src/core/import/{*-words,vocabulary}.ts',
      'src/core/languages.ts',
      'src/screens/encyclopedia/sources.ts',
    ],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Names in code, paths and SVG outlines are no words; errors are for developers.
          ignore: [
            '^[^A-Z ][^ ]*$',
            '^[^a-z]*$',
            '^[Mm][0-9 .,-]',
            '^(0 |matrix|translate|min\\(|-apple-system|pragma |PRODID:|UID:)',
            '^(Id|Name|Tag|Sco|Mac|[A-Za-z]+Error)$',
          ],
          ignoreFunctions: [
            'Error',
            'DamagedDatabaseError',
            'Markup',
            'RegExp',
            'super',
            'console.*',
            'later',
          ],
        },
      ],
    },
  },
];
